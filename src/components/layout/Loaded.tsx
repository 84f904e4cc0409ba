import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n/texts';
import { Spinner } from '../ui/Spinner';
import { Failure } from './Failure';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a read's data, or that it is loading, or that it failed. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTexts();
  if (query.isError) {
    return (
      <Failure
        title={t('failure.readTitle')}
        message={t('failure.progressIsSafe')}
        onRetry={query.refetch}
      />
    );
  }
  return query.data === undefined ? <Spinner /> : children(query.data);
}
