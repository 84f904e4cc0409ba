import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Dialog } from '../../components/overlay/Dialog';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Wheel } from '../../components/ui/Spinner';
import { useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';

export function UpdateDialog(): ReactElement {
  const { t } = useTexts();
  const { update } = useRuntime();
  const { kind = 'checking', share = null } = useStore(update, state => state.step) ?? {};
  const title = t(`update.steps.${kind}`);
  return (
    <Dialog
      icon="update"
      title={title}
      onDismiss={update.cancel}
      buttons={
        <Button
          testID="cancel-update"
          kind="secondary"
          label={t('common.cancel')}
          disabled={kind === 'installing'}
          onPress={update.cancel}
        />
      }
    >
      {share === null ? (
        <Wheel label={title} />
      ) : (
        <ProgressBar label={title} share={share} color="success" />
      )}
    </Dialog>
  );
}
