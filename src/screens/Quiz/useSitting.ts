import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useRuntime } from '../../hooks/runtime';
import type { Sitting } from '../../store/quiz';

/** Each part of the quiz takes only what it shows, so that an answer redraws little. */
export function useSitting<Part>(select: (sitting: Sitting) => Part): Part {
  return useStore(
    useRuntime().quiz,
    useShallow(({ sitting }) => {
      if (!sitting) {
        throw new Error('The quiz is open without an attempt');
      }
      return select(sitting);
    }),
  );
}
