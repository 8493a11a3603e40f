import { MAX_UPLOAD_BYTES } from '@thrum/core/api';
import { idSchema } from '@thrum/core/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireMember } from '../me/profile';
import { getAudio, saveAudio } from './recordingQueries';

const WAV_TYPE = 'audio/wav';

const paramsSchema = z.object({ id: idSchema });
const wavSchema = z
  .custom<Buffer>(
    (body) => Buffer.isBuffer(body) && /^RIFF.{4}WAVE/s.test(body.toString('latin1', 0, 12)),
    'expected a WAV file',
  )
  .meta({ type: 'string', format: 'binary' });

export const recordingRoutes: FastifyPluginAsyncZod = async (server) => {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    [WAV_TYPE, 'audio/x-wav', 'audio/wave'],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  server.put(
    '/recordings/:id/audio',
    {
      bodyLimit: MAX_UPLOAD_BYTES,
      schema: {
        summary: 'Upload the audio of a recording whose visit has been pushed',
        consumes: [WAV_TYPE],
        params: paramsSchema,
        body: wavSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ profile, params, body }, reply) => {
      await saveAudio(server.database, requireMember(profile).clinicId, params.id, body);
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
