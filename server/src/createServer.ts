import helmet from '@fastify/helmet';
import type { AudioAnalyzer } from '@thrum/analyzer/pool';
import { APP_REDIRECT_URI, getTransferTimeoutMs, type Profile } from '@thrum/core/api';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { analysisRoutes } from './analysis/routes';
import { AttemptLimiter, DEFAULT_RATE_LIMITS, type RateLimits } from './auth/AttemptLimiter';
import type { Operator } from './auth/pages/renderPrivacyPage';
import { authRoutes } from './auth/routes';
import { createTokenAuthenticator, getBearerToken } from './auth/sessions';
import { clinicRoutes } from './clinic/routes';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { exportRoutes } from './export/routes';
import { healthRoutes } from './health/routes';
import { handleError } from './http/errorHandler';
import { HttpError } from './http/HttpError';
import { logSerializers, type LogOptions } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { createHelmetOptions } from './http/securityHeaders';
import { meRoutes } from './me/routes';
import { patientRoutes } from './patients/routes';
import { publicReceiptRoutes, receiptRoutes } from './receipts/routes';
import { recordingRoutes } from './recordings/routes';
import { opinionPageRoutes } from './secondOpinions/pageRoutes';
import { secondOpinionRoutes } from './secondOpinions/routes';
import { visitRoutes } from './visits/routes';

const DEFAULT_BODY_LIMIT_BYTES = 16 * 1024;
const UPLOAD_IDLE_TIMEOUT_MS = 15_000;
/** The longest recording that the app stores: 120 s of 16-bit samples at 4000 Hz, as 1 MB. */
const MAX_STORED_AUDIO_BYTES = 1_000_000;
/** A connection that sends and receives nothing for this long is closed. */
const IDLE_TIMEOUT_MS = 75_000;

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
    attemptLimiter: AttemptLimiter;
    uploadIdleTimeoutMs: number;
  }
  interface FastifyRequest {
    /** The caller. Set in onRequest, on the routes that require a session token. */
    profile: Profile;
  }
}

export interface ServerOptions {
  databaseUrl: string;
  publicUrl: string;
  analyzer: AudioAnalyzer;
  /** The allow-list for sign-in, compared exactly. Defaults to the app's own URI. */
  redirectUris?: string[];
  /** Admits only people with an invite code, and no new clinic. */
  isSignUpClosed?: boolean;
  /** Part of the key of access receipts, which backups then do not hold. */
  receiptSecret: string;
  /** Named on the privacy page. */
  operator?: Operator;
  maxPendingAnalyses?: number;
  /** An upload that sends nothing for this long is closed. */
  uploadIdleTimeoutMs?: number;
  rateLimits?: Partial<RateLimits>;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
  /** Defaults to no logging. */
  logger?: LogOptions;
  /** Registers an entry point's own plugins, whose hooks then run before authentication. */
  registerPlugins?(server: FastifyInstance): Promise<void>;
}

/** Migrates the database and returns a server that still accepts hooks and plugins. */
export async function createServer(options: ServerOptions): Promise<FastifyInstance> {
  const { databaseUrl, analyzer, maxPendingAnalyses, redirectUris = [APP_REDIRECT_URI] } = options;
  const { isSignUpClosed = false, operator = {}, receiptSecret } = options;
  await migrateDatabase(databaseUrl);

  const server = Fastify({
    logger: options.logger ? { ...options.logger, serializers: logSerializers } : false,
    trustProxy: options.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: getTransferTimeoutMs(MAX_STORED_AUDIO_BYTES),
    connectionTimeout: IDLE_TIMEOUT_MS,
  });
  const database = connectDatabase(databaseUrl, server.log);
  server.decorate('database', database);
  server.decorate(
    'attemptLimiter',
    new AttemptLimiter(database, { ...DEFAULT_RATE_LIMITS, ...options.rateLimits }),
  );
  server.decorate('uploadIdleTimeoutMs', options.uploadIdleTimeoutMs ?? UPLOAD_IDLE_TIMEOUT_MS);
  server.decorateRequest('profile');
  server.addHook('onClose', async () => {
    await analyzer.close?.();
    await database.$client.end();
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'no such route; see /openapi.json');
  });
  server.addHook('onSend', async (_request, reply) => {
    // Keeps tokens and patient data out of the HTTP caches of phones and proxies.
    reply.header('cache-control', 'no-store');
    // A connection kept alive after its last response would delay shutdown until it times out.
    if (!server.server.listening) reply.header('connection', 'close');
  });
  await server.register(helmet, createHelmetOptions(redirectUris));
  await registerOpenApi(server, options.publicUrl);
  await options.registerPlugins?.(server);

  const authenticateToken = createTokenAuthenticator(database);
  async function authenticateRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    request.profile = await authenticateToken(getBearerToken(request));
    const { id: userId, clinicId } = request.profile;
    request.log = request.log.child({ userId, clinicId });
    reply.log = request.log;
  }

  server.register(healthRoutes);
  server.register(opinionPageRoutes);
  server.register(publicReceiptRoutes, { receiptSecret });
  server.register(authRoutes, { redirectUris, isSignUpClosed, operator });
  server.register(async (authenticatedScope) => {
    authenticatedScope.addHook('onRequest', authenticateRequest);
    await authenticatedScope.register(meRoutes, { isSignUpClosed });
    await authenticatedScope.register(clinicRoutes);
    await authenticatedScope.register(receiptRoutes, { receiptSecret });
    await authenticatedScope.register(analysisRoutes, { analyzer, maxPendingAnalyses });
    await authenticatedScope.register(patientRoutes);
    await authenticatedScope.register(visitRoutes);
    await authenticatedScope.register(recordingRoutes);
    await authenticatedScope.register(exportRoutes);
    await authenticatedScope.register(secondOpinionRoutes);
  });
  return server;
}
