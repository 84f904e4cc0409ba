type FailureArea = 'launch' | 'render' | 'storage' | 'update';

export interface CrashReporter {
  /** Never throws and never blocks. */
  report(error: unknown, area: FailureArea): void;
}
