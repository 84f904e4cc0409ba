import { Pool, type PoolClient, type PoolConfig } from 'pg';

const CONNECT_TIMEOUT_MS = 4_000;
/** After a silence this long, either end of a connection gives the other up. */
const SILENCE_LIMIT_MS = 60_000;

export type Queryable = Pool | PoolClient;

/**
 * A lost connection also emits an error event, which would end the process if nobody listened.
 * The pool drops that connection, and whoever needs the database hears of it from their query.
 */
function outliveLostConnection(): void {}

export function createPool(databaseUrl: string, config: PoolConfig = {}): Pool {
  return new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: SILENCE_LIMIT_MS,
    // A frozen connection never confirms that it has closed, and would keep the process alive.
    allowExitOnIdle: true,
    ...config,
  })
    .on('error', outliveLostConnection)
    .on('connect', client => client.on('error', outliveLostConnection));
}

export async function inTransaction(
  pool: Pool,
  work: (client: PoolClient) => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  let loss: Error | undefined;
  const noteLoss = (cause: Error): void => {
    loss = new Error('The connection to PostgreSQL was lost. Try again.', { cause });
  };
  client.once('error', noteLoss);
  try {
    // Whatever the server's default: a read that waited for a lock must see what its holder wrote.
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    await client.query(`SET LOCAL idle_in_transaction_session_timeout = ${SILENCE_LIMIT_MS}`);
    await work(client);
    await client.query('COMMIT');
    client.off('error', noteLoss).release();
  } catch (error) {
    // Closing the connection rolls back, even when it is too broken to carry a ROLLBACK.
    client.release(true);
    throw loss ?? error;
  }
}
