import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Figures } from '../../components/ui/Figures';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { percent } from '../../domain/progress/statistics';
import { blankCount, type Attempt } from '../../domain/quiz/attempt';
import {
  mainOutcomesOf,
  questionsWith,
  type AttemptResult,
  type Outcome,
} from '../../domain/quiz/result';
import { useDuration } from '../../hooks/useDuration';
import { useTexts } from '../../i18n/texts';
import type { ColorName } from '../../theme/colors';
import { layout } from '../../theme/layout';
import { ScoreRing } from './ScoreRing';

const OUTCOME_COLORS: Partial<Record<Outcome, ColorName>> = {
  wrong: 'danger',
  cleared: 'success',
  settled: 'success',
};

function reasonFor({ state, total, correct, maxErrors }: Attempt, t: TFunction): string {
  if (state === 'timedOut') {
    return t(total - correct > (maxErrors ?? 0) ? 'result.timedOut' : 'result.notFinished');
  }
  return correct === total
    ? t('result.flawless')
    : t('result.errors', { count: total - correct, allowed: maxErrors ?? 0 });
}

function ExamHeadline({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTexts();
  const { passed, correct, total } = attempt;
  const color = passed ? 'success' : 'danger';
  return (
    <>
      <ScoreRing share={correct / total} color={color}>
        <Icon name={passed ? 'check' : 'close'} color={color} size={40} />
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

/** Blanks lower the score, so practice that was cut short leads with what was answered. */
function PracticeHeadline({ attempt }: { attempt: Attempt }): ReactElement {
  const { t } = useTexts();
  const { correct, total, answers } = attempt;
  const score = `${percent(attempt)}%`;
  if (blankCount(attempt) === 0) {
    return (
      <ScoreRing share={correct / total} color="success">
        <Text testID="result-headline" role="heading" variant="heading">
          {score}
        </Text>
      </ScoreRing>
    );
  }
  return (
    <>
      <Text testID="result-lead" role="heading" variant="title" style={layout.centredText}>
        {t('result.correct', { part: correct, whole: answers.size })}
      </Text>
      <Text testID="result-left" variant="label" style={layout.centredText}>
        {t('result.left', { count: blankCount(attempt) })}
      </Text>
      <Text variant="caption" color="muted" style={layout.centredText}>
        {t('result.wholeScore')} <NativeText testID="result-headline">{score}</NativeText>
      </Text>
    </>
  );
}

function RoundFigures({ result }: { result: AttemptResult }): ReactElement {
  const { t } = useTexts();
  const figures = mainOutcomesOf(result.attempt)
    .map(outcome => ({
      id: outcome,
      value: questionsWith(result, outcome).length,
      label: t(`result.outcomes.${outcome}`),
      color: OUTCOME_COLORS[outcome],
    }))
    .filter(({ id, value }) => id !== 'removed' || value > 0);
  return <Figures figures={figures.reverse()} />;
}

export function ScoreCard({ result }: { result: AttemptResult }): ReactElement {
  const { t } = useTexts();
  const { attempt } = result;
  const { correct, total, answers, passed, mode } = attempt;
  const answered = [...answers.values()].filter(answer => answer.chosenIndex !== null).length;
  const details = [
    blankCount(attempt) === 0 && t('result.correct', { part: correct, whole: total }),
    answered < total && t('result.answered', { part: answered, whole: total }),
    useDuration(attempt.elapsedMs / 1000),
  ];
  return (
    <Card>
      {passed === null ? (
        <PracticeHeadline attempt={attempt} />
      ) : (
        <ExamHeadline attempt={attempt} />
      )}
      <Text testID="result-details" variant="caption" color="muted" style={layout.centredText}>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {mode === 'mistakes' && <RoundFigures result={result} />}
    </Card>
  );
}
