import type { ReactElement, ReactNode } from 'react';
import type { Loadable } from '../../hooks/queries/cache';
import { useTexts } from '../../i18n/texts';
import { Spinner } from '../ui/Spinner';
import { Failure } from './Failure';

export function ReadFailure({ query }: { query: Loadable<unknown> }): ReactElement {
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
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

/** Shows a read's data, or that it is loading, or that it failed. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { data, error } = query;
  if (error) {
    return <ReadFailure query={query} />;
  }
  return data === undefined ? <Spinner /> : children(data);
}
