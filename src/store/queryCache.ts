import {
  keepPreviousData,
  notifyManager,
  QueryCache,
  QueryClient,
  type Query,
} from '@tanstack/react-query';
import type { Subject } from '../db/database';
import type { CrashReporter } from '../platform/crashReporter';

/** What can make a read stale: a write to one of its subjects, or the passing of time. */
export type Dependency = Subject | 'time';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { dependsOn: Dependency[] };
  }
}

export function createQueryCache(reporter: CrashReporter): QueryClient {
  // A local read is often done within the frame, and the default timer would push it to the next.
  notifyManager.setScheduler(notify => Promise.resolve().then(notify));
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => reporter.report(error, 'storage') }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        placeholderData: keepPreviousData,
      },
    },
  });
}

/** Reads in sight run again. The rest are dropped, so that no screen opens on old figures. */
export function invalidate(queries: QueryClient, changed: Dependency[]): void {
  const predicate = ({ meta }: Query): boolean =>
    changed.some(dependency => meta?.dependsOn.includes(dependency));
  queries.removeQueries({ predicate, type: 'inactive' });
  // A first read that is under way would otherwise be left to bring the old rows.
  void queries.cancelQueries({ predicate, fetchStatus: 'fetching' });
  void queries.invalidateQueries({ predicate });
}
