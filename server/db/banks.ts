import { constants, gzipSync } from 'node:zlib';
import { headerSchema, type BankHeader } from '../../src/domain/bank/schema';
import type { ValidBankFile } from '../../tools/bankFile';
import type { Queryable } from './pool';

export interface PublishedBank {
  header: BankHeader;
  checksum: string;
  size: number;
}

export type Encoding = 'gzip' | 'identity';

const FILE_COLUMNS: Record<Encoding, string> = { gzip: 'file_gzip', identity: 'file' };

export async function hasBankTable(db: Queryable): Promise<boolean> {
  const { rowCount } = await db.query("SELECT 1 WHERE to_regclass('bank_versions') IS NOT NULL");
  return rowCount === 1;
}

export async function findLatest(db: Queryable): Promise<PublishedBank | undefined> {
  const { rows } = await db.query<PublishedBank>(`
    SELECT header, checksum, octet_length(file) AS size
    FROM bank_versions ORDER BY version DESC LIMIT 1`);
  return rows[0];
}

export async function isPublished(db: Queryable, checksum: string): Promise<boolean> {
  const found = await db.query('SELECT 1 FROM bank_versions WHERE checksum = $1', [checksum]);
  return found.rowCount === 1;
}

export async function loadFile(
  db: Queryable,
  checksum: string,
  encoding: Encoding,
): Promise<Buffer> {
  const { rows } = await db.query<{ bytes: Buffer }>(
    `SELECT ${FILE_COLUMNS[encoding]} AS bytes FROM bank_versions WHERE checksum = $1`,
    [checksum],
  );
  if (!rows[0]) {
    throw new Error(`No published bank has the checksum ${checksum}`);
  }
  return rows[0].bytes;
}

/** Makes other publishers wait until this transaction ends. Readers carry on. */
export async function lockForPublishing(db: Queryable): Promise<void> {
  await db.query('LOCK TABLE bank_versions IN EXCLUSIVE MODE');
}

export async function insertBank(db: Queryable, { bank, bytes }: ValidBankFile): Promise<void> {
  const gzipped = gzipSync(bytes, { level: constants.Z_BEST_COMPRESSION });
  await db.query(
    'INSERT INTO bank_versions (version, header, file, file_gzip) VALUES ($1, $2, $3, $4)',
    [bank.version, headerSchema.parse(bank), bytes, gzipped],
  );
}
