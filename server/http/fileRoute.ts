import { Readable } from 'node:stream';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import { isPublished, loadFile, type Encoding } from '../db/banks';
import type { Database } from '../db/database';
import { SharedBuffers } from './sharedBuffers';

const ENCODINGS: Encoding[] = ['gzip', 'identity'];
const SLICE_BYTES = 64 * 1024;

/** The address names the bytes, so no cache can ever hold the wrong ones under it. */
export function filePath(checksum: string): string {
  return `/bank/files/${checksum}.json`;
}

/** Views, not copies. Sent in one piece, a download would count as done and be cut by a stop. */
function* slices(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    yield bytes.subarray(start, start + SLICE_BYTES);
  }
}

export function addFileRoute(app: FastifyInstance, database: Database): void {
  const files = new SharedBuffers();
  const route = filePath(':checksum(^[0-9a-f]{64})');

  app.get<{ Params: { checksum: string } }>(route, async ({ params, headers }, reply) => {
    const { checksum } = params;
    if (!(await database.read(db => isPublished(db, checksum)))) {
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

    const encoding = negotiate(headers['accept-encoding'] ?? '', ENCODINGS) ?? 'identity';
    const bytes = await files.get(`${checksum}.${encoding}`, () =>
      database.read(db => loadFile(db, checksum, encoding)),
    );
    if (encoding === 'gzip') {
      reply.header('content-encoding', encoding);
    }
    return reply
      .headers({ ...cacheHeaders, 'content-length': bytes.length })
      .type('application/json; charset=utf-8')
      .send(Readable.from(slices(bytes)));
  });
}
