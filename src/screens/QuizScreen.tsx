import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MarkButtons } from '../components/Marks/MarkButtons';
import { QuestionMap } from '../components/Quiz/QuestionMap';
import { QuizFooter } from '../components/Quiz/QuizFooter';
import { QuizQuestion } from '../components/Quiz/QuizQuestion';
import { Screen } from '../components/Screen';
import { blankCount } from '../domain/attempt';
import { isStudyMode } from '../domain/quizRequest';
import { useQuizClock } from '../hooks/quiz/useQuizClock';
import { useQuizControls } from '../hooks/quiz/useQuizControls';
import { useQuizExit } from '../hooks/quiz/useQuizExit';
import { useRuntime } from '../hooks/runtime';
import type { Sitting } from '../store/quiz';

function Quiz({ attempt, question }: Sitting): ReactElement {
  const { t } = useTranslation();
  const controls = useQuizControls();
  useQuizClock();
  useQuizExit(attempt);
  return (
    <Screen
      title={t('quiz.title', { part: attempt.position + 1, whole: attempt.total })}
      actions={<MarkButtons questionId={question.id} />}
    >
      <QuestionMap total={attempt.total} />
      {/* The key ends a press that began on the question before, and resets the scroll. */}
      <QuizQuestion
        key={question.id}
        attempt={attempt}
        question={question}
        onPick={controls.pick}
      />
      <QuizFooter
        controls={controls}
        timeLimitMs={attempt.timeLimitMs}
        isStudy={isStudyMode(attempt.mode)}
        isAnswered={attempt.answers.has(question.id)}
        isComplete={blankCount(attempt) === 0}
      />
    </Screen>
  );
}

export function QuizScreen(): ReactNode {
  const sitting = useStore(useRuntime().quiz, state => state.sitting);
  return sitting && <Quiz {...sitting} />;
}
