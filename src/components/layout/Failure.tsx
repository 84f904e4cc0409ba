import type { ReactElement } from 'react';
import { isDamage } from '../../db/database';
import { useLauncher } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { EmptyState } from '../ui/EmptyState';
import { Scroll } from './Scroll';

interface Props {
  title: string;
  message: string;
  cause?: unknown;
  onRetry(): void;
}

/** Offers a retry or, where the cause is a damaged database and no retry can work, the repair. */
export function Failure({ cause, onRetry, ...texts }: Props): ReactElement {
  const { t } = useTexts();
  const { repair } = useLauncher();
  return (
    <Scroll>
      {isDamage(cause) ? (
        <EmptyState
          icon="warning"
          title={t('repair.title')}
          message={t('repair.message')}
          action={{ label: t('repair.start'), onPress: repair, testID: 'repair' }}
        />
      ) : (
        <EmptyState
          icon="warning"
          {...texts}
          action={{ label: t('common.retry'), onPress: onRetry, testID: 'try-again' }}
        />
      )}
    </Scroll>
  );
}
