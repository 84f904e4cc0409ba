import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fetchDownload } from '../../dev/standIns/fetchDownload';
import { edited, smallBank } from '../../test/support/banks';
import { Phone } from '../../test/support/phone';
import { dumpTables } from '../../test/support/tables';
import { createHttpBankApi } from '../platform/httpBankApi';

const next = edited(smallBank(), { s1: null });
const PORTAL = '<html>Sign in to our Wi-Fi</html>';

let server, phone, routes, before;

function publish({ file = JSON.stringify(next), manifest = {}, ...handlers } = {}) {
  const latest = {
    ...next,
    checksum: createHash('sha256').update(file).digest('hex'),
    downloadUrl: `http://127.0.0.1:${server.address().port}/file`,
    size: Buffer.byteLength(file) || null,
    ...manifest,
  };
  routes = {
    onLatest: response => response.end(JSON.stringify(latest)),
    onFile: response => response.end(file),
    ...handlers,
  };
}

const fail = response => response.writeHead(500).end();
const stall = response =>
  response.write('{', () => setImmediate(() => jest.advanceTimersByTime(15_000)));

function pourForever(response) {
  const chunk = Buffer.alloc(2 ** 20, ' ');
  response.on('drain', () => response.write(chunk)).write(chunk);
}

beforeEach(async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });
  server = createServer(({ url }, response) =>
    routes[url === '/bank/latest' ? 'onLatest' : 'onFile'](response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  phone = await Phone.start({
    bankApi: createHttpBankApi(`http://127.0.0.1:${server.address().port}/`, fetchDownload),
  });
  await phone.sit(['a1', 's1'], '+-');
  before = await dumpTables(phone.db);
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

test.each([
  ['a time-out', 'unreachable', { onLatest: () => jest.advanceTimersByTime(15_000) }],
  ['a stall', 'unreachable', { onFile: stall }],
  [
    'a cut connection',
    'unreachable',
    { onFile: response => response.write('{', () => response.destroy()) },
  ],
  ['a 500 for the manifest', 'unreachable', { onLatest: fail }],
  ['a 500 for the file', 'unreachable', { onFile: fail }],
  [
    "a portal's page for the manifest",
    'unreachable',
    { onLatest: response => response.end(PORTAL) },
  ],
  [
    "a portal's long page",
    'unreachable',
    { onLatest: response => response.end(PORTAL.repeat(10_000)) },
  ],
  ["a portal's page for the file", 'damaged', { onFile: response => response.end(PORTAL) }],
  ['a wrong checksum', 'damaged', { manifest: { checksum: '0'.repeat(64) } }],
  ['an empty file', 'damaged', { file: '' }],
  ['a bank with no questions', 'damaged', { file: JSON.stringify({ ...next, questions: [] }) }],
  ['a manifest with another version', 'damaged', { manifest: { version: 3 } }],
  ['a manifest with other exam rules', 'damaged', { manifest: { examMaxErrors: 2 } }],
  ['an endless body', 'damaged', { onFile: pourForever }],
])('%s is %s, is reported, and changes nothing', async (_, kind, fault) => {
  publish(fault);
  expect(await phone.update.check()).toEqual({ kind });
  expect(await dumpTables(phone.db)).toEqual(before);
  expect(phone.settings.getState().lastUpdateCheck).toBeNull();
  expect(phone.reports).toMatchObject([{ area: 'update' }]);
});

test('a version that is not higher is never downloaded', async () => {
  await phone.relaunch(smallBank({ version: 5 }));
  before = await dumpTables(phone.db);
  for (const version of [4, 5]) {
    publish({ manifest: { version }, onFile: fail });
    expect(await phone.update.check()).toEqual({ kind: 'upToDate' });
  }
  expect(await dumpTables(phone.db)).toEqual(before);
  expect(phone.stored.get('lastUpdateCheck')).toBe(phone.now);
});

test('the version that an older app installed is downloaded once more', async () => {
  await phone.db.batch([{ sql: 'UPDATE bankVersions SET version = 2, reader = 1' }]);
  await phone.relaunch();
  publish();
  expect(await phone.update.check()).toMatchObject({ kind: 'updated' });
  expect(await phone.update.check()).toEqual({ kind: 'upToDate' });
});

test('a newer format asks for a newer app', async () => {
  publish({ file: JSON.stringify({ format: 2 }) });
  expect(await phone.update.check()).toEqual({ kind: 'needsNewerApp' });
  expect(await dumpTables(phone.db)).toEqual(before);
});

test('a slow download that keeps moving installs, and shows its progress', async () => {
  const parts = JSON.stringify(next).match(/.{1,1000}/g);
  const shares = [];
  function drip(response) {
    response.write(parts.shift());
    phone.update.subscribe(({ step }) => {
      if (step?.kind === 'downloading') {
        shares.push(step.share);
        setImmediate(() => {
          jest.advanceTimersByTime(10_000);
          return parts.length > 0 ? response.write(parts.shift()) : response.end();
        });
      }
    });
  }
  publish({ onFile: drip });
  expect(await phone.update.check()).toMatchObject({ kind: 'updated', report: { retired: 1 } });
  expect(phone.bank.getState().version).toBe(2);
  expect([shares.length > 2, shares.at(-1)]).toEqual([true, 1]);
});

test('Cancel closes the connection, and is no failure', async () => {
  let closed;
  publish({
    onFile(response) {
      closed = once(response, 'close');
      phone.update.cancel();
    },
  });
  expect(await phone.update.check()).toBeNull();
  await closed;
  expect([await dumpTables(phone.db), phone.reports]).toEqual([before, []]);
});

test('an https server cannot send the app to a plain http file', async () => {
  const download = jest.fn();
  const api = createHttpBankApi('https://bank.test', download);
  await expect(api.download('http://bank.test/file', {})).rejects.toThrow('plain http');
  expect(download).not.toHaveBeenCalled();
});
