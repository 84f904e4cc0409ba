import { constants, gzipSync } from 'node:zlib';
import { headerSchema, type Bank, type BankHeader } from '../../src/domain/bank/schema';
import { takeLock, type Lock, type Patience } from './locks';
import { hasTable } from './migrations';
import { PIECE_BYTES, pieceStarts, uploadInPieces } from './pieces';
import type { Queryable } from './pool';

interface PublishedBank {
  header: BankHeader;
  checksum: string;
  size: number;
}

export type Encoding = 'gzip' | 'identity';

export interface StoredFile {
  checksum: string;
  encoding: Encoding;
  /** In that encoding. */
  size: number;
}

const FILE_COLUMNS: Record<Encoding, string> = { gzip: 'file_gzip', identity: 'file' };

const PUBLISHING: Lock = {
  statement: 'LOCK TABLE bank_versions IN EXCLUSIVE MODE',
  match: "relation = 'bank_versions'::regclass",
};

export function hasBankTable(db: Queryable): Promise<boolean> {
  return hasTable(db, 'bank_versions');
}

export async function findLatest(db: Queryable): Promise<PublishedBank | undefined> {
  const { rows } = await db.query<PublishedBank>(`
    SELECT header, checksum, octet_length(file) AS size
    FROM bank_versions ORDER BY version DESC LIMIT 1`);
  return rows[0];
}

export async function findFile(
  db: Queryable,
  checksum: string,
  encoding: Encoding,
): Promise<StoredFile | undefined> {
  const { rows } = await db.query<{ size: number }>(
    `SELECT octet_length(${FILE_COLUMNS[encoding]}) AS size FROM bank_versions WHERE checksum = $1`,
    [checksum],
  );
  return rows[0] && { checksum, encoding, size: rows[0].size };
}

function notPublished(checksum: string): never {
  throw new Error(`No published bank has the checksum ${checksum}`);
}

export async function loadPiece(
  db: Queryable,
  { checksum, encoding }: StoredFile,
  start: number,
): Promise<Buffer> {
  // As base64, because bytea itself would travel as hex, at twice its size.
  const { rows } = await db.query<{ piece: string }>(
    `SELECT encode(substr(${FILE_COLUMNS[encoding]}, $2, $3), 'base64') AS piece
     FROM bank_versions WHERE checksum = $1`,
    [checksum, start + 1, PIECE_BYTES],
  );
  return Buffer.from(rows[0]?.piece ?? notPublished(checksum), 'base64');
}

export async function loadFile(
  db: Queryable,
  checksum: string,
  encoding: Encoding,
): Promise<Buffer> {
  const file = (await findFile(db, checksum, encoding)) ?? notPublished(checksum);
  const pieces: Buffer[] = [];
  for (const start of pieceStarts(file.size)) {
    pieces.push(await loadPiece(db, file, start));
  }
  return Buffer.concat(pieces);
}

/** Makes other publishers wait until this transaction ends. Readers carry on. */
export function lockForPublishing(db: Queryable, patience?: Patience): Promise<void> {
  return takeLock(db, PUBLISHING, patience);
}

/** Call it in a transaction, so that a failure leaves no uploaded piece behind. */
export async function insertBank(
  db: Queryable,
  { bank, bytes }: { bank: Bank; bytes: Buffer },
): Promise<void> {
  const uploads = [
    await uploadInPieces(db, bytes),
    await uploadInPieces(db, gzipSync(bytes, { level: constants.Z_BEST_COMPRESSION })),
  ];
  await db.query(
    `INSERT INTO bank_versions (version, header, file, file_gzip)
     VALUES ($1, $2, lo_get($3), lo_get($4))`,
    [bank.version, headerSchema.parse(bank), ...uploads],
  );
  await db.query('SELECT lo_unlink($1), lo_unlink($2)', uploads);
}
