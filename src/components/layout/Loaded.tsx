import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTexts } from '../../i18n/texts';
import { Spinner } from '../ui/Spinner';
import { Failure } from './Failure';

export function ReadFailure({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTexts();
  return (
    <Failure
      title={t('failure.readTitle')}
      message={t('failure.progressIsSafe')}
      cause={query.error}
      onRetry={query.refetch}
    />
  );
}

interface Props<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows a read's data, or that it is loading, or that it failed. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { data, isError } = query;
  if (isError) {
    return <ReadFailure query={query} />;
  }
  return data === undefined ? <Spinner /> : children(data);
}
