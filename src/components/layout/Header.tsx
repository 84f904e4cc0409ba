import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStack } from '../../hooks/routes';
import { useTexts } from '../../i18n/texts';
import { useTheme } from '../../theme/theme';
import { size, space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const NARROW_WIDTH = 370;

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
  const { columnWidth, fontScale } = useTheme();
  const actionsWidth = actions === undefined ? 0 : 2 * size.touch;
  // Equal sides centre the title, but a narrow screen needs their room more.
  const isNarrow = columnWidth / fontScale < NARROW_WIDTH;
  const sideWidth = Math.max(size.touch, actionsWidth);
  return (
    <View style={styles.header}>
      <View style={[styles.side, { minWidth: isNarrow ? size.touch : sideWidth }]}>
        <BackButton />
      </View>
      <Text role="heading" variant="header" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.end, { minWidth: isNarrow ? actionsWidth : sideWidth }]}>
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
  side: { flex: 1, flexDirection: 'row' },
  title: { flexShrink: 1, textAlign: 'center' },
  end: { justifyContent: 'flex-end' },
});
