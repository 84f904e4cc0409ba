import type { ReactElement } from 'react';
import { useTexts } from '../../i18n/texts';
import { EmptyState } from '../ui/EmptyState';
import { Scroll } from './Scroll';

interface Props {
  title: string;
  message: string;
  onRetry(): void;
}

export function Failure({ onRetry, ...texts }: Props): ReactElement {
  const { t } = useTexts();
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
