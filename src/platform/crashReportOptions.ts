import type { ErrorEvent, ReactNativeOptions } from '@sentry/react-native';

// What is sent is listed, so that a field which Sentry adds later stays on the phone.
const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'sdk',
  'release',
  'dist',
  'environment',
  'exception',
  'debug_meta',
] satisfies (keyof ErrorEvent)[];

function pick<Source extends object>(source: Source | undefined, keys: string[]): Partial<Source> {
  const entries = Object.entries(source ?? {}).filter(([key]) => keys.includes(key));
  return Object.fromEntries(entries) as Partial<Source>;
}

/** Keeps the error, the build and the kind of phone. An event with no error is dropped. */
function scrubEvent(event: ErrorEvent): ErrorEvent | null {
  if (!event.exception) {
    return null;
  }
  return {
    ...pick(event, EVENT_FIELDS),
    type: undefined,
    tags: pick(event.tags, ['area']),
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, ['manufacturer', 'model', 'free_storage']),
    },
  };
}

/** Sentry's options, or null when there is no DSN and it should not start at all. */
export function crashReportOptions(dsn: string | undefined): ReactNativeOptions | null {
  if (!dsn?.trim()) {
    return null;
  }
  return {
    dsn: dsn.trim(),
    beforeSend: scrubEvent,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    // By default every request, those to the bank server too, gets headers with a trace id.
    tracePropagationTargets: [],
  };
}
