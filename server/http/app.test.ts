import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { headerSchema } from '../../src/domain/bank/schema';
import { validateBankText } from '../../src/domain/bank/validate';
import { createTestDatabase, publishBank, startBankServer } from '../../test/support/postgres';
import { sampleBank } from '../../test/support/sampleBank';

// Untidy on purpose: any re-encoding of the file, its id or its date would show.
const untidyFields = { id: ' sample ', version: 2, publishedAt: '2027-02-01T09:30:00+03:00' };
const FILE = Buffer.from(
  `\ufeff${JSON.stringify({ ...sampleBank(), ...untidyFields }, null, 3)}\r\n`,
);
const CHECKSUM = createHash('sha256').update(FILE).digest('hex');
const FILE_PATH = `/bank/files/${CHECKSUM}.json`;

let database, server, firstManifest;

/** Unlike fetch, it adds no headers and leaves the body as it was sent. */
async function send(path, headers = {}, method = 'GET') {
  const sent = request(new URL(path, server.url).href, { method, headers, agent: false }).end();
  const [response] = await once(sent, 'response');
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

const getJson = async (path, headers) => JSON.parse((await send(path, headers)).body);

beforeAll(async () => {
  database = await createTestDatabase();
  [server] = await Promise.all([
    startBankServer(database.url),
    publishBank(database.url, sampleBank()),
  ]);
  firstManifest = await getJson('/bank/latest');
  await publishBank(database.url, FILE);
});
afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

describe('the manifest', () => {
  test("states what the app's validator reads from the latest file", async () => {
    expect(await getJson('/bank/latest')).toEqual({
      ...headerSchema.parse(validateBankText(String(FILE)).bank),
      checksum: CHECKSUM,
      downloadUrl: server.url + FILE_PATH,
      size: FILE.length,
    });
  });

  test('points to the host that was asked, and refuses a malformed one', async () => {
    const { downloadUrl } = await getJson('/bank/latest', { host: 'bank.example:8080' });
    expect(downloadUrl).toBe(`http://bank.example:8080${FILE_PATH}`);
    expect((await send('/bank/latest', { host: 'two words' })).status).toBe(400);
  });

  test.each([
    ['https://bank.example', { host: 'bank.example' }],
    ['https://bank.example:5001', { host: 'bank.example:5001' }],
    ['https://203.0.113.7', { host: '203.0.113.7' }],
    ['https://localhost:8443', { host: 'localhost:8443' }],
    ['https://localhost:9000', { host: 'localhost:9000', 'x-forwarded-proto': 'HTTPS' }],
    ['https://bank.example', { 'x-forwarded-host': 'bank.example' }],
    [
      'https://bank.lan',
      { 'x-forwarded-host': 'bank.lan , inner', 'x-forwarded-proto': 'https,http' },
    ],
    [
      'https://bank.lan',
      { forwarded: 'for=192.0.2.1;proto=https;host=bank.lan, proto=http;host=inner' },
    ],
    [
      'https://[fd00::1]:9000',
      { forwarded: 'For="[2001:db8::1]"; Host="[fd00::1]:9000"; Proto="https"' },
    ],
    ['https://bank.example:9443', { host: 'bank.example', 'x-forwarded-port': '9443' }],
    [
      'https://bank.example',
      { host: 'bank.example', 'x-forwarded-proto': 'https', 'x-forwarded-port': '80' },
    ],
    ['https://bank.example/api/v1', { host: 'bank.example', 'x-forwarded-prefix': '/api/v1/' }],
    [
      'https://bank.example',
      {
        host: 'bank.example',
        'x-forwarded-for': '192.0.2.1, 10.0.0.1',
        'x-forwarded-proto': 'http',
        'x-forwarded-port': '8080',
      },
    ],
    [
      'https://bank.example',
      {
        host: 'bank.example',
        'x-forwarded-proto': 'ftp',
        'x-forwarded-port': '@x',
        'x-forwarded-prefix': '.other.example',
      },
    ],
    ['http://bank.example', { host: 'bank.example', 'x-forwarded-proto': 'http' }],
  ])('points to %s behind a proxy that sends %j', async (baseUrl, headers) => {
    expect((await getJson('/bank/latest', headers)).downloadUrl).toBe(baseUrl + FILE_PATH);
  });

  test.each([
    'localhost',
    '[::1]:3000',
    '10.0.2.2:3000',
    '192.168.1.5',
    'laptop:3000',
    'mac.local:3000',
    'dev.example:PORT',
  ])('keeps to plain http for a developer at %s', async address => {
    const host = address.replace('PORT', new URL(server.url).port);
    const { downloadUrl } = await getJson('/bank/latest', { host });
    expect(downloadUrl).toBe(`http://${host}${FILE_PATH}`);
  });

  test('lets no cache hand a forged link to another client', async () => {
    const forged = { forwarded: 'proto=http', 'x-forwarded-host': 'forged.example' };
    const { headers } = await send('/bank/latest', forged);
    expect(headers['cache-control']).toBe('no-store');
    expect(headers.vary.split(', ')).toEqual(expect.arrayContaining(Object.keys(forged)));
    expect((await getJson('/bank/latest')).downloadUrl).toBe(server.url + FILE_PATH);
    expect((await send('/bank/latest', { 'x-forwarded-host': 'forged.example/?' })).status).toBe(
      400,
    );
  });

  test('points to PUBLIC_URL when that is set, whatever a proxy says', async () => {
    const proxied = await startBankServer(database.url, { PUBLIC_URL: 'https://cdn.example/v1/' });
    const headers = { 'x-forwarded-host': 'other.example' };
    const manifest = await getJson(`${proxied.url}/bank/latest`, headers).finally(proxied.stop);
    expect(manifest.downloadUrl).toBe(`https://cdn.example/v1${FILE_PATH}`);
  });
});

describe('the file', () => {
  test.each(['gzip', 'br, gzip;q=0.5', '*'])('is compressed for "%s"', async accepted => {
    const { headers, body } = await send(FILE_PATH, { 'accept-encoding': accepted });
    expect(headers).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-encoding': 'gzip',
      'content-length': String(body.length),
      'content-type': 'application/json; charset=utf-8',
      vary: 'accept-encoding',
    });
    expect(gunzipSync(body)).toEqual(FILE);
  });

  test.each([{}, { 'accept-encoding': 'br' }, { 'accept-encoding': 'gzip;q=0' }])(
    'is exactly the published bytes for the headers %j',
    async sent => {
      const { headers, body } = await send(FILE_PATH, sent);
      expect(headers['content-encoding']).toBeUndefined();
      expect(body).toEqual(FILE);
    },
  );

  test('is not sent again to a client that holds its ETag', async () => {
    const { etag, 'cache-control': caching } = (await send(FILE_PATH, {}, 'HEAD')).headers;
    expect(await send(FILE_PATH, { 'if-none-match': `"other", ${etag}` })).toMatchObject({
      status: 304,
      headers: { etag, 'cache-control': caching },
    });
    expect((await send(FILE_PATH, { 'if-none-match': '"other"' })).status).toBe(200);
  });

  test('of an earlier version stays at its address', async () => {
    expect(await getJson(firstManifest.downloadUrl)).toEqual(sampleBank());
  });
});

test.each([
  ['GET', '/bank/latest', 200],
  ['GET', '/health', 200],
  ['GET', `/bank/files/${'0'.repeat(64)}.json`, 404],
  ['GET', '/bank/files/%00.json', 404],
  ['POST', '/bank/latest', 404],
  ['DELETE', FILE_PATH, 404],
])('%s %s answers %i to any origin, and is not cached', async (method, path, status) => {
  expect(await send(path, { origin: 'https://app.example' }, method)).toMatchObject({
    status,
    headers: { 'access-control-allow-origin': '*', 'cache-control': 'no-store' },
  });
});

test("a browser's preflight for the file is allowed", async () => {
  const headers = { origin: 'https://app.example', 'access-control-request-method': 'GET' };
  expect(await send(FILE_PATH, headers, 'OPTIONS')).toMatchObject({
    status: 204,
    headers: { 'access-control-allow-origin': '*' },
  });
});
