import { idSchema } from '@thrum/core/records';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { AdmissionControl } from '../http/AdmissionControl';
import { HttpError } from '../http/HttpError';
import { getUploadByteCount, readUpload, throwBodyError } from '../http/uploads';
import { requireMember } from '../me/profile';
import { getAudio, saveAudio } from './recordingQueries';

const WAV_TYPE = 'audio/wav';
const MAX_PENDING_UPLOAD_COUNT = 256;

const paramsSchema = z.object({ id: idSchema });
const wavSchema = z.custom<Buffer>().meta({ type: 'string', format: 'binary' });

async function readWavBody(request: FastifyRequest): Promise<Uint8Array> {
  const bytes = await readUpload(request, request.raw).catch(throwBodyError);
  if (!/^RIFF.{4}WAVE$/s.test(String.fromCharCode(...bytes.subarray(0, 12)))) {
    throw new HttpError(422, 'invalid_request', 'body: expected a WAV file');
  }
  return bytes;
}

export const recordingRoutes: FastifyPluginAsyncZod = async (server) => {
  const admissionControl = new AdmissionControl(MAX_PENDING_UPLOAD_COUNT);
  // The handler reads the body, after admission.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser([WAV_TYPE, 'audio/x-wav', 'audio/wave'], async () => undefined);

  server.put(
    '/recordings/:id/audio',
    {
      schema: {
        summary: 'Upload the audio of a recording whose visit has been pushed',
        consumes: [WAV_TYPE],
        params: paramsSchema,
        response: { 204: z.undefined() },
      },
      config: { documentedBody: wavSchema },
    },
    async (request, reply) => {
      const { clinicId } = requireMember(request.profile);
      await admissionControl.runTask(getUploadByteCount(request), async () =>
        saveAudio(server.database, clinicId, request.params.id, await readWavBody(request)),
      );
      return reply.code(204).send();
    },
  );

  server.get(
    '/recordings/:id/audio',
    {
      schema: {
        summary: 'Download the audio of a recording',
        params: paramsSchema,
        response: { 200: { content: { [WAV_TYPE]: { schema: wavSchema } } } },
      },
    },
    async ({ profile, params }, reply) => {
      const audio = await getAudio(server.database, requireMember(profile).clinicId, params.id);
      return reply.type(WAV_TYPE).send(audio);
    },
  );
};
