import type { TFunction } from 'i18next';
import { useRuntime } from '../../hooks/runtime';
import { useWriteFailure } from '../../hooks/useSafely';
import { useTexts } from '../../i18n/texts';
import type { Prompt } from '../../store/overlay';
import type { UpdateOutcome } from '../../store/update';

function describe(outcome: Exclude<UpdateOutcome, { kind: 'notSaved' }>, t: TFunction): Prompt {
  const ok = { confirm: t('common.ok') };
  if (outcome.kind !== 'updated') {
    return {
      icon: outcome.kind === 'upToDate' ? 'right' : 'warning',
      title: t('update.title'),
      message: t(`update.outcomes.${outcome.kind}`),
      choices: ok,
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

/** Runs an update behind its dialog, then tells how it ended. */
export function useUpdateCheck(): () => Promise<void> {
  const { update, overlay } = useRuntime();
  const tellOfFailure = useWriteFailure();
  const { t } = useTexts();

  /** Gives whether the user wants to try again. */
  async function check(): Promise<boolean> {
    overlay.present({ kind: 'update' });
    const outcome = await update.check();
    overlay.close();
    if (outcome?.kind === 'notSaved') {
      return tellOfFailure(outcome.cause, t('update.outcomes.notSaved'));
    }
    if (outcome) {
      await overlay.ask(describe(outcome, t));
    }
    return false;
  }

  return async () => {
    let isWanted = update.getState().step === null;
    while (isWanted) {
      isWanted = await check();
    }
  };
}
