import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;
/** A circle that starts at twelve o'clock. */
const RING = `M50 5a${RADIUS} ${RADIUS} 0 0 1 0 90a${RADIUS} ${RADIUS} 0 0 1 0-90`;

interface Props {
  share: number;
  color: ColorName;
  children: ReactNode;
}

export function ScoreRing({ share, color, children }: Props): ReactElement {
  const { colors, fontScale, isCramped } = useTheme();
  const side = 88 * (isCramped ? 1.3 : Math.max(1, fontScale));
  return (
    <View style={[styles.ring, { width: side, height: side }]}>
      <Svg
        aria-hidden
        width={side}
        height={side}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path d={RING} fill="none" stroke={colors.track} strokeWidth={9} />
        {share > 0 && (
          <Path
            d={RING}
            fill="none"
            stroke={colors[color]}
            strokeWidth={9}
            strokeDasharray={[share * LENGTH, LENGTH]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
