import { crashReportOptions } from './crashReportOptions';

const DSN = 'https://key@sentry.example.org/1';

const report = {
  event_id: '5f1c',
  timestamp: 1_800_000_000,
  level: 'error',
  platform: 'javascript',
  sdk: { name: 'sentry.javascript.react-native', settings: { infer_ip: 'never' } },
  release: 'app.desyatka.trainer@1.0.0+1000000',
  dist: '1000000',
  environment: 'production',
  exception: { values: [{ type: 'Error', value: 'database or disk is full' }] },
  debug_meta: { images: [{ type: 'sourcemap', debug_id: 'd3b0' }] },
};

const send = event => crashReportOptions(DSN).beforeSend(event, {});

test.each([undefined, '', '  '])('Sentry does not start when the DSN is %p', dsn => {
  expect(crashReportOptions(dsn)).toBeNull();
});

test('nothing tracks usage', () => {
  const options = crashReportOptions(` ${DSN} `);
  expect(options).toMatchObject({
    dsn: DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    tracePropagationTargets: [],
  });
  // Any sample rate, even 0, switches on the code for tracing, profiling or replay.
  expect(Object.keys(options).filter(name => /sample/i.test(name))).toEqual([]);
});

test('a report holds the error, the build and the kind of phone, and nothing of the user', () => {
  const sent = send({
    ...report,
    user: { id: 'installation-id', ip_address: '{{auto}}' },
    breadcrumbs: [{ category: 'console', message: 'поиск: сейф' }],
    extra: { __serialized__: { note: 'моя заметка' } },
    request: { headers: { 'User-Agent': 'okhttp' } },
    fieldOfAFutureSentry: 'anything',
    tags: { area: 'storage', installerStore: 'com.android.vending' },
    contexts: {
      app: { device_app_hash: 'a1b2', app_start_time: '2027-01-07T18:00:00Z' },
      culture: { locale: 'ru_RU', timezone: 'Asia/Omsk' },
      os: { name: 'Android', version: '15', rooted: false },
      device: {
        id: 'installation-id',
        name: 'Телефон Ивана',
        manufacturer: 'Google',
        model: 'Pixel 8',
        free_storage: 0,
      },
    },
  });

  expect(sent).toEqual({
    ...report,
    tags: { area: 'storage' },
    contexts: {
      os: { name: 'Android', version: '15' },
      device: { manufacturer: 'Google', model: 'Pixel 8', free_storage: 0 },
    },
  });
});

test('an unhandled error is sent though it has no area and no context', () => {
  expect(send(report)).toMatchObject(report);
});

test('an event that is not an error is dropped', () => {
  expect(send({ level: 'info', message: 'TurboModule aggregate' })).toBeNull();
});
