import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Database, Statement } from '../../db/database';
import { toInstant, type Instant } from '../../domain/time';
import { useCategoryId, useRuntime } from '../runtime';
import { useSafely } from '../useSafely';

/** What makes a read stale: a new bank, a star or note, or anything at all that the user does. */
type Subject = 'bank' | 'marks' | 'progress';

interface ReadContext {
  db: Database;
  categoryId: string;
  now: Instant;
}

export function createQueryClient(): QueryClient {
  // A local read is often done within the frame, and the default timer would push it to the next.
  notifyManager.setScheduler(notify => Promise.resolve().then(notify));
  return new QueryClient({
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

/** Reads from the database. A covered screen waits, so that it never slows the one on top. */
export function useRead<Data>(
  key: [Subject, ...string[]],
  read: (context: ReadContext) => Promise<Data>,
): UseQueryResult<Data> {
  const { db, services } = useRuntime();
  const categoryId = useCategoryId();
  const navigation = useNavigation();
  return useQuery({
    queryKey: [...key, categoryId],
    queryFn: () => read({ db, categoryId, now: toInstant(services.clock.now()) }),
    enabled: () => navigation.isFocused(),
  });
}

/** Runs the reads that waited while their screen was covered. */
export function catchUp(client: QueryClient): void {
  void client.refetchQueries(
    { type: 'active', predicate: ({ state }) => state.isInvalidated || state.data === undefined },
    { cancelRefetch: false },
  );
}

export async function refresh(client: QueryClient, ...subjects: Subject[]): Promise<void> {
  await Promise.all(
    subjects.map(subject => {
      const queryKey = [subject];
      // Dropped rather than kept, so that a screen never opens on figures that are out of date.
      client.removeQueries({ queryKey, predicate: query => query.getObserversCount() === 0 });
      void client.cancelQueries({ queryKey, fetchStatus: 'fetching' });
      return client.invalidateQueries({ queryKey });
    }),
  );
}

type Write = (statements: (now: Instant) => Statement[]) => Promise<boolean>;

/** Stores a change, then refreshes what shows it. Gives whether the change was stored. */
export function useWrite(alsoRefresh?: Subject): Write {
  const { db, services, overlay } = useRuntime();
  const client = useQueryClient();
  const safely = useSafely();
  return useCallback<Write>(
    statements =>
      safely(async () => {
        await db.exclusively(() => db.batch(statements(toInstant(services.clock.now()))));
        // A row that goes lets the next one slide under the finger.
        overlay.shield();
        await refresh(client, 'progress', ...(alsoRefresh ? [alsoRefresh] : []));
      }),
    [db, services, overlay, client, safely, alsoRefresh],
  );
}
