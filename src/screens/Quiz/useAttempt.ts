import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Attempt } from '../../domain/quiz/attempt';
import { useRuntime } from '../../hooks/runtime';

/** Each part of the quiz takes only what it shows, so that an answer redraws little. */
export function useAttempt<Part>(select: (attempt: Attempt) => Part): Part {
  return useStore(
    useRuntime().quiz,
    useShallow(({ attempt }) => {
      if (!attempt) {
        throw new Error('The quiz is open without an attempt');
      }
      return select(attempt);
    }),
  );
}
