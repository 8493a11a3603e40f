import { missingAudioSchema, REVISION_HEADER, syncQuerySchema } from '@thrum/core/api';
import { idSchema } from '@thrum/core/records';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runClinicTransaction } from '../clinic/clinicLock';
import { AdmissionControl } from '../http/AdmissionControl';
import { HttpError } from '../http/HttpError';
import { getUploadByteCount, readBody, readUpload } from '../http/uploads';
import { requireMember } from '../me/profile';
import { assertRevisionIsIssued, reserveRevisions } from '../sync/revisions';
import { getAudio, listMissingAudioIds, saveAudio } from './recordingQueries';

const WAV_TYPE = 'audio/wav';
const MAX_PENDING_UPLOAD_COUNT = 256;

const paramsSchema = z.object({ id: idSchema });
const wavSchema = z.custom<Buffer>().meta({ type: 'string', format: 'binary' });

async function readWavBody(request: FastifyRequest): Promise<Uint8Array> {
  const bytes = await readBody(request, () => readUpload(request, request.raw));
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
        querystring: syncQuerySchema,
        response: { 204: z.undefined() },
      },
      config: { documentedBody: wavSchema },
    },
    async (request, reply) => {
      const caller = requireMember(request.profile);
      const revision = await admissionControl.runTask(
        caller.id,
        getUploadByteCount(request),
        async () => {
          const audio = await readWavBody(request);
          await assertRevisionIsIssued(server.database, caller, request.query.lastRevision);
          return runClinicTransaction(
            server.database,
            caller,
            async (transaction, { clinicId }) => {
              await saveAudio(transaction, clinicId, request.params.id, audio);
              // With this revision, the uploader notices a restore that has lost only the audio.
              return reserveRevisions(transaction, clinicId, 1);
            },
          );
        },
      );
      return reply.code(204).header(REVISION_HEADER, revision).send();
    },
  );

  server.get(
    '/recordings/missing-audio',
    {
      schema: {
        summary: 'List the recordings whose audio the server lacks',
        response: { 200: missingAudioSchema },
      },
    },
    async ({ profile }) => ({
      recordingIds: await listMissingAudioIds(server.database, requireMember(profile).clinicId),
    }),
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
