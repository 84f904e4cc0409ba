import { useQueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { refresh } from '../../hooks/queries/cache';
import { useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import type { Prompt } from '../../store/overlay';
import type { UpdateOutcome } from '../../store/update';

function describe(outcome: UpdateOutcome, t: TFunction): Prompt {
  const ok = { confirm: t('common.ok') };
  if (outcome.kind !== 'updated') {
    return {
      icon: outcome.kind === 'upToDate' ? 'right' : 'warning',
      title: t('update.title'),
      message: t(`update.outcomes.${outcome.kind}`),
      choices:
        outcome.kind === 'notSaved'
          ? { confirm: t('common.retry'), dismiss: t('common.cancel') }
          : ok,
    };
  }
  const { bank, added, changed, retired, hasAbandonedAttempt } = outcome.report;
  const paragraphs = [
    t('update.counts', { added, changed, retired }),
    retired > 0 && t('update.archive'),
    hasAbandonedAttempt && t('update.abandoned'),
  ];
  return {
    icon: 'right',
    title: t('update.updated', { version: bank.version }),
    message: paragraphs.filter(Boolean).join('\n\n'),
    choices: ok,
  };
}

/** Runs an update behind the given dialog, then tells how it ended. */
export function useUpdateCheck(progressDialog: ReactNode): () => Promise<void> {
  const { update, overlay } = useRuntime();
  const client = useQueryClient();
  const { t } = useTexts();

  return async function check(): Promise<void> {
    if (update.getState().step) {
      return;
    }
    overlay.present(progressDialog);
    const outcome = await update.check();
    overlay.close();
    if (outcome?.kind === 'updated') {
      void refresh(client, 'bank', 'progress');
    }
    const choice = outcome && (await overlay.ask(describe(outcome, t)));
    if (outcome?.kind === 'notSaved' && choice === 'confirm') {
      await check();
    }
  };
}
