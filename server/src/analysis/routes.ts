import multipart from '@fastify/multipart';
import { ANALYSIS_AUDIO_FIELD, analysisResponseSchema } from '@thrum/core/api';
import { AudioInputError } from '@thrum/core/audio';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { AdmissionControl } from '../http/AdmissionControl';
import { HttpError } from '../http/HttpError';
import { getUploadByteCount } from '../http/uploads';
import { analysisFieldsSchema } from './analysisFields';
import type { AudioAnalyzer } from './analyzerPool';
import { readAnalysisRequest } from './readAnalysisRequest';

/** About two seconds of work at 30 analyses a second. */
const DEFAULT_MAX_PENDING_ANALYSES = 64;

interface AnalysisRouteOptions {
  analyzer: AudioAnalyzer;
  authenticateRequest(request: FastifyRequest): Promise<void>;
  maxPendingAnalyses?: number;
}

export const analysisRoutes: FastifyPluginAsyncZod<AnalysisRouteOptions> = async (
  server,
  { analyzer, authenticateRequest, maxPendingAnalyses = DEFAULT_MAX_PENDING_ANALYSES },
) => {
  const admissionControl = new AdmissionControl(maxPendingAnalyses);
  // Node buffers up to 64 KiB of each body while its token is looked up. This bound is separate,
  // so that a request with an invalid token reserves nothing in admissionControl.
  const authenticationControl = new AdmissionControl(maxPendingAnalyses);
  server.addHook('onRequest', (request) =>
    authenticationControl.runTask(0, () => authenticateRequest(request)),
  );
  server.removeAllContentTypeParsers();
  await server.register(multipart);

  server.post(
    '/analysis',
    {
      schema: {
        summary: 'Grade the murmur in a WAV recording',
        consumes: ['multipart/form-data'],
        response: { 200: analysisResponseSchema },
      },
      config: { documentedBody: analysisFieldsSchema.extend({ [ANALYSIS_AUDIO_FIELD]: z.file() }) },
    },
    // The body is read only after admission, so a refused request allocates no buffer for it.
    async (request) =>
      admissionControl.runTask(getUploadByteCount(request), async () => {
        const { wavBytes, inputs } = await readAnalysisRequest(request);
        try {
          return await analyzer.analyzeAudio(wavBytes, inputs);
        } catch (error) {
          throw error instanceof AudioInputError
            ? new HttpError(422, error.code, error.message)
            : error;
        }
      }),
  );
};
