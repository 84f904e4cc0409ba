import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../hooks/runtime';
import { useSafely } from '../../hooks/useSafely';
import { useAttempt } from './useAttempt';

const TICK_MS = 500;

/** Runs the attempt's clock for as long as the quiz is open. */
export function useQuizClock(): void {
  const { quiz, stopwatch } = useRuntime();
  const attemptId = useAttempt(({ id }) => id);
  const safely = useSafely();
  // The clock saves by itself, so a full disk must be told once, not on every tick.
  const hasWarned = useRef(false);
  const warnOnce = useEffectEvent(() => {
    if (!hasWarned.current) {
      hasWarned.current = true;
      void safely(quiz.tick);
    }
  });

  useEffect(() => {
    stopwatch.setPresence('onScreen');
    const ticker = setInterval(() => quiz.tick().catch(() => warnOnce()), TICK_MS);
    const subscription = AppState.addEventListener('change', state =>
      stopwatch.setPresence(state === 'active' ? 'onScreen' : 'inBackground'),
    );
    return () => {
      clearInterval(ticker);
      subscription.remove();
      quiz.leave(attemptId).catch(() => warnOnce());
    };
  }, [quiz, stopwatch, attemptId]);
}
