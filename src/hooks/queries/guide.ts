import type { UseQueryResult } from '@tanstack/react-query';
import { readGuide } from '../../db/bank';
import type { GuideSection } from '../../domain/bank/schema';
import { useRead } from './cache';

export function useGuide(): UseQueryResult<GuideSection[]> {
  return useRead({ key: ['guide'], run: ({ db }) => readGuide(db) });
}
