import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { size, space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export interface HeaderProps {
  title: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, actions }: HeaderProps): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  // Equal sides centre the title. One that has room to spare gives it up before the title wraps.
  const side = { flexBasis: size.touch * (actions === undefined ? 1 : 2) };
  return (
    <View style={styles.header}>
      <View style={[styles.yielding, styles.back, side]}>
        <IconButton
          testID="back"
          icon="back"
          label={t('common.back')}
          onPress={() => stack.isFocused() && stack.goBack()}
        />
      </View>
      <Text role="heading" variant="header" style={styles.title}>
        {title}
      </Text>
      <View style={[actions === undefined ? styles.yielding : styles.actions, side]}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  yielding: { flexShrink: 1e6 },
  back: { flexDirection: 'row', minWidth: size.touch },
  title: { flexGrow: 1, flexShrink: 1, textAlign: 'center' },
  actions: { flexDirection: 'row' },
});
