import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../i18n/texts';
import { useStack } from '../../navigation/routes';
import { size, space } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface HeaderProps {
  title: ReactNode;
  actions?: ReactNode;
}

const BackButton = memo((): ReactElement => {
  const { t } = useTexts();
  const stack = useStack();
  return (
    <IconButton
      testID="back"
      icon="back"
      label={t('common.back')}
      onPress={() => stack.isFocused() && stack.goBack()}
    />
  );
});

export function Header({ title, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <BackButton />
      </View>
      <Text role="heading" variant="header" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.end, actions !== undefined && styles.actions]}>{actions}</View>
    </View>
  );
}

// The sides share what the title leaves, which centres it until it needs their room.
const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  start: { flex: 1, minWidth: size.touch, flexDirection: 'row' },
  title: { flexShrink: 1, textAlign: 'center' },
  end: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  actions: { minWidth: 2 * size.touch },
});
