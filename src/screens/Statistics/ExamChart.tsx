import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Text } from '../../components/ui/Text';
import {
  movingAverage,
  passMark,
  percent,
  TREND_SPAN,
  type ExamScore,
} from '../../domain/progress/statistics';
import { useBank } from '../../hooks/runtime';
import { formatDate } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { ChartFrame } from './ChartFrame';
import { usePercentAxis } from './usePercentAxis';

/** Any closer, dots run together and the line is mere noise, so a trend is drawn over it. */
const MIN_DOT_SPACING = 8;

/** A sliver of a section under the axis, so that a dot at 0% is drawn whole. */
const DOT_ROOM = 0.1;

export function ExamChart({ exams }: { exams: ExamScore[] }): ReactElement {
  const mark = passMark(useBank());
  const { t, language } = useTexts();
  const { colors } = useTheme();
  const axis = usePercentAxis();
  const scores = exams.map(percent);
  const margin = exams.length === 1 ? axis.width / 2 : space.gap;
  const spacing = (axis.width - 2 * margin) / Math.max(1, exams.length - 1);
  const isDense = exams.length > 1 && spacing < MIN_DOT_SPACING;
  const ends = [...exams.slice(0, 1), ...exams.slice(-1)];
  const dates = new Set(ends.map(({ finishedAt }) => formatDate(finishedAt, language)));

  return (
    <>
      <Text variant="caption" color="muted">
        {t('statistics.examSummary', { latest: scores.at(-1) ?? 0, best: Math.max(...scores) })}
        {`\n${t('statistics.passLine', { mark })}`}
        {isDense && `\n${t('statistics.trend', { span: TREND_SPAN })}`}
      </Text>
      <ChartFrame
        testID="exam-chart"
        label={t('statistics.examChart', { scores: scores.map(score => `${score}%`).join(', ') })}
      >
        <LineChart
          {...axis}
          // The library mounts a label for each point of its first series, and none for the others.
          data={[{ value: axis.maxValue, hideDataPoint: true }]}
          data2={exams.map(exam => ({
            value: percent(exam),
            dataPointColor: exam.passed ? colors.success : colors.danger,
          }))}
          color2={isDense ? colors.faint : colors.text}
          thickness2={isDense ? 1 : 2}
          data3={isDense ? movingAverage(scores).map(value => ({ value })) : undefined}
          color3={colors.text}
          zIndex3={1}
          hideDataPoints={isDense}
          dataPointsRadius={4}
          initialSpacing={margin}
          spacing={spacing}
          width={axis.width - margin}
          endSpacing={margin}
          xAxisLabelsHeight={0}
          noOfSectionsBelowXAxis={DOT_ROOM}
          showReferenceLine1
          referenceLine1Position={mark}
          referenceLine1Config={{
            color: colors.success,
            width: axis.width,
            dashWidth: 4,
            dashGap: 4,
          }}
          disableScroll
        />
      </ChartFrame>
      <View style={dates.size > 1 && layout.spread}>
        {[...dates].map(date => (
          <Text key={date} variant="caption" color="muted" style={layout.centredText}>
            {date}
          </Text>
        ))}
      </View>
    </>
  );
}
