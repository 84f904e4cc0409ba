import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { headerSchema } from '../../src/domain/bank/schema';
import { validateBankText } from '../../src/domain/bank/validate';
import { createTestDatabase, publishBank, startBankServer } from '../../test/support/postgres';
import { sampleBank } from '../testing/sampleBank';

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

  test('points to PUBLIC_URL when that is set', async () => {
    const proxied = await startBankServer(database.url, { PUBLIC_URL: 'https://cdn.example/v1/' });
    const manifest = await getJson(`${proxied.url}/bank/latest`).finally(proxied.stop);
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
