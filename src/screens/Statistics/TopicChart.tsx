import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Icon } from '../../components/ui/Icon';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { percent, type TopicAccuracy } from '../../domain/progress/statistics';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { ChartFrame } from './ChartFrame';
import { usePercentAxis } from './usePercentAxis';

const MIN_SLOT = 16;

/** Bars carry numbers and a list names them, since topic titles are too long for an axis. */
export function TopicChart({ topics }: { topics: TopicAccuracy[] }): ReactElement {
  const { t } = useTexts();
  const { colors, isCramped } = useTheme();
  const startQuiz = useStartQuiz();
  const axis = usePercentAxis();
  const slot = Math.max(MIN_SLOT, axis.width / (topics.length + 0.5));
  return (
    <>
      <ChartFrame testID="accuracy-chart" label={t('statistics.topicChart')}>
        <BarChart
          {...axis}
          data={topics.map((topic, index) => ({
            value: topic.total > 0 ? percent(topic) : 0,
            label: String(index + 1),
          }))}
          frontColor={colors.discTeal}
          barWidth={slot * 0.65}
          spacing={slot * 0.35}
          initialSpacing={slot * 0.35}
          barBorderTopLeftRadius={radius.sm}
          barBorderTopRightRadius={radius.sm}
          disableScroll={slot > MIN_SLOT}
          disablePress
        />
      </ChartFrame>
      {topics.map((topic, index) => (
        <Tappable
          disabled={!topic.isOffered}
          accessibilityHint={t('statistics.studyTopic')}
          onPress={() => startQuiz({ kind: 'stage', topicId: topic.topicId })}
          key={topic.topicId}
          testID={`accuracy-${topic.topicId}`}
          style={!isCramped && layout.tightRow}
        >
          <View style={!isCramped && layout.fill}>
            <Text variant="small">{`${index + 1}. ${topic.title}`}</Text>
            <Text variant="caption" color="muted">
              {topic.total > 0
                ? t('result.correct', { part: topic.correct, whole: topic.total })
                : t('statistics.noAnswers')}
            </Text>
          </View>
          <Text variant="strong">{topic.total > 0 ? `${percent(topic)}%` : '—'}</Text>
          {topic.isOffered && !isCramped && <Icon name="forward" color="muted" />}
        </Tappable>
      ))}
    </>
  );
}
