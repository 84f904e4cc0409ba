import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radius } from '../../theme/tokens';

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Left out where the text beside the bar already gives the figure. */
  label?: string;
  color?: ColorName;
  track?: ColorName;
}

export function ProgressBar({
  share,
  label,
  color = 'accent',
  track = 'track',
}: Props): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track, { backgroundColor: colors[track] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.sm },
  track: { alignSelf: 'stretch' },
});
