import type { Clock } from '../services';

// React Native has this global, and its types leave it out.
declare const performance: { now(): number };

export const clock: Clock = { now: () => Date.now(), uptime: () => performance.now() };
