import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { percent, type ExamScore } from '../../domain/statistics';
import { formatDate } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';
import { Text } from '../Text';
import { ChartFrame } from './ChartFrame';
import { usePercentAxis } from './usePercentAxis';

/** Closer than this, dots would run together and hide the line. */
const MIN_DOT_SPACING = 8;

export function ExamChart({ exams }: { exams: ExamScore[] }): ReactElement {
  const { t, language } = useTexts();
  const { colors } = useTheme();
  const axis = usePercentAxis();
  const scores = exams.map(percent);
  const margin = exams.length === 1 ? axis.width / 2 : space.gap;
  const spacing = (axis.width - 2 * margin) / Math.max(1, exams.length - 1);
  const hasDots = exams.length === 1 || spacing >= MIN_DOT_SPACING;
  const ends = [...exams.slice(0, 1), ...exams.slice(-1)];
  const dates = new Set(ends.map(({ finishedAt }) => formatDate(finishedAt, language)));

  return (
    <>
      <Text variant="caption" color="muted">
        {t('statistics.examSummary', {
          latest: scores.at(-1) ?? 0,
          best: Math.max(...scores),
          passed: exams.filter(exam => exam.passed).length,
          total: exams.length,
        })}
      </Text>
      <ChartFrame
        testID="exam-chart"
        label={t('statistics.examChart', { scores: scores.map(score => `${score}%`).join(', ') })}
      >
        <LineChart
          {...axis}
          // The library mounts a label for each point of its first series, and none for the second.
          data={[{ value: scores[0], hideDataPoint: true }]}
          data2={exams.map(exam => ({
            value: percent(exam),
            dataPointColor: exam.passed ? colors.success : colors.danger,
          }))}
          color={colors.text}
          thickness={hasDots ? 2 : 1}
          hideDataPoints={!hasDots}
          dataPointsRadius={4}
          initialSpacing={margin}
          spacing={spacing}
          xAxisLabelsHeight={0}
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
