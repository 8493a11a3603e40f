import { finished } from 'node:stream/promises';
import { exportQuerySchema } from '@thrum/core/api';
import { makeZip } from 'client-zip';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { assertCanManageClinic } from '../clinic/clinics';
import { AdmissionControl } from '../http/AdmissionControl';
import { HttpError } from '../http/HttpError';
import { requireMember } from '../me/profile';
import { findDog } from '../visits/readDogs';
import { streamExportFiles } from './exportFiles';

const MAX_EXPORT_COUNT = 4;

export const exportRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;
  const admissionControl = new AdmissionControl(MAX_EXPORT_COUNT);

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
      await admissionControl.runTask(clinicId, 0, async () => {
        reply
          .type('application/zip')
          .header('content-disposition', 'attachment; filename="thrum-export.zip"')
          .send(makeZip(streamExportFiles({ database, clinicId, ...query })));
        // Not `await reply`, which never settles when the client disconnects.
        await Promise.allSettled([finished(reply.raw)]);
      });
      return reply;
    },
  );
};
