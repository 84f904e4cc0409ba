import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { MarkButtons } from '../../components/question/MarkButtons';
import { useTexts } from '../../i18n/texts';
import { QuestionMap } from './QuestionMap';
import { QuizFooter } from './QuizFooter';
import { QuizQuestion } from './QuizQuestion';
import { useQuizClock } from './useQuizClock';
import { useQuizControls } from './useQuizControls';
import { useQuizExit } from './useQuizExit';
import { useSitting } from './useSitting';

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
