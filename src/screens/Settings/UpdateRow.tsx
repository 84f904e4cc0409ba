import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { LinkRow } from '../../components/ui/LinkRow';
import { isInstant } from '../../domain/time';
import { useBank, useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { useUpdateCheck } from './useUpdateCheck';

export function UpdateRow(): ReactElement {
  const { t } = useTexts();
  const { version, publishedAt } = useBank();
  const checkedAt = useStore(useRuntime().settings, state => state.lastUpdateCheck);
  const lines = [
    t('home.bank', { version, date: publishedAt }),
    isInstant(checkedAt) && t('settings.lastCheck', { date: checkedAt }),
  ];
  return (
    <LinkRow
      testID="check-updates"
      icon="update"
      label={t('settings.checkUpdates')}
      detail={lines.filter(Boolean).join('\n')}
      onPress={useUpdateCheck()}
    />
  );
}
