const DOUBLE_TAP_MS = 250;
const FINGERTIP = 32;

interface Point {
  pageX: number;
  pageY: number;
}

/** A target names what is under the finger: a button, and what it stands for at the time. */
export interface TapGuard {
  touch(target: string, point: Point): void;
  /** Whether the touch that ends on the target counts as a tap. */
  release(target: string): boolean;
}

/**
 * Drops a touch that begins right after an accepted tap and in the same place, whatever has come
 * under it. A dropped touch does not extend the wait.
 */
export function createTapGuard(uptime: () => number): TapGuard {
  let accepted = { at: -Infinity, pageX: 0, pageY: 0 };
  let current: (Point & { target: string }) | null = null;
  return {
    touch(target, { pageX, pageY }) {
      const isEcho =
        uptime() - accepted.at < DOUBLE_TAP_MS &&
        Math.hypot(pageX - accepted.pageX, pageY - accepted.pageY) <= FINGERTIP;
      current = isEcho ? null : { target, pageX, pageY };
    },
    release(target) {
      if (current?.target !== target) {
        return false;
      }
      accepted = { ...current, at: uptime() };
      current = null;
      return true;
    },
  };
}
