import type { TextStyle } from 'react-native';
import { useTheme } from '../../theme/theme';
import { font, space } from '../../theme/tokens';

const LABEL_WIDTH = 34;

interface PercentAxis {
  width: number;
  height: number;
  maxValue: number;
  noOfSections: number;
  yAxisLabelSuffix: string;
  showFractionalValues: boolean;
  yAxisLabelWidth: number;
  yAxisThickness: number;
  yAxisTextStyle: TextStyle;
  xAxisLabelTextStyle: TextStyle;
  xAxisColor: string;
  rulesColor: string;
  rulesType: 'solid';
  endSpacing: number;
}

/** The props that give both charts the same 0–100% scale across a card. */
export function usePercentAxis(): PercentAxis {
  const { colors, fontScale, columnWidth } = useTheme();
  const cardWidth = columnWidth - 2 * space.md;
  // The scale keeps its size at any font: the same figures stand in text beside each chart.
  const labelStyle = { color: colors.muted, fontFamily: font.medium, fontSize: 10 / fontScale };
  return {
    width: cardWidth - 2 * space.md - LABEL_WIDTH,
    height: 140,
    maxValue: 100,
    noOfSections: 2,
    yAxisLabelSuffix: '%',
    showFractionalValues: false,
    yAxisLabelWidth: LABEL_WIDTH,
    yAxisThickness: 0,
    yAxisTextStyle: labelStyle,
    xAxisLabelTextStyle: labelStyle,
    xAxisColor: colors.outline,
    rulesColor: colors.line,
    rulesType: 'solid',
    endSpacing: 0,
  };
}
