import type { ReactElement } from 'react';
import { Footer } from '../../components/layout/Bar';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { GuideRow } from '../../components/study/GuideRow';
import { ResumeBar } from '../../components/study/ResumeBar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Figures } from '../../components/ui/Figures';
import { Notice } from '../../components/ui/Notice';
import { useOverview } from '../../hooks/queries/overview';
import { useBank } from '../../hooks/runtime';
import { useStartQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { ReadinessCard } from './ReadinessCard';
import { Tickets } from './Tickets';

function Rules(): ReactElement {
  const { t } = useTexts();
  const { examQuestionCount, examMaxErrors, examTimeLimitSec } = useBank();
  const isInMinutes = examTimeLimitSec % 60 === 0;
  const rules = [
    ['questions', examQuestionCount],
    ['errors', examMaxErrors],
    isInMinutes
      ? (['minutes', examTimeLimitSec / 60] as const)
      : (['seconds', examTimeLimitSec] as const),
  ] as const;
  return (
    <Card>
      <Figures
        figures={rules.map(([id, count]) => ({
          id,
          value: count,
          label: t(`exam.rules.${id}`, { count }),
        }))}
      />
    </Card>
  );
}

export function ExamSetupScreen(): ReactElement {
  const { t } = useTexts();
  const { examNote } = useBank();

  const startQuiz = useStartQuiz('replace');

  return (
    <Screen title={t('modes.exam')}>
      <ResumeBar mode="exam" />
      <Loaded query={useOverview()}>
        {overview => (
          <Scroll>
            <Rules />
            <ReadinessCard overview={overview} />
            {overview.tickets.length > 0 && <Tickets tickets={overview.tickets} />}
            <GuideRow />
            <Notice icon="exam">{t('exam.clock')}</Notice>
            {examNote !== null && <Notice icon="info">{examNote}</Notice>}
          </Scroll>
        )}
      </Loaded>
      <Footer>
        <Button
          testID="start"
          label={t('exam.start')}
          onPress={() => startQuiz({ kind: 'exam' })}
        />
      </Footer>
    </Screen>
  );
}
