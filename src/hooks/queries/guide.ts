import { readGuide } from '../../db/bank';
import type { GuideSection } from '../../domain/bank/schema';
import { useRead, type Loadable } from './cache';

export function useGuide(): Loadable<GuideSection[]> {
  return useRead({ key: ['guide'], run: ({ db }) => readGuide(db) });
}
