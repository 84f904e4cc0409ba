import type { ReactElement } from 'react';
import { StepButton } from '../../components/study/StepButton';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { nextStepOf } from '../../domain/progress/nextStep';
import type { Overview } from '../../domain/progress/readiness';
import { usePausedAttempt } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';

/** What stands in place of an empty list. With re-checks due there is nothing to celebrate yet. */
export function NoMistakes({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTexts();
  const step = nextStepOf(overview, usePausedAttempt());
  const isDue = step.kind === 'recheck';
  return (
    <Card>
      {isDue ? (
        <EmptyState
          icon="recheck"
          title={t('step.recheck.title')}
          message={t('step.recheck.detail', { count: step.due })}
        />
      ) : (
        <EmptyState
          icon="celebrate"
          title={t('mistakes.allClearTitle')}
          message={t('mistakes.allClearMessage')}
        />
      )}
      <StepButton step={step} how="replace" testID={isDue ? 'recheck' : undefined} />
    </Card>
  );
}
