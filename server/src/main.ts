import closeWithGrace from 'close-with-grace';
import { getRootCause } from './http/errorHandler';

/** Longer than the app's analysis timeout, so that requests in progress finish. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
  const server = await startup;
  server.log[err ? 'fatal' : 'info']({ err, signal }, 'shutting down');
  await server.close();
});

// The import is dynamic and last, so that a signal is already handled while the modules load.
// Under tsx on Node 24, import() loads them all before it returns.
const startup = import('./startServer')
  .then(({ startServer }) => startServer(process.env))
  .catch((error: Error) => {
    const { message, code } = getRootCause(error);
    console.error(`The server did not start: ${message || code}`);
    process.exit(1);
  });
