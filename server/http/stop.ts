import type { FastifyInstance } from 'fastify';

/** Short of the 10 seconds after which a container is usually killed. */
const GRACE_MS = 8_000;
const SWEEP_MS = 100;

/** Takes no new requests, and gives the downloads under way some time to finish. */
export async function stopGracefully(app: FastifyInstance): Promise<void> {
  // A connection that falls idle after close() began would be kept alive until the deadline.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
