import type { ReactElement } from 'react';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { MarkButtons } from '../../components/question/MarkButtons';
import { currentIdOf } from '../../domain/quiz/attempt';
import { useQuestion } from '../../hooks/queries/questions';
import { useTexts } from '../../i18n/texts';
import { useTheme } from '../../theme/theme';
import { QuestionMap } from './QuestionMap';
import { QuizFooter } from './QuizFooter';
import { QuizQuestion } from './QuizQuestion';
import { useAttempt } from './useAttempt';
import { useQuizClock } from './useQuizClock';
import { useQuizExit } from './useQuizExit';

function Position(): string {
  const { t } = useTexts();
  return t(
    useTheme().isCramped ? 'common.outOf' : 'quiz.title',
    useAttempt(({ position, total }) => ({ part: position + 1, whole: total })),
  );
}

function CurrentMarks(): ReactElement {
  return <MarkButtons questionId={useAttempt(currentIdOf)} />;
}

function CurrentQuestion(): ReactElement {
  const query = useQuestion(useAttempt(currentIdOf));
  return <Loaded query={query}>{question => <QuizQuestion question={question} />}</Loaded>;
}

/** By itself, so that the attempt's end does not redraw a quiz that is about to go. */
function Exit(): null {
  useQuizExit();
  return null;
}

export function QuizScreen(): ReactElement {
  useQuizClock();
  return (
    <Screen title={<Position />} actions={<CurrentMarks />}>
      <QuestionMap />
      <CurrentQuestion />
      <QuizFooter />
      <Exit />
    </Screen>
  );
}
