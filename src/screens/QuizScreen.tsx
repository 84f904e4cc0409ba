import type { ReactElement } from 'react';
import { MarkButtons } from '../components/Marks/MarkButtons';
import { QuestionMap } from '../components/Quiz/QuestionMap';
import { QuizFooter } from '../components/Quiz/QuizFooter';
import { QuizQuestion } from '../components/Quiz/QuizQuestion';
import { Screen } from '../components/Screen';
import { useQuizClock } from '../hooks/quiz/useQuizClock';
import { useQuizControls } from '../hooks/quiz/useQuizControls';
import { useQuizExit } from '../hooks/quiz/useQuizExit';
import { useSitting } from '../hooks/quiz/useSitting';
import { useTexts } from '../i18n/texts';

function Position(): string {
  const { t } = useTexts();
  return t(
    'quiz.title',
    useSitting(({ attempt }) => ({ part: attempt.position + 1, whole: attempt.total })),
  );
}

function CurrentMarks(): ReactElement {
  return <MarkButtons questionId={useSitting(({ question }) => question.id)} />;
}

/** By itself, so that the attempt's end does not redraw a quiz that is about to go. */
function Exit(): null {
  useQuizExit();
  return null;
}

export function QuizScreen(): ReactElement {
  const controls = useQuizControls();
  useQuizClock();
  return (
    <Screen title={<Position />} actions={<CurrentMarks />}>
      <QuestionMap />
      <QuizQuestion onPick={controls.pick} />
      <QuizFooter controls={controls} />
      <Exit />
    </Screen>
  );
}
