import Fastify, { type FastifyInstance } from 'fastify';
import metrics from 'fastify-metrics';

/**
 * Collects the Prometheus metrics of server, and serves them at /metrics on another address, so
 * that they are never as public as the API. Routes appear as patterns, with no ids or tokens.
 */
export async function serveMetrics(
  server: FastifyInstance,
  address: { host: string; port: number },
): Promise<void> {
  await server.register(metrics, { endpoint: null });
  const { register } = server.metrics.client;

  const metricsServer = Fastify();
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  server.addHook('onClose', () => metricsServer.close());
  server.log.info(`serving metrics at ${await metricsServer.listen(address)}`);
}
