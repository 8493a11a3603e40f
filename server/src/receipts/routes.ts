import { accessReceiptSchema, receiptStatusSchema } from '@thrum/core/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { requireMember } from '../me/profile';
import { applyReceipt, isHolderRevoked } from './applyReceipt';
import { decryptReceipt, issueReceipt } from './receipts';

/** A member takes about 600 bytes of a receipt, and a former member about 150. */
const MAX_RECEIPT_BYTES = 512 * 1024;

interface ReceiptRouteOptions {
  receiptSecret: string;
}

export const receiptRoutes: FastifyPluginAsyncZod<ReceiptRouteOptions> = async (
  server,
  { receiptSecret },
) => {
  server.get(
    '/access-receipt',
    {
      schema: {
        summary: "Get an encrypted copy of the clinic's members, credentials and settings",
        response: { 200: accessReceiptSchema },
      },
    },
    async ({ profile }) => ({
      receipt: await issueReceipt(server.database, receiptSecret, requireMember(profile)),
    }),
  );
};

/** Needs no token, because a restore signs everyone out and only the server can write a receipt. */
export const publicReceiptRoutes: FastifyPluginAsyncZod<ReceiptRouteOptions> = async (
  server,
  { receiptSecret },
) => {
  const { database } = server;
  server.post(
    '/auth/access-receipt',
    {
      bodyLimit: MAX_RECEIPT_BYTES,
      schema: {
        summary: 'Repeat the changes in a receipt that a restore has undone',
        security: [],
        body: accessReceiptSchema,
        response: { 200: receiptStatusSchema },
      },
    },
    async ({ body }) => {
      const receipt = await decryptReceipt(database, receiptSecret, body.receipt);
      await applyReceipt(database, receipt);
      return { isRevoked: await isHolderRevoked(database, receipt) };
    },
  );
};
