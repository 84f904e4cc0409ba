import { useTexts } from '../i18n/texts';
import { attemptInProgress } from '../store/quiz';
import { useStack } from './routes';
import { useRuntime } from './runtime';
import { useSafely } from './useSafely';

export function useResumeQuiz(): () => void {
  const { quiz, settings, overlay } = useRuntime();
  const stack = useStack();
  const safely = useSafely();
  const { t } = useTexts();

  return () =>
    safely(async () => {
      await quiz.resume();
      const attempt = attemptInProgress(quiz.getState());
      if (!attempt) {
        overlay.toast(t('quiz.expired'));
        return;
      }
      if (attempt.categoryId !== settings.getState().categoryId) {
        await settings.save('categoryId', attempt.categoryId);
      }
      stack.navigate('Quiz');
    });
}
