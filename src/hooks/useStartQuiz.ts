import { currentIdOf, isUnderWay, type Attempt } from '../domain/quiz/attempt';
import type { QuizRequest } from '../domain/quiz/quizRequest';
import { useTexts } from '../i18n/texts';
import type { Choice } from '../store/overlay';
import { attemptInProgress } from '../store/quiz';
import { describePaused } from './attemptTexts';
import { prefetchQuestion } from './queries/questions';
import { useStack } from './routes';
import { useCategoryId, useRuntime } from './runtime';
import { useSafely } from './useSafely';

/** With "replace" the quiz takes this screen's place, so that Back does not return here. */
export type Opening = 'navigate' | 'replace';

function useOpenQuiz(how: Opening): (attempt: Attempt) => Promise<void> {
  const runtime = useRuntime();
  const stack = useStack();
  return async attempt => {
    await prefetchQuestion(runtime, currentIdOf(attempt));
    if (stack.isFocused()) {
      stack[how]('Quiz');
    } else {
      await runtime.quiz.leave(attempt.id);
    }
  };
}

export function useResumeQuiz(how: Opening = 'navigate'): () => Promise<boolean> {
  const { quiz, settings, overlay, bank } = useRuntime();
  const openQuiz = useOpenQuiz(how);
  const safely = useSafely();
  const { t } = useTexts();

  return () =>
    safely(async () => {
      await quiz.resume();
      const attempt = attemptInProgress(quiz.getState());
      if (!attempt) {
        return quiz.getState().hasExpired ? undefined : overlay.toast(t('quiz.nothingToAsk'));
      }
      const category = bank.getState().categories.find(({ id }) => id === attempt.categoryId);
      if (category && category.id !== settings.getState().categoryId) {
        await settings.save('categoryId', category.id);
        overlay.toast(t('category.switched', { title: category.title }));
      }
      await openQuiz(attempt);
    });
}

export function useStartQuiz(
  how: Opening = 'navigate',
): (request: QuizRequest) => Promise<boolean> {
  const { quiz, bank, overlay } = useRuntime();
  const categoryId = useCategoryId();
  const openQuiz = useOpenQuiz(how);
  const resume = useResumeQuiz(how);
  const safely = useSafely();
  const { t } = useTexts();

  async function askAboutPaused(): Promise<Choice> {
    await quiz.tick();
    const paused = attemptInProgress(quiz.getState());
    if (!paused || !isUnderWay(paused)) {
      return 'confirm';
    }
    return overlay.ask({
      icon: 'pause',
      title: t('quiz.replaceTitle'),
      message: `${describePaused(paused, t)}\n\n${t('quiz.replaceMessage')}`,
      choices: {
        confirm: t('quiz.replace'),
        alternative: t('step.resume.action'),
        dismiss: t('common.cancel'),
      },
      advised: 'alternative',
    });
  }

  return request =>
    safely(async () => {
      const choice = await askAboutPaused();
      if (choice === 'alternative') {
        await resume();
      } else if (choice === 'confirm') {
        const attempt = await quiz.start(request, categoryId, bank.getState());
        await (attempt ? openQuiz(attempt) : overlay.toast(t('quiz.nothingToAsk')));
      }
    });
}
