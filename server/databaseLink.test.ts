// These wait out the real time-outs, so they run side by side, each on a database of its own.
import { afterBytes, startDatabaseProxy } from '../test/support/databaseProxy';
import { createTestDatabase, publishBank, startBankServer } from '../test/support/postgres';
import { bulkyBankFile, sampleBank } from '../test/support/sampleBank';

/** The app gives up after this long without progress. */
const APP_PATIENCE_MS = 15_000;
const SLOW_LINK = 4_000_000;
const LARGE_FILE = bulkyBankFile(1, 28_000_000).bytes;

const cleanUps = [];
afterAll(() => Promise.all(cleanUps.map(cleanUp => cleanUp())));

async function createLink(bytesPerSecond) {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url, bytesPerSecond);
  cleanUps.push(proxy.close, database.drop);
  return { database, proxy };
}

async function serve(databaseUrl) {
  const server = await startBankServer(databaseUrl);
  cleanUps.push(server.stop);
  return server;
}

const manifestOf = async server => (await fetch(`${server.url}/bank/latest`)).json();
const bodyOf = async response => Buffer.from(await response.arrayBuffer());

test.concurrent('a 28 MB bank is published over a 4 MB/s link', async () => {
  const { database, proxy } = await createLink(SLOW_LINK);
  const [server] = await Promise.all([serve(database.url), publishBank(proxy.url, LARGE_FILE)]);
  const { downloadUrl } = await manifestOf(server);
  expect((await bodyOf(await fetch(downloadUrl))).equals(LARGE_FILE)).toBe(true);
});

test.concurrent('a 28 MB bank is served over a 4 MB/s link as it arrives', async () => {
  const { database, proxy } = await createLink(SLOW_LINK);
  const [server] = await Promise.all([serve(proxy.url), publishBank(database.url, LARGE_FILE)]);
  const { downloadUrl } = await manifestOf(server);

  const start = performance.now();
  const response = await fetch(downloadUrl, { headers: { 'accept-encoding': 'identity' } });
  const firstByteMs = performance.now() - start;
  expect(await manifestOf(server)).toMatchObject({ version: 1 });
  expect((await bodyOf(response)).equals(LARGE_FILE)).toBe(true);
  expect(firstByteMs).toBeLessThan((performance.now() - start) / 2);
});

test.concurrent.each([
  ['before the first piece gives an uncached 503', 100_000, [503, 'no-store', 'whole']],
  ['in mid-file cuts the download', 1_000_000, [200, expect.any(String), 'cut']],
])('a link that freezes %s, and the next try works', async (_name, bytes, expected) => {
  const { database, proxy } = await createLink();
  const file = bulkyBankFile(1, 2_000_000).bytes;
  const [server] = await Promise.all([serve(proxy.url), publishBank(database.url, file)]);
  const { downloadUrl } = await manifestOf(server);

  proxy.freezeAt(afterBytes(bytes, 'fromDatabase'));
  const start = performance.now();
  const response = await fetch(downloadUrl);
  const ending = await bodyOf(response).then(
    () => 'whole',
    () => 'cut',
  );
  expect([response.status, response.headers.get('cache-control'), ending]).toEqual(expected);
  expect(performance.now() - start).toBeLessThan(APP_PATIENCE_MS);

  proxy.become('up');
  expect((await bodyOf(await fetch(downloadUrl))).equals(file)).toBe(true);
});

test.concurrent('a publisher that freezes while making the tables stops no server', async () => {
  const { database, proxy } = await createLink();
  const frozen = proxy.freezeAt(chunk => chunk.includes('INSERT INTO bank_migrations'));
  const outcome = publishBank(proxy.url, sampleBank()).catch(() => 'failed');
  await frozen;

  const server = await serve(database.url);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  proxy.close();
  expect(await outcome).toBe('failed');
});
