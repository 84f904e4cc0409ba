import { isDamage } from '../db/database';
import { useTexts } from '../i18n/texts';
import { useLauncher, useRuntime } from './runtime';

/** Tells why a write failed and offers what can help. Gives whether the user wants to try again. */
export function useWriteFailure(): (cause: unknown, message: string) => Promise<boolean> {
  const { overlay } = useRuntime();
  const { repair } = useLauncher();
  const { t } = useTexts();

  return async (cause, message) => {
    const isDamaged = isDamage(cause);
    const choice = await overlay.ask({
      icon: 'warning',
      title: t('failure.writeTitle'),
      message: isDamaged ? t('repair.message') : message,
      choices: {
        confirm: t(isDamaged ? 'repair.start' : 'common.retry'),
        dismiss: t('common.cancel'),
      },
    });
    if (isDamaged && choice === 'confirm') {
      void repair();
    }
    return !isDamaged && choice === 'confirm';
  };
}

async function untilDone(
  job: () => Promise<void>,
  shouldRetry: (error: unknown) => Promise<boolean>,
): Promise<boolean> {
  try {
    await job();
    return true;
  } catch (error) {
    return (await shouldRetry(error)) && untilDone(job, shouldRetry);
  }
}

/** Runs a job that writes, offering a retry for as long as it fails. Gives whether it got done. */
export function useSafely(): (job: () => Promise<void>) => Promise<boolean> {
  const { services } = useRuntime();
  const tellOfFailure = useWriteFailure();
  const { t } = useTexts();
  return job =>
    untilDone(job, error => {
      services.crashReporter.report(error, 'storage');
      return tellOfFailure(error, t('failure.writeMessage'));
    });
}
