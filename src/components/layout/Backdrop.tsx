import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { useTheme } from '../../theme/theme';

export function Backdrop(): ReactNode {
  const { colors, isDark } = useTheme();
  const gradientId = useId();
  return (
    !isDark && (
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.backdropTop} />
            <Stop offset={0.3} stopColor={colors.backdropMiddle} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    )
  );
}
