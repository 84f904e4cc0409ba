import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { startDatabaseProxy } from '../test/support/databaseProxy';
import { createTestDatabase, publishBank, query, startBankServer } from '../test/support/postgres';
import { sampleBank } from '../test/support/sampleBank';
import { startScript } from '../test/support/script';

let database, proxy, server;

beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
});
afterEach(async () => {
  await server?.stop();
  proxy?.close();
  await database?.drop();
});

const statusOf = async path => (await fetch(server.url + path)).status;

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL must be set'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must be set'],
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ PORT: '70000' }, 'PORT must be a number'],
  [{ PUBLIC_URL: 'bank.example' }, 'PUBLIC_URL must be an http or https address'],
])('with %p it says what is wrong in one line and exits', async (variables, cause) => {
  const env = { DATABASE_URL: database.url, ...variables };
  const { code, stderr } = await startScript('server/main.ts', [], env).result;
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  expect(code).toBe(1);
});

test('starts with PostgreSQL down, and makes its tables once that is up', async () => {
  proxy.become('down');
  server = await startBankServer(proxy.url);
  expect([await statusOf('/health'), await statusOf('/bank/latest')]).toEqual([503, 503]);

  proxy.become('up');
  expect([await statusOf('/health'), await statusOf('/bank/latest')]).toEqual([200, 404]);
});

test('answers an uncached 503 through an outage, and recovers by itself', async () => {
  await publishBank(database.url, sampleBank());
  server = await startBankServer(proxy.url);
  const { downloadUrl } = await (await fetch(`${server.url}/bank/latest`)).json();

  proxy.become('down');
  const refused = await fetch(downloadUrl);
  expect([refused.status, refused.headers.get('cache-control')]).toEqual([503, 'no-store']);
  expect(await refused.json()).toEqual({ error: 'The database is unavailable' });

  proxy.become('up');
  expect(await (await fetch(downloadUrl)).json()).toEqual(sampleBank());
});

test('answers 503 instead of hanging when PostgreSQL stays silent', async () => {
  proxy.become('silent');
  server = await startBankServer(proxy.url);
  expect(await statusOf('/bank/latest')).toBe(503);
});

test('makes its tables again in a database that comes back empty', async () => {
  server = await startBankServer(database.url);
  expect(await statusOf('/health')).toBe(200);
  await query(database.url, 'DROP TABLE bank_versions, bank_migrations');
  expect([await statusOf('/bank/latest'), await statusOf('/bank/latest')]).toEqual([503, 404]);
});

test("logs no client's address, direct or forwarded, whatever the answer", async () => {
  const client = '203.0.113.7';
  server = await startBankServer(database.url);
  const { host, hostname, port } = new URL(server.url);
  async function ask(request, ...lastLines) {
    const socket = connect(port, hostname);
    const lines = [
      `${request} HTTP/1.1`,
      `Host: ${host}`,
      'Connection: close',
      `Forwarded: for=${client}`,
      ...['X-Forwarded-For', 'X-Real-IP', 'Request-Id'].map(name => `${name}: ${client}`),
      ...lastLines,
    ];
    socket.write(`${lines.join('\r\n')}\r\n\r\n`);
    return Number((await text(socket)).split(' ')[1]);
  }

  expect(await ask(`GET /health?from=${client}`)).toBe(200);
  expect(await ask(`GET /${client}`)).toBe(404);
  expect(await ask(`GET /%zz/${client}`)).toBe(400);
  expect(await ask('GET /health', 'not a header')).toBe(400);
  expect(await ask('POST /health', 'Content-Type: application/json')).toBeGreaterThanOrEqual(400);
  await query(database.url, 'DROP TABLE bank_versions');
  expect(await ask('GET /bank/latest')).toBe(503);

  const { stdout, stderr } = await server.stop();
  const log = stdout.replace(`listening at ${server.url}`, '') + stderr;
  expect(log).toMatch(/"url":"\/health".*"statusCode":404.*"statusCode":503/s);
  expect(log).not.toContain(client);
  expect(log).not.toContain(hostname);
});

test('stops although its connection to PostgreSQL is frozen', async () => {
  server = await startBankServer(proxy.url);
  expect(await statusOf('/health')).toBe(200);
  proxy.freezeAt(() => true);
  expect((await server.stop()).code).toBe(0);
});

test('on SIGTERM it finishes the download under way and exits, having logged JSON', async () => {
  // More than the sockets' buffers hold, so that the download waits for its reader.
  await publishBank(database.url, { ...sampleBank(), padding: ' '.repeat(20_000_000) });
  server = await startBankServer(database.url);
  const { downloadUrl, size } = await (await fetch(`${server.url}/bank/latest`)).json();
  const download = await fetch(downloadUrl, { headers: { 'accept-encoding': 'identity' } });

  const stopped = server.stop();
  while ((await statusOf('/health').catch(() => 'refused')) === 200) {
    await delay(10);
  }
  expect((await download.arrayBuffer()).byteLength).toBe(size);

  const { code, stdout } = await stopped;
  const log = stdout.trim().split('\n').map(JSON.parse);
  expect(code).toBe(0);
  expect(log.map(entry => entry.req?.url)).toContain('/bank/latest');
  expect(log.map(entry => entry.signal)).toContain('SIGTERM');
});
