import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../hooks/runtime';
import { useTexts } from '../i18n/texts';
import { invalidate } from '../store/queryCache';

const CLOCK_CHECK_MS = 60_000;

function useToastWhen(isDue: boolean, message: string): void {
  const { overlay } = useRuntime();
  const tell = useEffectEvent(() => overlay.toast(message));
  useEffect(() => {
    if (isDue) {
      tell();
    }
  }, [isDue]);
}

/** Keeps the app in step with what changes by itself: the connection and the time. */
export function useAppEvents(): void {
  const { services, connection, quiz, queries, hasAbandonedAttempt } = useRuntime();
  const { t } = useTexts();
  const hasExpired = useStore(quiz, state => state.hasExpired);
  useToastWhen(hasExpired, t('quiz.expired'));
  useToastWhen(hasAbandonedAttempt, t('update.abandoned'));

  useEffect(
    () =>
      services.watchConnection(isConnected =>
        connection.setState({ isOnline: isConnected !== false }),
      ),
    [services, connection],
  );

  useEffect(() => {
    // A paused quiz expires, re-checks fall due and date ranges move with no write to say so.
    const checkClock = (): void => {
      quiz.tick().catch(error => services.crashReporter.report(error, 'storage'));
      invalidate(queries, ['time']);
    };
    const timer = setInterval(checkClock, CLOCK_CHECK_MS);
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && checkClock(),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [quiz, services, queries]);
}
