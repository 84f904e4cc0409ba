import { Readable } from 'node:stream';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import { findFile, loadPiece, type Encoding } from '../db/banks';
import type { Database } from '../db/database';
import { SharedFiles } from './sharedFiles';

const ENCODINGS: Encoding[] = ['gzip', 'identity'];
const SLICE_BYTES = 64 * 1024;

/** The address names the bytes, so no cache can ever hold the wrong ones under it. */
export function filePath(checksum: string): string {
  return `/bank/files/${checksum}.json`;
}

/** Views, not copies. Sent in large writes, a download would count as done and be cut by a stop. */
async function* slices(pieces: Promise<Buffer>[]): AsyncGenerator<Buffer> {
  for await (const piece of pieces) {
    for (let start = 0; start < piece.length; start += SLICE_BYTES) {
      yield piece.subarray(start, start + SLICE_BYTES);
    }
  }
}

export function addFileRoute(app: FastifyInstance, database: Database): void {
  const files = new SharedFiles((file, start) => database.read(db => loadPiece(db, file, start)));
  const route = filePath(':checksum(^[0-9a-f]{64})');

  app.get<{ Params: { checksum: string } }>(route, async ({ params, headers }, reply) => {
    const { checksum } = params;
    const encoding = negotiate(headers['accept-encoding'] ?? '', ENCODINGS) ?? 'identity';
    const file = await database.read(db => findFile(db, checksum, encoding));
    if (!file) {
      return reply.callNotFound();
    }

    const cacheHeaders = {
      'cache-control': 'public, max-age=31536000, immutable',
      // Weak, because it stands for the file in either encoding.
      etag: `W/"${checksum}"`,
      vary: 'accept-encoding',
    };
    const heldTags = headers['if-none-match'];
    if (heldTags === '*' || heldTags?.includes(`"${checksum}"`)) {
      return reply.code(304).headers(cacheHeaders).send();
    }

    const pieces = files.piecesOf(file);
    // Until the first piece is here, a failure can still be answered with an uncached 503.
    await pieces[0];
    if (encoding === 'gzip') {
      reply.header('content-encoding', encoding);
    }
    return reply
      .headers({ ...cacheHeaders, 'content-length': file.size })
      .type('application/json; charset=utf-8')
      .send(Readable.from(slices(pieces)));
  });
}
