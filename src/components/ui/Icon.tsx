import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { icons, type IconName } from '../../theme/icons';
import { useTheme } from '../../theme/theme';

interface Props {
  name: IconName;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

/** Always decoration: what holds an icon gives it a label or a word. */
export function Icon({ name, color = 'text', fill, size = 20 }: Props): ReactElement {
  const { colors } = useTheme();
  const Glyph = icons[name]();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
