import { useIsFocused } from '@react-navigation/native';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Database, Write } from '../../db/database';
import { toInstant, type Instant } from '../../domain/time';
import type { Dependency } from '../../store/queryCache';
import type { Runtime } from '../../store/runtime';
import { useCategoryId, useRuntime } from '../runtime';
import { useSafely } from '../useSafely';

interface ReadContext {
  db: Database;
  categoryId: string;
  now: Instant;
}

export interface Read<Data> {
  key: string[];
  /** Besides the bank, on which every read depends. */
  dependsOn?: Dependency[];
  run(context: ReadContext): Promise<Data>;
}

function queryOf<Data>(
  { key, dependsOn = [], run }: Read<Data>,
  { db, services }: Runtime,
  categoryId: string,
): FetchQueryOptions<Data> {
  return {
    queryKey: [...key, categoryId],
    queryFn: () => run({ db, categoryId, now: toInstant(services.clock.now()) }),
    meta: { dependsOn: ['bank', ...dependsOn] },
  };
}

/** Reads from the database. A covered screen waits, so that it never slows the one on top. */
export function useReadQuery<Data>(read: Read<Data>, isWanted = true): UseQueryResult<Data> {
  const isFocused = useIsFocused();
  // One that is built ahead of its opening does make its first read.
  const [isAhead, setAhead] = useState(!isFocused);
  const options = queryOf(read, useRuntime(), useCategoryId());
  const query = useQuery({ ...options, subscribed: (isFocused || isAhead) && isWanted });
  if (isAhead && !query.isPending) {
    setAhead(false);
  }
  return query;
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): void;
}

/** The part of a read that screens use. It stays the same object until its data changes. */
export function useRead<Data>(read: Read<Data>, isWanted = true): Loadable<Data> {
  const { data, error, refetch } = useReadQuery(read, isWanted);
  return { data, error, refetch };
}

export function prefetch<Data>(runtime: Runtime, read: Read<Data>): Promise<void> {
  const categoryId = runtime.settings.getState().categoryId ?? '';
  return runtime.queries.prefetchQuery(queryOf(read, runtime, categoryId));
}

/** Commits one batch, and gives whether it was stored. */
export function useWrite(): (writes: (now: Instant) => Write[]) => Promise<boolean> {
  const { db, services } = useRuntime();
  const safely = useSafely();
  return writes =>
    safely(() => db.exclusively(() => db.batch(writes(toInstant(services.clock.now())))));
}
