import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Sitting } from '../../store/quiz';
import { useRuntime } from '../runtime';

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
