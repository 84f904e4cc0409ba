import type { Pool } from 'pg';
import {
  findLatest,
  hasBankTable,
  insertBank,
  loadFile,
  lockForPublishing,
} from '../../server/db/banks';
import { migrate } from '../../server/db/migrations';
import { inTransaction, type Queryable } from '../../server/db/pool';
import type { ValidBankFile } from '../bankFile';
import { describeChanges } from './changes';
import { asInstalled, readPastBank, type ReleaseBank } from './releaseRules';
import { requireSafeUpdate, type UpdateOptions } from './safeUpdate';

/** Those that this code can read, newest first. */
async function* publishedBanks(db: Queryable): AsyncGenerator<ReleaseBank, undefined> {
  const { rows } = await db.query<{ checksum: string }>(
    'SELECT checksum FROM bank_versions ORDER BY version DESC',
  );
  for (const { checksum } of rows) {
    const bank = readPastBank(String(await loadFile(db, checksum, 'identity')));
    if (bank) {
      yield bank;
    }
  }
}

/** Prints how the bank differs from the latest published one, and throws if it cannot follow it. */
export async function review(
  db: Queryable,
  bank: ReleaseBank,
  options: UpdateOptions,
): Promise<void> {
  // A dry run creates no tables, so there may be none.
  const latest = (await hasBankTable(db)) && (await findLatest(db));
  if (!latest) {
    console.log('Nothing has been published before.');
    return;
  }
  const { version } = latest.header;
  const earlier = publishedBanks(db);
  const { value: previous } = await earlier.next();
  console.log(
    previous?.version === version
      ? describeChanges(asInstalled(previous), asInstalled(bank))
      : `This code cannot read version ${version}, so the changes cannot be shown.`,
  );
  if (bank.version <= version) {
    throw new Error(
      `Refused: version ${bank.version} is not higher than the published version ${version}. ` +
        `Raise it in ${options.hasSources ? 'content/bank.yaml and run npm run bank:build' : 'the file'}.`,
    );
  }
  if (previous) {
    await requireSafeUpdate(bank, { latest: previous, earlier }, options);
  }
}

export async function release(
  pool: Pool,
  file: ValidBankFile,
  options: UpdateOptions,
): Promise<void> {
  await migrate(pool);
  await inTransaction(pool, async client => {
    await lockForPublishing(client);
    await review(client, file.bank, options);
    await insertBank(client, file);
  });
}
