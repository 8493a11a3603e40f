import {
  INVALID_INVITE_CODE,
  profileSchema,
  profileUpdateSchema,
  type Profile,
} from '@thrum/core/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../http/HttpError';
import { completeOnboarding } from './completeOnboarding';
import { deleteAccount } from './deleteAccount';
import { updateProfile } from './updateProfile';

export const meRoutes: FastifyPluginAsyncZod = async (server) => {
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
        summary: 'Complete onboarding, or update the profile',
        body: profileUpdateSchema,
        response: { 200: profileSchema },
      },
    },
    async ({ profile, body, ip }) => {
      if (profile.clinicId !== null) return updateProfile(database, profile, body);

      const onboardUser = (): Promise<Profile | null> =>
        completeOnboarding(database, profile.id, body);
      const user =
        body.inviteCode === undefined
          ? await onboardUser()
          : await attemptLimiter.runAttempt(
              { secretType: 'invite_code', account: profile.id, ipAddress: ip },
              onboardUser,
            );
      if (user === null) {
        throw new HttpError(
          422,
          INVALID_INVITE_CODE,
          'That invite code is wrong, used or expired. Ask for a new one.',
        );
      }
      return user;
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
};
