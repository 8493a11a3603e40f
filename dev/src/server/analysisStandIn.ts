import { ANALYSIS_TIMEOUT_MS, type AnalysisResponse, type ErrorResponse } from '@thrum/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';

interface AnalysisFixture {
  statusCode: number;
  body: AnalysisResponse | ErrorResponse;
  delayMs?: number;
}

/** It has none of the optional fields, which the app must be able to do without. */
export const DONE_RESPONSE: AnalysisResponse = {
  status: 'done',
  murmurPresent: true,
  levineGrade: 3,
  confidence: 0.82,
  etiology: 'mitral_regurgitation',
  acvimStage: 'B2',
  heartRateBpm: 118,
  modelVersion: 'm1',
};

const FIXTURES = new Map<unknown, AnalysisFixture>([
  ['done', { statusCode: 200, body: DONE_RESPONSE }],
  ['unreadable', { statusCode: 200, body: { status: 'unreadable' } }],
  ['delayed', { statusCode: 200, body: DONE_RESPONSE, delayMs: ANALYSIS_TIMEOUT_MS + 1000 }],
  ['refusal', { statusCode: 503, body: { code: 'server_busy', message: 'The server is busy.' } }],
]);

/** A preHandler hook that answers POST /analysis when x-analysis-fixture names a fixture. */
export async function sendAnalysisFixture(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const fixture = FIXTURES.get(request.headers['x-analysis-fixture']);
  if (request.routeOptions.url !== '/analysis' || fixture === undefined) return;

  await finished(request.raw.resume());
  await setTimeout(fixture.delayMs, undefined, { ref: false });
  await reply.code(fixture.statusCode).send(fixture.body);
}
