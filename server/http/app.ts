import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { DatabaseUnavailableError, type Database } from '../db/database';
import { addFileRoute } from './fileRoute';
import { addManifestRoute } from './manifestRoute';

/** A client that neither reads nor writes for this long loses its connection. */
const STALL_TIMEOUT_MS = 60_000;

/**
 * Clients are gun owners, so the log gets nothing that could name one: no address, no header, and
 * no query or unknown path, into which a proxy may have written an address.
 */
function anonymousRequest({ method, url, is404 }: FastifyRequest): {
  method: string;
  url?: string;
} {
  return { method, url: is404 ? undefined : url.replace(/[?#].*/, '') };
}

export function createApp(database: Database, publicUrl?: string): FastifyInstance {
  const app = Fastify({
    logger: { serializers: { req: anonymousRequest } },
    connectionTimeout: STALL_TIMEOUT_MS,
  });

  app.register(cors, { origin: '*', methods: ['GET', 'HEAD'], exposedHeaders: ['etag'] });
  // Only a bank file may be cached, and its route says so itself.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'Not found' }));
  app.setErrorHandler((error, request, reply) => {
    if (!(error instanceof DatabaseUnavailableError)) {
      throw error;
    }
    request.log.error(error);
    return reply.code(503).header('retry-after', 5).send({ error: error.message });
  });

  app.get('/health', async () => {
    await database.check();
    return { status: 'ok' };
  });
  addManifestRoute(app, database, publicUrl);
  addFileRoute(app, database);
  return app;
}
