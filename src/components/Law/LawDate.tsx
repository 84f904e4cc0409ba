import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBank } from '../../hooks/runtime';
import { Text } from '../Text';

export function LawDate(): ReactNode {
  const { t } = useTranslation();
  const { lawAsOf } = useBank();
  return (
    lawAsOf !== null && (
      <Text variant="caption" color="muted">
        {t('law.asOf', { date: lawAsOf })}
      </Text>
    )
  );
}
