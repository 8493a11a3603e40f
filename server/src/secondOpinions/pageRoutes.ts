import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { getVisitAssessment } from '@thrum/core/assessment';
import {
  decodeWavAtRate,
  readWavHeader,
  renderListeningWav,
  STORED_SAMPLE_RATE_HZ,
} from '@thrum/core/audio';
import { resolveSettings } from '@thrum/core/clinic';
import { idSchema } from '@thrum/core/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getClinic } from '../clinic/clinics';
import { listFormerMembers, listMembers } from '../clinic/members';
import type { Queryable } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { findVisitIdsByRecordingId, getAudio } from '../recordings/recordingQueries';
import { findDog, shiftDogToClinicTime, shiftToClinicTime } from '../visits/readDogs';
import { renderClosedPage, renderOpinionPage, type OpinionContent } from './renderOpinionPage';
import { findOpenLink } from './secondOpinions';

const PAGE_OPTIONS = {
  schema: { hide: true, params: z.object({ token: z.string() }) },
  // page.js plays each recording from a blob, because Safari needs range requests for a URL.
  helmet: {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        mediaSrc: ['blob:'],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  },
};

async function loadContent(database: Queryable, token: string): Promise<OpinionContent | null> {
  const link = await findOpenLink(database, token);
  const dog = link && (await findDog(database, link.clinicId, link.patientId));
  if (link === null || dog === null) return null;
  const { patient, visits } = shiftDogToClinicTime(dog, link.utcOffsetMinutes);
  const visit = visits.find(({ id }) => id === link.visitId);
  if (visit === undefined) return null;

  const { clinicId, question, authorName, dateOrder } = link;
  const clinic = await getClinic(database, clinicId);
  const assessment = getVisitAssessment(patient, visit, visits);
  const review = assessment.review && {
    ...assessment.review,
    signedAt: shiftToClinicTime(assessment.review.signedAt, link.utcOffsetMinutes),
  };
  return {
    token,
    question,
    authorName,
    expiresAt: shiftToClinicTime(link.expiresAt, link.utcOffsetMinutes),
    clinicName: clinic.name,
    settings: resolveSettings(clinic.settings, { paperSize: 'a4', dateOrder }),
    members: [
      ...(await listMembers(database, clinicId)),
      ...(await listFormerMembers(database, clinicId)),
    ],
    patient,
    visit,
    assessment: { ...assessment, review },
  };
}

/** Serves second opinions to anyone who has a link. The request log holds routes, never tokens. */
export const opinionPageRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;
  server.addHook('onSend', async (_request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow, noarchive');
  });
  await server.register(fastifyStatic, {
    root: join(import.meta.dirname, 'assets'),
    prefix: '/opinion/assets/',
    wildcard: false,
  });

  server.get('/opinion/:token', PAGE_OPTIONS, async ({ params }, reply) => {
    const content = await loadContent(database, params.token);
    reply.type('text/html; charset=utf-8');
    return content === null ? reply.code(404).send(renderClosedPage()) : renderOpinionPage(content);
  });

  server.get(
    '/opinion/:token/:recordingId',
    { schema: { hide: true, params: z.object({ token: z.string(), recordingId: idSchema }) } },
    async ({ params: { token, recordingId } }, reply) => {
      const link = await findOpenLink(database, token);
      const visitIds =
        link && (await findVisitIdsByRecordingId(database, link.clinicId, [recordingId]));
      if (link === null || visitIds?.get(recordingId) !== link.visitId) {
        throw new HttpError(404, 'not_found', `token does not cover recordingId ${recordingId}`);
      }
      const header = readWavHeader(await getAudio(database, link.clinicId, recordingId));
      const wavBytes = renderListeningWav(decodeWavAtRate(header, STORED_SAMPLE_RATE_HZ));
      return reply.type('audio/wav').send(Buffer.from(wavBytes));
    },
  );
};
