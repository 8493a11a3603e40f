import closeWithGrace from 'close-with-grace';
import { createAnalyzerPool } from './analysis/analyzerPool';
import { createServer } from './createServer';
import { parseEnvironment } from './environment';
import { getRootCause } from './http/getRootCause';

/** Longer than the app's analysis timeout, so that requests in progress finish. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const server = await createServer({
    databaseUrl: environment.DATABASE_URL,
    publicUrl: environment.PUBLIC_URL ?? `http://localhost:${environment.PORT}`,
    redirectUris: environment.REDIRECT_URIS,
    trustedProxies: environment.TRUSTED_PROXIES,
    isSignUpClosed: environment.SIGN_UP === 'closed',
    operator: { name: environment.OPERATOR_NAME, contact: environment.OPERATOR_CONTACT },
    analyzer: createAnalyzerPool(environment.ANALYSIS_WORKERS),
    maxPendingAnalyses: environment.MAX_PENDING_ANALYSES,
    logger: { level: environment.LOG_LEVEL },
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
    await server.close();
  });
  await server.listen({ host: environment.HOST, port: environment.PORT });
}

startServer().catch((error: Error) => {
  const { message, code } = getRootCause(error);
  console.error(`The server did not start: ${message || code}`);
  process.exit(1);
});
