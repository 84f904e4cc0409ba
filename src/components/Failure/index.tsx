import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { Scroll } from '../Screen/Scroll';

interface Props {
  title: string;
  message: string;
  onRetry(): void;
}

export function Failure({ onRetry, ...texts }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Scroll>
      <EmptyState
        icon="warning"
        {...texts}
        action={{ label: t('common.retry'), onPress: onRetry, testID: 'try-again' }}
      />
    </Scroll>
  );
}
