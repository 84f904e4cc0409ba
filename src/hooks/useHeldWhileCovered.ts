import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** The value as it was when the screen was last in front, so that a covered one redraws nothing. */
export function useHeldWhileCovered<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [held, setHeld] = useState(value);
  if (isFocused && held !== value) {
    setHeld(value);
  }
  return held;
}
