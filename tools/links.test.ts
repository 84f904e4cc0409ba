import { once } from 'node:events';
import { createServer } from 'node:http';
import { sampleBank } from '../test/support/sampleBank';
import { runOnBank } from '../test/support/script';

const REDIRECTS = { '/old': '/page', '/to-nowhere': '/gone', '/loop': '/loop' };

let server, site, requested, mostAtOnce;

beforeEach(async () => {
  let open = 0;
  requested = [];
  mostAtOnce = 0;
  server = createServer(({ url, socket }, response) => {
    requested.push(url);
    mostAtOnce = Math.max(mostAtOnce, ++open);
    setTimeout(() => {
      open--;
      if (url in REDIRECTS) {
        response.writeHead(301, { location: REDIRECTS[url] }).end();
      } else if (url === '/cut') {
        socket.destroy();
      } else if (url !== '/silent') {
        response.writeHead(url === '/gone' ? 404 : 200).end();
      }
    }, 20);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  site = `http://127.0.0.1:${server.address().port}`;
});
afterEach(() => server.close().closeAllConnections());

async function check([main, official, ...articles], args = []) {
  const texts = { title: 'Закон', description: 'О законе', citation: 'ст. 1', summary: 'Норма' };
  const bank = sampleBank({
    lawDocs: [{ ...texts, id: 'act', url: site + main, officialUrl: site + official }],
    provisions: articles.map((page, index) => ({
      ...texts,
      id: `act-${index + 1}`,
      lawDocId: 'act',
      url: site + page,
    })),
  });
  const result = await runOnBank('tools/links.ts', bank, args);
  return { ...result, lines: result.stdout.replaceAll(site, '').trim().split('\n') };
}

test('lists the dead and the moved links with where they are used', async () => {
  const { code, lines } = await check(
    ['/page', '/gone', '/gone', '/old', '/to-nowhere', '/silent', '/cut', '/loop'],
    ['--timeout', '2'],
  );
  expect(lines).toEqual([
    'Checking 7 links…',
    'Dead (5):',
    '  /gone (status 404)',
    '    document "act", officialUrl',
    '    provision "act-1"',
    '  /to-nowhere (status 404 at /gone)',
    '    provision "act-3"',
    '  /silent (no answer in 2 s)',
    '    provision "act-4"',
    expect.stringMatching(/^ {2}\/cut \(.+\)$/),
    '    provision "act-5"',
    expect.stringMatching(/^ {2}\/loop \(.+\)$/),
    '    provision "act-6"',
    'Moved (1):',
    '  /old (now at /page)',
    '    provision "act-2"',
    '5 dead, 1 moved.',
  ]);
  expect(code).toBe(1);
});

test('requests each address once, a few at a time', async () => {
  const pages = Array.from({ length: 20 }, (_, index) => `/page-${index}`);
  const { code, lines } = await check([...pages, ...pages]);
  expect([code, lines.at(-1)]).toEqual([0, '0 dead, 0 moved.']);
  expect(requested.sort()).toEqual(pages.sort());
  expect(mostAtOnce).toBeGreaterThan(1);
  expect(mostAtOnce).toBeLessThanOrEqual(4);
});

test('refuses a time-out that is not a number, before any request', async () => {
  const { code, stderr } = await check(['/page', '/page'], ['--timeout', 'soon']);
  expect([code, requested]).toEqual([1, []]);
  expect(stderr).toContain('--timeout must be');
});
