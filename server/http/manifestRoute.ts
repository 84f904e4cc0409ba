import type { FastifyInstance } from 'fastify';
import type { BankManifest } from '../../src/domain/bank/schema';
import { isWebLink } from '../../src/domain/bank/link';
import { findLatest } from '../db/banks';
import type { Database } from '../db/database';
import { filePath } from './fileRoute';

export function addManifestRoute(
  app: FastifyInstance,
  database: Database,
  publicUrl?: string,
): void {
  app.get('/bank/latest', async (request, reply) => {
    const baseUrl = publicUrl ?? `${request.protocol}://${request.host}`;
    if (!isWebLink(baseUrl)) {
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
