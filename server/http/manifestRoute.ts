import type { FastifyInstance } from 'fastify';
import type { BankManifest } from '../../src/domain/bank/schema';
import { findLatest } from '../db/banks';
import type { Database } from '../db/database';
import { baseUrlOf, PROXY_HEADERS } from './baseUrl';
import { filePath } from './fileRoute';

export function addManifestRoute(
  app: FastifyInstance,
  database: Database,
  publicUrl?: string,
): void {
  app.get('/bank/latest', async (request, reply) => {
    // Anyone can forge these, so even a cache that overrides no-store must keep the answers apart.
    reply.header('vary', PROXY_HEADERS.join(', '));
    const baseUrl = publicUrl ?? baseUrlOf(request.raw);
    if (!baseUrl) {
      return reply.code(400).send({ error: 'The Host header is missing or malformed' });
    }
    const latest = await database.read(findLatest);
    if (!latest) {
      return reply.code(404).send({ error: 'No bank has been published' });
    }
    const { header, checksum, size } = latest;
    const downloadUrl = baseUrl + filePath(checksum);
    return { ...header, checksum, downloadUrl, size } satisfies BankManifest;
  });
}
