import type { ReactElement } from 'react';
import { Scroll } from '../../components/layout/Scroll';
import { EmptyState } from '../../components/ui/EmptyState';
import { useTexts } from '../../i18n/texts';
import type { RepairReport } from '../../services/repair/repairDatabase';

interface Props {
  report: RepairReport;
  onContinue(): void;
}

export function Repaired({ report: { losses, needsUpdate }, onContinue }: Props): ReactElement {
  const { t } = useTexts();
  const list = losses.map(loss => t(`repair.losses.${loss}`)).join(', ');
  const paragraphs = [
    losses.length > 0 ? t('repair.lost', { list }) : t('repair.nothingLost'),
    needsUpdate && t('repair.needsUpdate'),
    t('repair.fileKept'),
  ];
  return (
    <Scroll>
      <EmptyState
        icon={losses.length > 0 ? 'warning' : 'right'}
        title={t('repair.done')}
        message={paragraphs.filter(Boolean).join('\n\n')}
        action={{ testID: 'confirm', label: t('common.ok'), onPress: onContinue }}
      />
    </Scroll>
  );
}
