import multipart from '@fastify/multipart';
import type { AudioAnalyzer } from '@thrum/analyzer/pool';
import {
  ANALYSIS_AUDIO_FIELD,
  analysisResponseSchema,
  AUDIO_CONVERSION_PATH,
  audioConversionHeadersSchema,
  MAX_UPLOAD_BYTES,
} from '@thrum/core/api';
import { AudioInputError } from '@thrum/core/audio';
import { MAX_IMPORT_BYTES } from '@thrum/core/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { AdmissionControl } from '../http/AdmissionControl';
import { HttpError } from '../http/HttpError';
import { getUploadByteCount } from '../http/uploads';
import { requireMember } from '../me/profile';
import { analysisFieldsSchema } from './analysisFields';
import { parseAnalysisInputs, readMultipartForm } from './readAnalysisRequest';

/** About two seconds of work at 30 analyses a second. */
const DEFAULT_MAX_PENDING_ANALYSES = 64;
/** A file at the import limit, and the multipart framing around it. */
const MAX_CONVERSION_BYTES = MAX_IMPORT_BYTES + 4096;

interface AnalysisRouteOptions {
  analyzer: AudioAnalyzer;
  maxPendingAnalyses?: number;
}

function throwAudioError(error: unknown): never {
  throw error instanceof AudioInputError ? new HttpError(422, error.code, error.message) : error;
}

export const analysisRoutes: FastifyPluginAsyncZod<AnalysisRouteOptions> = async (
  server,
  { analyzer, maxPendingAnalyses = DEFAULT_MAX_PENDING_ANALYSES },
) => {
  const admissionControl = new AdmissionControl(maxPendingAnalyses);
  server.addHook('onRequest', async ({ profile }) => void requireMember(profile));
  server.removeAllContentTypeParsers();
  await server.register(multipart);

  server.post(
    '/analysis',
    {
      schema: {
        summary: 'Grade the murmur in a recording',
        consumes: ['multipart/form-data'],
        // Ignoring ?weightKg=40 would change the stage unnoticed.
        querystring: z.strictObject({}),
        response: { 200: analysisResponseSchema },
      },
      config: { documentedBody: analysisFieldsSchema.extend({ [ANALYSIS_AUDIO_FIELD]: z.file() }) },
    },
    // The body is read only after admission, so a refused request allocates no buffer for it.
    async (request) =>
      admissionControl.runTask(request.profile.id, getUploadByteCount(request), async () => {
        const { fileBytes, fields } = await readMultipartForm(request);
        return analyzer.analyzeAudio(fileBytes, parseAnalysisInputs(fields)).catch(throwAudioError);
      }),
  );

  server.post(
    AUDIO_CONVERSION_PATH,
    {
      schema: {
        summary: 'Convert an audio file to a mono 16-bit WAV file at 4000 Hz',
        consumes: ['multipart/form-data'],
        produces: ['audio/wav'],
      },
      config: { documentedBody: z.object({ [ANALYSIS_AUDIO_FIELD]: z.file() }) },
    },
    async (request, reply) => {
      // A larger file reserves no more than the largest analysis, or it could never be admitted.
      const byteCount = Math.min(
        getUploadByteCount(request, MAX_CONVERSION_BYTES),
        MAX_UPLOAD_BYTES,
      );
      const { wavBytes, isTruncated } = await admissionControl.runTask(
        request.profile.id,
        byteCount,
        async () => {
          const { fileBytes } = await readMultipartForm(request, MAX_CONVERSION_BYTES);
          return analyzer.convertAudio(fileBytes).catch(throwAudioError);
        },
      );
      return reply
        .headers(audioConversionHeadersSchema.encode({ 'x-audio-truncated': isTruncated }))
        .type('audio/wav')
        .send(wavBytes);
    },
  );
};
