import { useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Chips } from '../components/Chips';
import { EmptyState } from '../components/EmptyState';
import { Figures } from '../components/Figures';
import { Later } from '../components/Later';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { Toolbar } from '../components/Screen/Bar';
import { Scroll } from '../components/Screen/Scroll';
import { ExamChart } from '../components/Statistics/ExamChart';
import { TopicChart } from '../components/Statistics/TopicChart';
import { Text } from '../components/Text';
import { answerCount, passRate, RANGES, type Range, type Statistics } from '../domain/statistics';
import { useStatistics } from '../hooks/queries/statistics';
import { useTexts } from '../i18n/texts';
import { useStack } from '../navigation/routes';

function Report({ statistics, range }: { statistics: Statistics; range: Range }): ReactElement {
  const { t } = useTexts();
  const stack = useStack();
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
    { id: 'pass-rate', label: t('statistics.passRate'), value: rate === null ? '—' : `${rate}%` },
    { id: 'answers', label: t('statistics.answers'), value: answerCount(statistics) },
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
        <Later>
          <TopicChart topics={statistics.topics} />
        </Later>
      </Card>
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  const { t } = useTexts();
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
            <Report statistics={statistics} range={range} />
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
