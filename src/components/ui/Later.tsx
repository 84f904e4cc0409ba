import { useEffect, useState, type ReactNode } from 'react';
import { afterFrame } from '../../utils/afterFrame';

interface Props {
  delayMs?: number;
  children: ReactNode;
}

/** Holds its children back until the frame without them has been drawn. */
export function Later({ delayMs = 0, children }: Props): ReactNode {
  const [isDue, setDue] = useState(false);
  useEffect(() => afterFrame(() => setDue(true), delayMs), [delayMs]);
  return isDue && children;
}
