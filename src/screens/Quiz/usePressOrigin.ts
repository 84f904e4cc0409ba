import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import { afterFrame } from '../../utils/afterFrame';

/**
 * Gives props for a view that watches touches, and a test of whether the current press began on
 * this question. A press by keyboard or screen reader has no touch, and always passes.
 */
export function usePressOrigin(questionId: string): [watch: ViewProps, beganHere: () => boolean] {
  const touchedId = useRef<string>(null);
  const forget = (): void => {
    touchedId.current = null;
  };
  return [
    {
      onStartShouldSetResponderCapture() {
        touchedId.current = questionId;
        return false;
      },
      onTouchEnd: () => afterFrame(forget),
      onTouchCancel: forget,
    },
    () => {
      const beganHere = (touchedId.current ?? questionId) === questionId;
      forget();
      return beganHere;
    },
  ];
}
