import {
  formerAccountSchema,
  passwordChangeSchema,
  profileSchema,
  profileUpdateSchema,
  recoveryCodeRequestSchema,
  recoveryCodeResponseSchema,
  removalListSchema,
  SIGN_UP_CLOSED_CODE,
} from '@thrum/core/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { changePassword, replaceRecoveryCode, requireCredentials } from '../auth/accounts';
import { emailSchema } from '../auth/email';
import { getBearerToken } from '../auth/sessions';
import { createAccountDeletedError } from '../auth/unauthorizedErrors';
import { createInvalidInviteError } from '../clinic/invites';
import { listRemovals } from '../clinic/members';
import { HttpError } from '../http/HttpError';
import { deleteAccount, isAccountDeleted } from './deleteAccount';
import { createClinic, joinClinic } from './onboarding';
import { updateProfile } from './updateProfile';

export const meRoutes: FastifyPluginAsyncZod<{ isSignUpClosed: boolean }> = async (
  server,
  { isSignUpClosed },
) => {
  const { database, attemptLimiter } = server;

  server.get(
    '/me',
    { schema: { summary: 'Get the profile', response: { 200: profileSchema } } },
    async (request) => request.profile,
  );

  server.put(
    '/me',
    {
      schema: {
        summary: 'Create or join a clinic, or update the profile',
        body: profileUpdateSchema,
        response: { 200: profileSchema },
      },
    },
    async (request) => {
      const { profile, body } = request;
      const { inviteCode } = body;
      if (inviteCode !== undefined) {
        const caller = { userId: profile.id, keptToken: getBearerToken(request) };
        const user = await attemptLimiter.runAttempt(
          { secretType: 'invite_code', account: profile.id, ipAddress: request.ip },
          () => joinClinic(database, caller, { ...body, inviteCode }),
        );
        if (user === null) throw createInvalidInviteError();
        return user;
      }
      if (profile.clinicId !== null) return updateProfile(database, profile, body);
      if (isSignUpClosed) {
        throw new HttpError(
          403,
          SIGN_UP_CLOSED_CODE,
          'onboarding requires inviteCode on this server',
        );
      }
      return createClinic(database, profile.id, body);
    },
  );

  server.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account, and the clinic with its last member',
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteAccount(database, request.profile.id);
      return reply.code(204).send();
    },
  );

  server.get(
    '/me/removals',
    {
      schema: {
        summary: 'List the clinics that removed the caller',
        response: { 200: removalListSchema },
      },
    },
    async ({ profile }) => ({ removals: await listRemovals(database, profile.id) }),
  );

  server.get(
    '/me/former-accounts/:userId',
    {
      schema: {
        summary: 'Check whether an earlier account was deleted by its owner',
        params: z.object({ userId: z.uuid() }),
        response: { 200: formerAccountSchema },
      },
    },
    async ({ params }) => ({ isDeleted: await isAccountDeleted(database, params.userId) }),
  );

  server.put(
    '/me/password',
    {
      schema: {
        summary: 'Change the password and sign out every other session',
        body: passwordChangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { password, newPassword } = request.body;
      const email = emailSchema.parse(request.profile.authSubject);
      const userId = await requireCredentials(server, { email, password }, request.ip);
      await changePassword(database, userId, { newPassword, keptToken: getBearerToken(request) });
      return reply.code(204).send();
    },
  );

  server.post(
    '/me/recovery-code',
    {
      schema: {
        summary: 'Replace the recovery code',
        body: recoveryCodeRequestSchema,
        response: { 200: recoveryCodeResponseSchema },
      },
    },
    async ({ profile, body, ip }) => {
      const email = emailSchema.parse(profile.authSubject);
      await requireCredentials(server, { email, password: body.password }, ip);
      const recoveryCode = await replaceRecoveryCode(database, email);
      if (recoveryCode === null) throw createAccountDeletedError();
      return { recoveryCode };
    },
  );
};
