import type { ReactNode } from 'react';
import { isUnderWay } from '../../domain/quiz/attempt';
import type { Mode } from '../../domain/quiz/quizRequest';
import { describePaused } from '../../hooks/attemptTexts';
import { usePausedAttempt } from '../../hooks/runtime';
import { useResumeQuiz } from '../../hooks/useStartQuiz';
import { useTexts } from '../../i18n/texts';
import { Toolbar } from '../layout/Bar';
import { LinkRow } from '../ui/LinkRow';

/** On a mode's own screen, the way back into its paused quiz. */
export function ResumeBar({ mode }: { mode: Mode }): ReactNode {
  const { t } = useTexts();
  const paused = usePausedAttempt();
  const resume = useResumeQuiz();
  return (
    paused?.mode === mode &&
    isUnderWay(paused) && (
      <Toolbar>
        <LinkRow
          testID="resume"
          icon="resume"
          label={t('step.resume.action')}
          detail={describePaused(paused, t)}
          onPress={resume}
        />
      </Toolbar>
    )
  );
}
