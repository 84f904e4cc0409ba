import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { createInterface } from 'node:readline';
import { messageOf } from '../../server/command';
import { createPool } from '../../server/db/pool';
import { runOnBank, startScript, type ScriptResult, type Variables } from './script';

const LINUX_SOCKETS = '/var/run/postgresql';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

interface BankServer {
  url: string;
  /** Sends SIGTERM and waits for the process to end. */
  stop(): Promise<ScriptResult>;
}

/** A user needs no password on the socket of Linux's packages, or on localhost on macOS. */
function localServerUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres`;
  return existsSync(`${LINUX_SOCKETS}/.s.PGSQL.5432`) ? `${url}?host=${LINUX_SOCKETS}` : url;
}

export async function query(databaseUrl: string, sql: string): Promise<Record<string, unknown>[]> {
  const pool = createPool(databaseUrl);
  try {
    return (await pool.query(sql)).rows;
  } finally {
    await pool.end();
  }
}

/** An empty database on the server at DATABASE_URL, by default the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.DATABASE_URL || localServerUrl();
  const name = `desyatka_test_${randomBytes(6).toString('hex')}`;
  try {
    const url = new URL(`/${name}${new URL(serverUrl).search}`, serverUrl).href;
    await query(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0`);
    return {
      url,
      async drop() {
        await query(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
      },
    };
  } catch (error) {
    throw new Error(
      `This test needs PostgreSQL, and could not create a database: ${messageOf(error)}\n` +
        'Start the local server, or set DATABASE_URL to one whose role may create databases.',
    );
  }
}

/** The real server, on a free loopback port. */
export async function startBankServer(
  databaseUrl: string,
  env: Variables = {},
): Promise<BankServer> {
  const { child, result } = startScript('server/main.ts', [], {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: '',
    ...env,
  });
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
    result.then(({ stderr }) => reject(new Error(`The bank server exited: ${stderr}`)), reject);
  });
  return {
    url,
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}

/** Runs the real publish command, and gives what it printed. Throws if it refuses the bank. */
export async function publishBank(databaseUrl: string, bank: object): Promise<string> {
  const env = { DATABASE_URL: databaseUrl };
  const { code, stdout, stderr } = await runOnBank('tools/publish.ts', bank, [], env);
  if (code !== 0) {
    throw new Error(`bank:publish failed: ${stderr}`);
  }
  return stdout;
}
