import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** `silent` takes connections and never answers, like a host behind a broken network. */
type ProxyState = 'up' | 'down' | 'silent';

interface DatabaseProxy {
  url: string;
  /** Also cuts every open connection. */
  become(state: ProxyState): void;
  close(): void;
}

/** A loopback road to a database that a test can break without touching PostgreSQL itself. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  let state: ProxyState = 'up';

  const server = createServer(socket => {
    sockets.push(socket.on('error', () => {}));
    if (state === 'up') {
      pipeline(socket, connect(target), socket, () => {});
    } else if (state === 'down') {
      socket.resetAndDestroy();
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function become(next: ProxyState): void {
    state = next;
    sockets.splice(0).forEach(socket => socket.destroy());
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return {
    url: url.href,
    become,
    close() {
      become('down');
      server.close();
    },
  };
}
