import { exportQuerySchema } from '@thrum/core/api';
import { makeZip } from 'client-zip';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { assertCanManageClinic } from '../clinic/clinics';
import { HttpError } from '../http/HttpError';
import { requireMember } from '../me/profile';
import { findDog } from '../visits/readDogs';
import { streamExportFiles } from './exportFiles';

export const exportRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  server.get(
    '/clinic/export',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Download the clinic’s records and audio as a ZIP file',
        querystring: exportQuerySchema,
      },
    },
    async ({ profile, query }, reply) => {
      const user = requireMember(profile);
      assertCanManageClinic(user);
      const { clinicId } = user;
      const { patientId } = query;
      if (patientId !== undefined && (await findDog(database, clinicId, patientId)) === null) {
        throw new HttpError(404, 'not_found', `patientId ${patientId} does not exist`);
      }
      return reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="thrum-export.zip"')
        .send(makeZip(streamExportFiles({ database, clinicId, ...query })));
    },
  );
};
