import type { ReactElement } from 'react';
import { StepButton } from '../../components/study/StepButton';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { nextStepOf } from '../../domain/progress/nextStep';
import type { Overview } from '../../domain/progress/readiness';
import { usePausedAttempt } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';

export function AllClear({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTexts();
  return (
    <Card>
      <EmptyState
        icon="celebrate"
        title={t('mistakes.allClearTitle')}
        message={t('mistakes.allClearMessage')}
      />
      <StepButton step={nextStepOf(overview, usePausedAttempt())} how="replace" />
    </Card>
  );
}
