import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Card } from '../../components/ui/Card';
import { Figures } from '../../components/ui/Figures';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { percent } from '../../domain/progress/statistics';
import type { Attempt } from '../../domain/quiz/attempt';
import {
  outcomesOf,
  questionsWith,
  type AttemptResult,
  type Outcome,
} from '../../domain/quiz/result';
import { useDuration } from '../../hooks/useDuration';
import { useTexts } from '../../i18n/texts';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { ScoreRing } from './ScoreRing';

const OUTCOME_COLORS: Record<Outcome, ColorName> = {
  wrong: 'danger',
  halfway: 'text',
  cleared: 'success',
  settled: 'success',
};

function reasonFor({ state, total, correct, maxErrors }: Attempt, t: TFunction): string {
  if (state === 'timedOut') {
    return t('result.timedOut');
  }
  return correct === total
    ? t('result.flawless')
    : t('result.errors', { count: total - correct, allowed: maxErrors ?? 0 });
}

function Headline({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTexts();
  const { passed, correct, total } = attempt;
  if (passed === null) {
    return (
      <ScoreRing share={correct / total} color="success">
        <Text
          testID="result-headline"
          role="heading"
          variant="title"
        >{`${percent(attempt)}%`}</Text>
      </ScoreRing>
    );
  }
  const color = passed ? 'success' : 'danger';
  return (
    <>
      <ScoreRing share={correct / total} color={color}>
        <Icon name={passed ? 'check' : 'close'} color={color} size={48} />
      </ScoreRing>
      <Text
        testID="result-headline"
        role="heading"
        variant="title"
        color={color}
        style={layout.centredText}
      >
        {t(passed ? 'result.passed' : 'result.failed', { percent: percent(attempt) })}
      </Text>
      <Text testID="result-reason" variant="label" style={layout.centredText}>
        {reasonFor(attempt, t)}
      </Text>
    </>
  );
}

export function ScoreCard({ result }: { result: AttemptResult }): ReactElement {
  const { t } = useTexts();
  const { attempt } = result;
  const answered = [...attempt.answers.values()].filter(
    answer => answer.chosenIndex !== null,
  ).length;
  const duration = useDuration(attempt.elapsedMs / 1000);
  const details = [
    t('result.correct', { part: attempt.correct, whole: attempt.total }),
    answered < attempt.total && t('result.answered', { part: answered, whole: attempt.total }),
    duration,
  ];
  const figures = outcomesOf(attempt).map(outcome => ({
    id: outcome,
    value: questionsWith(result, outcome).length,
    label: t(`result.outcomes.${outcome}`),
    color: OUTCOME_COLORS[outcome],
  }));
  return (
    <Card>
      <Headline attempt={attempt} />
      <Text testID="result-details" variant="caption" color="muted" style={layout.centredText}>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {attempt.mode === 'mistakes' && <Figures figures={figures.reverse()} />}
    </Card>
  );
}
