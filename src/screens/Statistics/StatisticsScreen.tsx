import { useDeferredValue, useState, type ReactElement } from 'react';
import { Toolbar } from '../../components/layout/Bar';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/EmptyState';
import { Figures } from '../../components/ui/Figures';
import { Text } from '../../components/ui/Text';
import { sumOf } from '../../domain/lists';
import {
  countPasses,
  passRate,
  RANGES,
  type Range,
  type Statistics,
  type TopicAccuracy,
} from '../../domain/progress/statistics';
import { useStatistics } from '../../hooks/queries/statistics';
import { useStack } from '../../hooks/routes';
import { useCategory } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { ExamChart } from './ExamChart';
import { TopicChart } from './TopicChart';

function Report({ statistics, range }: { statistics: Statistics; range: Range }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
  // The second chart is mostly below the fold, so it is drawn after the first.
  const topics = useDeferredValue<TopicAccuracy[] | null>(statistics.topics, null);
  const takeExam = {
    testID: 'take-exam',
    label: t('exam.take'),
    onPress: () => stack.navigate('ExamSetup'),
  };
  if (statistics.attemptCount === 0) {
    return (
      <EmptyState
        icon="statistics"
        title={t('statistics.empty')}
        message={range === 'all' ? undefined : t('statistics.emptyInRange')}
        action={takeExam}
      />
    );
  }

  const rate = passRate(statistics);
  const totals = [
    { id: 'attempts', label: t('statistics.attempts'), value: statistics.attemptCount },
    {
      id: 'pass-rate',
      label: t(rate === null ? 'statistics.noPassRate' : 'statistics.passRate', {
        part: countPasses(statistics),
        whole: statistics.exams.length,
      }),
      value: rate === null ? '—' : `${rate}%`,
    },
    { id: 'answers', label: t('statistics.answers'), value: sumOf(statistics.topics, 'answered') },
  ];
  return (
    <>
      <Card>
        <Figures figures={totals} />
      </Card>
      <Card>
        <Text role="heading" variant="strong">
          {t('statistics.examScores')}
        </Text>
        {statistics.exams.length > 0 ? (
          <ExamChart exams={statistics.exams} />
        ) : (
          <>
            <Text color="muted">{t('statistics.noExams')}</Text>
            <Button {...takeExam} />
          </>
        )}
      </Card>
      <Card>
        <Text role="heading" variant="strong">
          {t('statistics.topicAccuracy')}
        </Text>
        {topics && <TopicChart topics={topics} />}
      </Card>
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTexts();
  const category = useCategory();
  const [range, setRange] = useState<Range>('all');
  const chips = RANGES.map(value => ({
    value,
    label: t(`statistics.ranges.${value}`),
    testID: `range-${value}`,
  }));
  return (
    <Screen title={t('tabs.Statistics')}>
      <Toolbar>
        <Chips label={t('statistics.range')} chips={chips} chosen={range} onChoose={setRange} />
      </Toolbar>
      <Loaded query={useStatistics(range)}>
        {statistics => (
          <Scroll>
            <Text testID="statistics-category" variant="caption" color="muted">
              {t('statistics.category', { title: category?.title ?? '' })}
            </Text>
            <Report statistics={statistics} range={range} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
