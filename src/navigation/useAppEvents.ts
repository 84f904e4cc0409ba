import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { refresh } from '../hooks/queries/cache';
import { useRuntime } from '../hooks/runtime';
import { useTexts } from '../i18n/texts';

/** Keeps stores and queries in step with the connection, the foreground and an attempt's end. */
export function useAppEvents(): void {
  const { services, connection, quiz, overlay, hasAbandonedAttempt } = useRuntime();
  const client = useQueryClient();
  const { t } = useTexts();

  useEffect(
    () =>
      services.watchConnection(isConnected =>
        connection.setState({ isOnline: isConnected !== false }),
      ),
    [services, connection],
  );

  useEffect(
    () =>
      quiz.subscribe(({ sitting }, previous) => {
        const [before, after] = [previous.sitting?.attempt, sitting?.attempt];
        if (after?.id === before?.id && after?.state !== before?.state) {
          void refresh(client, 'progress');
        }
      }),
    [quiz, client],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        quiz.tick().catch(error => services.crashReporter.report(error, 'storage'));
        // Re-checks fall due, and date ranges move, while the app is away.
        void refresh(client, 'progress');
      }
    });
    return () => subscription.remove();
  }, [quiz, services, client]);

  const tellOfAbandonment = useEffectEvent(() => overlay.toast(t('update.abandoned')));
  useEffect(() => {
    if (hasAbandonedAttempt) {
      tellOfAbandonment();
    }
  }, [hasAbandonedAttempt]);
}
