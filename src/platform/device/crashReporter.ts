import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';
import { crashReportOptions } from '../crashReportOptions';

/** Once started, Sentry also takes unhandled errors, and keeps reports on disk while offline. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  const options = crashReportOptions(dsn);
  if (!options) {
    return { report: () => {} };
  }
  init(options);
  return {
    report(error, area) {
      captureException(error, { tags: { area } });
    },
  };
}
