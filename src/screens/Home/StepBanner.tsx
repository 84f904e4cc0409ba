import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ReadinessLine } from '../../components/study/ReadinessBar';
import { StepButton } from '../../components/study/StepButton';
import { Banner } from '../../components/ui/Banner';
import { Tappable } from '../../components/ui/Tappable';
import { Text } from '../../components/ui/Text';
import { nextStepOf, type NextStep } from '../../domain/progress/nextStep';
import {
  PASSES_TO_BE_READY,
  readinessOf,
  type Overview,
  type Readiness,
} from '../../domain/progress/readiness';
import { nameOf } from '../../hooks/attemptTexts';
import { useStack } from '../../hooks/routes';
import { useBank, usePausedAttempt } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';

function useStepTexts(
  step: NextStep,
  { isReady, passes }: Readiness,
): [title: string, detail: string] {
  const { t } = useTexts();
  const { categories } = useBank();
  switch (step.kind) {
    case 'resume': {
      const { categoryId, answers, total } = step.attempt;
      const category = categories.find(({ id }) => id === categoryId);
      const answered = t('quiz.answered', { part: answers.size, whole: total });
      return [
        t('step.resume.title'),
        `${nameOf(step.attempt, t)} · ${category?.title}\n${answered}`,
      ];
    }
    case 'recheck':
      return [t('step.recheck.title'), t('step.recheck.detail', { count: step.due })];
    case 'mistakes':
      return [
        t('step.mistakes.title', { count: step.count }),
        step.halfCleared > 0
          ? t('step.mistakes.detail', { count: step.halfCleared })
          : t('mistakes.rule'),
      ];
    case 'stage': {
      const { title, learned, questionCount } = step.stage;
      return step.isFirstEver
        ? [t('step.stage.title'), title]
        : [title, t('training.learned', { part: learned, whole: questionCount })];
    }
    case 'ticket':
      return [
        t('step.ticket.title'),
        t('step.ticket.detail', { part: step.passed, whole: step.total }),
      ];
    case 'reading':
      return [t('step.reading.title'), t('step.reading.detail', { count: step.count })];
    case 'exam':
      return [
        t('step.exam.title'),
        isReady
          ? t('step.exam.readyDetail')
          : t('step.exam.detail', { part: passes, whole: PASSES_TO_BE_READY }),
      ];
  }
}

export function StepBanner({ overview }: { overview: Overview }): ReactElement {
  const stack = useStack();
  const step = nextStepOf(overview, usePausedAttempt());
  const { t } = useTexts();
  const readiness = readinessOf(overview);
  const [title, detail] = useStepTexts(step, readiness);
  return (
    <Banner>
      <Text role="heading" variant="heading" color="onBanner">
        {readiness.isReady && step.kind !== 'resume' ? t('readiness.ready') : title}
      </Text>
      <Text variant="small" color="onBannerMuted">
        {detail}
      </Text>
      <StepButton step={step} testID={step.kind === 'recheck' ? 'recheck' : undefined} />
      <Tappable
        testID="open-readiness"
        onPress={() => stack.navigate('ExamSetup')}
        style={styles.readiness}
      >
        <ReadinessLine readiness={readiness} isOnBanner />
      </Tappable>
    </Banner>
  );
}

const styles = StyleSheet.create({
  readiness: { justifyContent: 'flex-end', gap: space.sm },
});
