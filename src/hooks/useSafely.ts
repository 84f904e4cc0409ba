import { useCallback } from 'react';
import { useTexts } from '../i18n/texts';
import { useRuntime } from './runtime';

/** Runs a job that writes, offering a retry for as long as it fails. Gives whether it got done. */
export function useSafely(): (job: () => Promise<void>) => Promise<boolean> {
  const { overlay, services } = useRuntime();
  const { t } = useTexts();

  return useCallback(
    async function safely(job: () => Promise<void>): Promise<boolean> {
      try {
        await job();
        return true;
      } catch (error) {
        services.crashReporter.report(error, 'storage');
        const choice = await overlay.ask({
          icon: 'warning',
          title: t('failure.writeTitle'),
          message: t('failure.writeMessage'),
          choices: { confirm: t('common.retry'), dismiss: t('common.cancel') },
        });
        return choice === 'confirm' && safely(job);
      }
    },
    [overlay, services, t],
  );
}
