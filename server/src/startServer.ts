import { createAnalyzerPool } from '@thrum/analyzer/pool';
import type { FastifyInstance } from 'fastify';
import { createServer } from './createServer';
import { getReceiptSecret, parseEnvironment } from './environment';
import { serveMetrics } from './metrics';

/** Starts the server with the real analyzer and the settings in variables. */
export async function startServer(variables: NodeJS.ProcessEnv): Promise<FastifyInstance> {
  const environment = parseEnvironment(variables);
  const { METRICS_HOST: metricsHost, METRICS_PORT: metricsPort } = environment;
  const analyzer = createAnalyzerPool(environment.ANALYSIS_WORKERS);
  try {
    const server = await createServer({
      databaseUrl: environment.DATABASE_URL,
      publicUrl: environment.PUBLIC_URL ?? `http://localhost:${environment.PORT}`,
      redirectUris: environment.REDIRECT_URIS,
      trustedProxies: environment.TRUSTED_PROXIES,
      isSignUpClosed: environment.SIGN_UP === 'closed',
      receiptSecret: getReceiptSecret(environment),
      operator: { name: environment.OPERATOR_NAME, contact: environment.OPERATOR_CONTACT },
      analyzer,
      maxPendingAnalyses: environment.MAX_PENDING_ANALYSES,
      logger: { level: environment.LOG_LEVEL },
      async registerPlugins(instance) {
        if (metricsPort !== undefined)
          await serveMetrics(instance, { host: metricsHost, port: metricsPort });
      },
    });
    await server.listen({ host: environment.HOST, port: environment.PORT });
    return server;
  } catch (error) {
    await analyzer.close?.();
    throw error;
  }
}
