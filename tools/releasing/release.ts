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
import type { Bank } from '../../src/domain/bank/schema';
import { validateBankText } from '../../src/domain/bank/validate';
import type { ValidBankFile } from '../bankFile';
import { describeChanges } from './changes';

/** Prints how the bank differs from the latest published one, and throws if it cannot follow it. */
export async function review(db: Queryable, bank: Bank): Promise<void> {
  // A dry run creates no tables, so there may be none.
  const latest = (await hasBankTable(db)) && (await findLatest(db));
  if (!latest) {
    console.log('Nothing has been published before.');
    return;
  }
  const { version } = latest.header;
  const previous = validateBankText(String(await loadFile(db, latest.checksum, 'identity')));
  console.log(
    previous.kind === 'valid'
      ? describeChanges(previous.bank, bank)
      : `This code cannot read version ${version}, so the changes cannot be shown.`,
  );
  if (bank.version <= version) {
    throw new Error(
      `Refused: version ${bank.version} is not higher than the published version ${version}. ` +
        'Raise it in content/bank.yaml and run npm run bank:build.',
    );
  }
}

export async function release(pool: Pool, file: ValidBankFile): Promise<void> {
  await migrate(pool);
  await inTransaction(pool, async client => {
    await lockForPublishing(client);
    await review(client, file.bank);
    await insertBank(client, file);
  });
}
