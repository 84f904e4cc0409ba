import type { ReactNode } from 'react';
import { useBank } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { Text } from '../ui/Text';

export function LawDate(): ReactNode {
  const { t } = useTexts();
  const { lawAsOf } = useBank();
  return (
    lawAsOf !== null && (
      <Text variant="caption" color="muted">
        {t('law.asOf', { date: lawAsOf })}
      </Text>
    )
  );
}
