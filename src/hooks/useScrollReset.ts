import { useEffectEvent, useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface Scrolling<Scroller> extends Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle'
> {
  ref: RefObject<Scroller | null>;
}

/** Props for something that scrolls, and should return to its top whenever `subject` changes. */
export function useScrollReset<Scroller>(
  subject: unknown,
  toTop: (scroller: Scroller) => void,
): Scrolling<Scroller> {
  const ref = useRef<Scroller>(null);
  // Scrolling forces a layout, so it is skipped when there is nowhere to go.
  const isScrolled = useRef(false);
  const reset = useEffectEvent(() => {
    if (ref.current && isScrolled.current) {
      toTop(ref.current);
    }
  });
  useLayoutEffect(() => reset(), [subject]);
  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (isScrolled.current = nativeEvent.contentOffset.y > 0),
  };
}
