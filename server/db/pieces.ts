import type { Queryable } from './pool';

/**
 * A file crosses the database link in pieces of this size. No statement then takes long on a link
 * that is merely slow, so one that does take long has stalled.
 */
export const PIECE_BYTES = 512 * 1024;

export function pieceStarts(size: number): number[] {
  return Array.from({ length: Math.ceil(size / PIECE_BYTES) }, (_, index) => index * PIECE_BYTES);
}

/** Gathers the bytes in a large object, which unlike a temporary table needs no privilege. */
export async function uploadInPieces(db: Queryable, bytes: Buffer): Promise<number> {
  const { rows } = await db.query('SELECT lo_create(0) AS id');
  const objectId: number = rows[0].id;
  for (const start of pieceStarts(bytes.length)) {
    const piece = bytes.subarray(start, start + PIECE_BYTES);
    await db.query('SELECT lo_put($1, $2, $3)', [objectId, start, piece]);
  }
  return objectId;
}
