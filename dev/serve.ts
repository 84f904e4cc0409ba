// npm run dev -- [--api] [--production]
import { once } from 'node:events';
import { createReadStream, readdirSync } from 'node:fs';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig, runMetro } from 'metro';
import { runCommand } from '../server/command';
import { Database } from '../server/db/database';
import { createApp } from '../server/http/app';
import { databaseSettings, readSettings } from '../server/settings';

const HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;
const ASSETS = path.join(__dirname, '../src/assets');

const FILES = new Map([
  ['/', { type: 'text/html', file: path.join(__dirname, 'index.html') }],
  ['/icon.svg', { type: 'image/svg+xml', file: path.join(ASSETS, 'icon-round.svg') }],
  [
    '/sqlite.wasm',
    { type: 'application/wasm', file: require.resolve('sql.js/dist/sql-wasm-browser.wasm') },
  ],
  ...readdirSync(path.join(ASSETS, 'fonts')).map(
    name => [`/${name}`, { type: 'font/ttf', file: path.join(ASSETS, 'fonts', name) }] as const,
  ),
]);

async function listen(server: Server, port: number): Promise<string> {
  await once(server.listen(port, HOST), 'listening');
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

function startApi(): Promise<string> {
  const { DATABASE_URL } = readSettings(databaseSettings);
  return createApp(new Database(DATABASE_URL), undefined).listen({ host: HOST, port: 0 });
}

async function createHandler(isProduction: boolean, apiUrl?: string): Promise<RequestListener> {
  const config = await loadConfig({ config: path.join(__dirname, 'metro.config.js') });
  const metro = await runMetro(config, { watch: !isProduction });

  return (request, response) => {
    const { pathname, searchParams } = new URL(`http://${HOST}${request.url}`);
    const served = FILES.get(pathname);
    if (pathname === '/' && apiUrl && !searchParams.has('api')) {
      searchParams.set('api', apiUrl);
      response.writeHead(302, { location: `/?${searchParams}` }).end();
    } else if (served) {
      createReadStream(served.file).pipe(response.setHeader('content-type', served.type));
    } else {
      if (pathname === '/app.js') {
        request.url = `/dev/main.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
      }
      metro.processRequest(request, response, () => response.writeHead(404).end());
    }
  };
}

void runCommand(async () => {
  const { values } = parseArgs({
    options: { api: { type: 'boolean' }, production: { type: 'boolean', default: false } },
  });
  const handler = await createHandler(values.production, values.api ? await startApi() : undefined);

  // Bundled first on a spare port, so that the app is ready as soon as its address answers.
  console.log('Bundling the app…');
  const spare = createServer(handler);
  const bundle = await fetch(`${await listen(spare, 0)}/app.js`);
  const code = await bundle.text();
  spare.close();
  if (!bundle.ok) {
    throw new Error(JSON.parse(code).message);
  }

  const port = Number(process.env.PORT || DEFAULT_PORT);
  console.log(`Desyatka is at ${await listen(createServer(handler), port)}`);
}).then(() => process.exitCode && process.exit());
