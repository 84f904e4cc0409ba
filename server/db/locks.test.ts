import { afterBytes, startDatabaseProxy } from '../../test/support/databaseProxy';
import { createTestDatabase, query } from '../../test/support/postgres';
import { bulkyBankFile } from '../../test/support/sampleBank';
import { findLatest, insertBank, loadFile, lockForPublishing } from './banks';
import { migrate } from './migrations';
import { createPool, inTransaction } from './pool';

const IMPATIENT = { stallMs: 100, totalMs: 30_000 };

let database, direct, proxy, proxied;

beforeAll(async () => {
  database = await createTestDatabase();
  direct = createPool(database.url);
  await publish(direct, bulkyBankFile(1, 1_000_000));
});
beforeEach(async () => {
  await direct.query('DELETE FROM bank_versions WHERE version > 1');
  proxy = await startDatabaseProxy(database.url, 8_000_000);
  proxied = createPool(proxy.url);
});
afterEach(async () => {
  proxy.close();
  await proxied.end();
});
afterAll(async () => {
  await direct?.end();
  await database?.drop();
});

/** The database's side of the publish command. */
async function publish(pool, file, patience, onLocked = () => {}) {
  await migrate(pool);
  await inTransaction(pool, async client => {
    await lockForPublishing(client, patience);
    onLocked();
    const latest = await findLatest(client);
    await (latest && loadFile(client, latest.checksum, 'identity'));
    await insertBank(client, file);
  });
}

const column = async sql => (await query(database.url, sql)).flatMap(Object.values);
const versions = () => column('SELECT version FROM bank_versions ORDER BY version');
const atStatement = words => chunk => chunk.includes(words);

test.each([
  ['before it has the lock', atStatement('LOCK TABLE')],
  ['just after it took the lock', atStatement('SELECT header')],
  ['while it reads the previous bank', afterBytes(100_000, 'fromDatabase')],
  ['while it sends its bank', afterBytes(700_000, 'toDatabase')],
  ['before it commits', chunk => chunk.includes('COMMIT') && !chunk.includes('BEGIN')],
])('a publisher that freezes %s gives way and leaves nothing', async (_when, trigger) => {
  const frozen = proxy.freezeAt(trigger);
  const outcome = publish(proxied, bulkyBankFile(3, 1_000_000)).catch(String);
  await frozen;

  await publish(direct, bulkyBankFile(2, 0), IMPATIENT);
  proxy.close();
  expect(await outcome).toContain('The connection to PostgreSQL was lost');
  expect(await versions()).toEqual([1, 2]);
  expect(await column('SELECT oid FROM pg_largeobject_metadata')).toEqual([]);
});

test('a publisher that is only slow keeps its turn', async () => {
  let next;
  await publish(proxied, bulkyBankFile(2, 12_000_000), undefined, () => {
    next = publish(direct, bulkyBankFile(3, 0), { ...IMPATIENT, stallMs: 2_000 });
  });
  await next;
  expect(await versions()).toEqual([1, 2, 3]);
});

test("someone else's open transaction is left alone, and the publisher says why it gave up", async () => {
  await inTransaction(proxied, async administrator => {
    await administrator.query('UPDATE bank_versions SET stored_at = now()');
    await expect(
      publish(direct, bulkyBankFile(2, 0), { ...IMPATIENT, totalMs: 500 }),
    ).rejects.toThrow("kept the bank's tables locked");
  });
  expect(await versions()).toEqual([1]);
});
