import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';

const TICK_MS = 500;

/** Runs the attempt's clock for as long as the quiz is open. */
export function useQuizClock(): void {
  const { quiz } = useRuntime();
  const safely = useSafely();

  useEffect(() => {
    // The clock saves by itself, so a full disk must be told once, not on every tick.
    let hasWarned = false;
    const warnOnce = (): void => {
      if (!hasWarned) {
        hasWarned = true;
        void safely(quiz.tick);
      }
    };

    quiz.setPresence('onScreen').catch(warnOnce);
    const ticker = setInterval(() => quiz.tick().catch(warnOnce), TICK_MS);
    const subscription = AppState.addEventListener('change', state =>
      quiz.setPresence(state === 'active' ? 'onScreen' : 'inBackground').catch(warnOnce),
    );
    return () => {
      clearInterval(ticker);
      subscription.remove();
      quiz.setPresence('closed').catch(warnOnce);
    };
  }, [quiz, safely]);
}
