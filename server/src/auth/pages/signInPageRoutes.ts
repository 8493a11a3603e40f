import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { createInvalidInviteError, findInvite } from '../../clinic/invites';
import { HttpError } from '../../http/HttpError';
import { createAccount, recoverAccount, requireCredentials } from '../accounts';
import { clearLockout } from '../AttemptLimiter';
import {
  authorizationRequestSchema,
  type AuthorizationRequest,
  type AuthorizationServer,
} from '../AuthorizationServer';
import { closedSignUpForm, recoveryForm, signInForm, signUpForm } from './forms';
import { createPageErrorHandler, registerForm } from './registerForm';
import { renderRecoveryCodePage } from './renderRecoveryCodePage';

const ASSET_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));

const SIGN_UP_NOTICE = {
  title: 'Account created',
  message: 'Save your recovery code in a password manager, or write it down somewhere safe.',
};
const RECOVERY_NOTICE = {
  title: 'Password changed',
  message: 'Your other phones are signed out. Save this code, because the old one no longer works.',
};

interface SignInPageOptions {
  authorizationServer: AuthorizationServer;
  isSignUpClosed: boolean;
}

/** The pages of the authorization request. Each ends by sending a code to the app. */
export const signInPageRoutes: FastifyPluginAsync<SignInPageOptions> = async (
  server,
  { authorizationServer, isSignUpClosed },
) => {
  const { database, attemptLimiter } = server;
  const querySchema = authorizationRequestSchema.extend({
    redirect_uri: z.enum(authorizationServer.redirectUris, 'not in the allow-list'),
  });
  server.setErrorHandler(
    createPageErrorHandler(
      'This sign-in link doesn’t work',
      'Close this page and tap Sign in again in Thrum.',
    ),
  );
  await server.register(staticFiles, {
    root: ASSET_DIRECTORY,
    prefix: '/auth/assets/',
    wildcard: false,
  });

  async function submitSignUp(
    { email, password, newRecoveryCode: recoveryCode }: z.infer<typeof signUpForm.schema>,
    { query, ipAddress }: { query: AuthorizationRequest; ipAddress: string },
  ): Promise<{ page: string }> {
    await attemptLimiter.countSignUp(ipAddress);
    const userId = await attemptLimiter.runAttempt(
      { secretType: 'password', account: email, ipAddress },
      () => createAccount(database, { email, password }, recoveryCode),
    );
    if (userId === null) {
      const message = 'That email already has an account. Sign in instead.';
      throw new HttpError(409, 'email_taken', message);
    }
    const redirectUrl = await authorizationServer.issueCode(query, userId);
    return { page: renderRecoveryCodePage({ ...SIGN_UP_NOTICE, recoveryCode }, redirectUrl) };
  }

  registerForm(server, {
    form: signInForm,
    querySchema,
    async handleSubmit(credentials, { query, ipAddress }) {
      const userId = await requireCredentials(server, credentials, ipAddress);
      return { redirectUrl: await authorizationServer.issueCode(query, userId) };
    },
  });

  if (isSignUpClosed) {
    registerForm(server, {
      form: closedSignUpForm,
      querySchema,
      async handleSubmit(values, context) {
        const invite = await attemptLimiter.runAttempt(
          { secretType: 'invite_code', account: values.email, ipAddress: context.ipAddress },
          () => findInvite(database, values.inviteCode),
        );
        if (invite === null) throw createInvalidInviteError();
        return submitSignUp(values, context);
      },
    });
  } else {
    registerForm(server, { form: signUpForm, querySchema, handleSubmit: submitSignUp });
  }

  registerForm(server, {
    form: recoveryForm,
    querySchema,
    async handleSubmit({ recoveryCode, newRecoveryCode, ...credentials }, { query, ipAddress }) {
      const codes = { usedCode: recoveryCode, newCode: newRecoveryCode };
      const userId = await attemptLimiter.runAttempt(
        { secretType: 'recovery_code', account: credentials.email, ipAddress },
        () => recoverAccount(database, credentials, codes),
      );
      if (userId === null) {
        const message = 'That email and recovery code don’t match.';
        throw new HttpError(422, 'wrong_recovery_code', message);
      }
      await clearLockout(database, credentials.email);
      const notice = { ...RECOVERY_NOTICE, recoveryCode: newRecoveryCode };
      const redirectUrl = await authorizationServer.issueCode(query, userId);
      return { page: renderRecoveryCodePage(notice, redirectUrl) };
    },
  });
};
