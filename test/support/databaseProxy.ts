import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { Client } from 'pg';

/** `silent` takes connections and never answers, like a host behind a broken network. */
type ProxyState = 'up' | 'down' | 'silent';

type Direction = 'toDatabase' | 'fromDatabase';
type Trigger = (chunk: Buffer, direction: Direction) => boolean;

interface DatabaseProxy {
  url: string;
  /** Also cuts every open connection. */
  become(state: ProxyState): void;
  /** From the chunk that the trigger picks, falls silent with every connection left open. */
  freezeAt(trigger: Trigger): Promise<void>;
  close(): void;
}

/** A loopback road to a database that a test can break without touching PostgreSQL itself. */
export async function startDatabaseProxy(
  databaseUrl: string,
  bytesPerSecond = Infinity,
): Promise<DatabaseProxy> {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets: Socket[] = [];
  let state: ProxyState = 'up';
  let freeze: { trigger: Trigger; resolve(): void } | undefined;
  let busyUntil = 0;

  /** All connections share the one link's speed. */
  function carry(direction: Direction): Transform {
    return new Transform({
      transform(chunk: Buffer, _encoding, pass) {
        if (freeze?.trigger(chunk, direction)) {
          state = 'silent';
          freeze.resolve();
          freeze = undefined;
        }
        if (state === 'up') {
          const now = performance.now();
          busyUntil = Math.max(busyUntil, now) + (chunk.length / bytesPerSecond) * 1000;
          setTimeout(() => pass(null, chunk), busyUntil - now);
        }
      },
    });
  }

  const server = createServer({ noDelay: true }, socket => {
    sockets.push(socket.on('error', () => {}));
    if (state === 'up') {
      const database = connect({ ...target, noDelay: true });
      sockets.push(database);
      pipeline(socket, carry('toDatabase'), database, carry('fromDatabase'), socket, () => {});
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
    freezeAt: trigger => new Promise(resolve => (freeze = { trigger, resolve })),
    close() {
      become('down');
      server.close();
    },
  };
}

/** Picks the chunk that takes the traffic in one direction past this many bytes. */
export function afterBytes(limit: number, watched: Direction): Trigger {
  let carried = 0;
  return (chunk, direction) => direction === watched && (carried += chunk.length) > limit;
}
