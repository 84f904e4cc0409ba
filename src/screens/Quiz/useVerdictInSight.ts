import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  AccessibilityInfo,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { useScrollReset, type Scrolling } from '../../hooks/useScrollReset';
import { useTheme } from '../../theme/theme';
import { space } from '../../theme/tokens';

/** What the verdict and the explanation's first lines need, at the usual text size. */
const VERDICT_HEIGHT = 150;

type ViewRef = RefObject<View | null>;

interface VerdictInSight extends Record<'frameRef' | 'markedRef' | 'verdictRef', ViewRef> {
  scrolling: Scrolling<ScrollView>;
  /** Whether the pick or the right option had to scroll away, so that the verdict repeats them. */
  isRightHidden: boolean;
  /** Only a fresh pick scrolls. A question that is opened again starts at its top. */
  expectVerdict(): void;
  showVerdict(event: LayoutChangeEvent): void;
}

function measure(view: ViewRef): Promise<{ top: number; height: number }> {
  return new Promise(resolve =>
    view.current?.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );
}

/** Scrolls to as much of the explanation as leaves the verdict and the right answer in sight. */
export function useVerdictInSight(questionId: string): VerdictInSight {
  const { fontScale } = useTheme();
  const frameRef = useRef<View>(null);
  const markedRef = useRef<View>(null);
  const verdictRef = useRef<View>(null);
  const [hiddenId, setHiddenId] = useState<string>();
  const isExpected = useRef(false);
  const scrolling = useScrollReset<ScrollView>(questionId, scroll =>
    scroll.scrollTo({ y: 0, animated: false }),
  );
  useEffect(() => {
    isExpected.current = false;
  }, [questionId]);

  async function showVerdict({ nativeEvent }: LayoutChangeEvent): Promise<void> {
    const { y, height } = nativeEvent.layout;
    const [frame, marked, verdict, isStill] = await Promise.all([
      measure(frameRef),
      measure(markedRef),
      measure(verdictRef),
      AccessibilityInfo.isReduceMotionEnabled(),
    ]);
    const reach = verdict.top - marked.top;
    const canStay = reach + VERDICT_HEIGHT * fontScale <= frame.height;
    setHiddenId(canStay ? undefined : questionId);
    if (isExpected.current) {
      // A verdict that has yet to grow by the repeated answer is laid out once more.
      isExpected.current = !canStay && hiddenId !== questionId;
      const furthest = y - (canStay ? reach : 0) - space.xs;
      const toItsEnd = y + height + space.md - frame.height;
      scrolling.ref.current?.scrollTo({
        y: Math.max(0, Math.min(furthest, toItsEnd)),
        animated: !isStill,
      });
    }
  }

  return {
    scrolling,
    frameRef,
    markedRef,
    verdictRef,
    isRightHidden: hiddenId === questionId,
    expectVerdict() {
      isExpected.current = true;
    },
    showVerdict,
  };
}
