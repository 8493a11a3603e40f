import compress from '@fastify/compress';
import {
  MAX_SYNC_PAGE_BYTES,
  MAX_SYNC_PAGE_SIZE,
  pullQuerySchema,
  pushRequestSchema,
  syncQuerySchema,
  type PushResult,
  type SyncChange,
  type SyncSchemas,
} from '@thrum/core/api';
import type { User } from '@thrum/core/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runClinicTransaction } from '../clinic/clinicLock';
import type { Queryable } from '../database/connection';
import { AdmissionControl } from '../http/AdmissionControl';
import { getUploadByteCount } from '../http/uploads';
import { requireMember } from '../me/profile';
import { pullPageJson } from './pullPageJson';
import { parsePushedChanges, readPushBody } from './pushBody';
import { assertRevisionIsIssued } from './revisions';
import { assertLoadableSize, type SyncTable } from './syncQueries';

interface SyncResource<TRecord> {
  name: string;
  table: SyncTable;
  schemas: SyncSchemas<TRecord>;
  /** Runs under the clinic's lock. */
  pushChanges(
    transaction: Queryable,
    user: User,
    changes: SyncChange<unknown>[],
  ): Promise<PushResult<TRecord>[]>;
}

/** Bounds the bodies that are arriving, which takes minutes on a slow connection. */
const uploadAdmission = new AdmissionControl(Infinity, 4 * MAX_SYNC_PAGE_BYTES);
/** Bounds the pushes that have arrived. Each takes about ten times its size while it is applied. */
const writeAdmission = new AdmissionControl(Infinity, 2 * MAX_SYNC_PAGE_BYTES);

/** Returns a plugin with the pull route and the push route of resource. */
export function createSyncRoutes<TRecord>(resource: SyncResource<TRecord>): FastifyPluginAsyncZod {
  const { name, table, pushChanges } = resource;
  const schemas: SyncSchemas<unknown> = resource.schemas;
  const changeSchema = pushRequestSchema.shape.changes.element.extend({
    record: schemas.record.nullable(),
  });

  return async (server) => {
    // The handler reads the body, after admission.
    server.removeAllContentTypeParsers();
    server.addContentTypeParser('application/json', async () => undefined);
    // A first sync waits for every page. The lowest level is the fastest, and a page fits one chunk.
    await server.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: 1, chunkSize: 256 * 1024 },
      globalDecompression: false,
    });

    server.get(
      `/${name}`,
      {
        schema: {
          summary: `Pull the ${name} changed after a cursor`,
          querystring: pullQuerySchema,
          // Fastify sends JSON text as it is, so this schema only documents the response.
          response: { 200: schemas.pullResponse as z.ZodType },
        },
      },
      async ({ profile, query }, reply) => {
        const user = requireMember(profile);
        await assertRevisionIsIssued(server.database, user, query.lastRevision);
        const pageJson = await pullPageJson(server.database, table, user.clinicId, query);
        return reply.type('application/json').send(pageJson);
      },
    );

    server.put(
      `/${name}`,
      {
        schema: {
          summary: `Push changes to ${name}`,
          querystring: syncQuerySchema,
          response: { 200: schemas.pushResponse },
        },
        config: {
          documentedBody: z.object({ changes: z.array(changeSchema).max(MAX_SYNC_PAGE_SIZE) }),
        },
      },
      async (request) => {
        const caller = requireMember(request.profile);
        const bytes = await uploadAdmission.runTask(
          caller.id,
          getUploadByteCount(request, MAX_SYNC_PAGE_BYTES),
          () => readPushBody(request),
        );
        return writeAdmission.runTask(caller.clinicId, bytes.length, async () => {
          const changes = await parsePushedChanges(request, bytes);
          const ids = changes.map((change) => change.id);
          await assertRevisionIsIssued(server.database, caller, request.query.lastRevision);
          return runClinicTransaction(server.database, caller, async (transaction, user) => {
            await assertLoadableSize(transaction, table, user.clinicId, ids);
            return { results: await pushChanges(transaction, user, changes) };
          });
        });
      },
    );
  };
}
