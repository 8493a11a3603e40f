import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import type { FastifyError, FastifyPluginAsync, FastifyReply, FastifyRequest } from 'fastify';
import { handleError } from '../../http/errorHandler';
import { HttpError } from '../../http/HttpError';
import { createAccount, recoverAccount, verifyCredentials } from '../accounts';
import type { AuthorizationServer } from '../AuthorizationServer';
import { recoveryForm, signInForm, signUpForm } from './forms';
import { HTML_TYPE, registerForm } from './registerForm';
import { renderErrorPage } from './renderErrorPage';

const ASSET_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));

const SIGN_UP_NOTICE = {
  title: 'Account created',
  message: 'Save your recovery code in a password manager, or write it down somewhere safe.',
};
const RECOVERY_NOTICE = {
  title: 'Password changed',
  message: 'Your other phones are signed out. Save this code, because the old one no longer works.',
};

function handlePageError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): string {
  const { message } = handleError(error, request, reply);
  reply.type(HTML_TYPE);
  if (reply.statusCode >= 500) return renderErrorPage('Can’t sign in right now', message);
  return renderErrorPage(
    'This sign-in link doesn’t work',
    'Close this page and tap Sign in again in Thrum.',
    message,
  );
}

export const pageRoutes: FastifyPluginAsync<{ authorizationServer: AuthorizationServer }> = async (
  server,
  { authorizationServer },
) => {
  const { database, attemptLimiter } = server;
  server.setErrorHandler(handlePageError);
  await server.register(staticFiles, {
    root: ASSET_DIRECTORY,
    prefix: '/auth/assets/',
    wildcard: false,
  });

  registerForm(server, authorizationServer, signInForm, async (credentials, ipAddress) => {
    const userId = await attemptLimiter.runAttempt(
      { secretType: 'password', account: credentials.email, ipAddress },
      () => verifyCredentials(database, credentials),
    );
    if (userId === null) {
      throw new HttpError(422, 'wrong_credentials', 'That email and password don’t match.');
    }
    return { userId };
  });

  registerForm(server, authorizationServer, signUpForm, async (credentials, ipAddress) => {
    await attemptLimiter.countSignUp(ipAddress);
    const account = await attemptLimiter.runAttempt(
      { secretType: 'password', account: credentials.email, ipAddress },
      () => createAccount(database, credentials),
    );
    if (account === null) {
      throw new HttpError(
        409,
        'email_taken',
        'That email already has an account. Sign in instead.',
      );
    }
    return {
      userId: account.userId,
      notice: { ...SIGN_UP_NOTICE, recoveryCode: account.recoveryCode },
    };
  });

  registerForm(
    server,
    authorizationServer,
    recoveryForm,
    async ({ recoveryCode, ...credentials }, ipAddress) => {
      const account = await attemptLimiter.runAttempt(
        { secretType: 'recovery_code', account: credentials.email, ipAddress },
        () => recoverAccount(database, credentials, recoveryCode),
      );
      if (account === null) {
        throw new HttpError(
          422,
          'wrong_recovery_code',
          'That email and recovery code don’t match.',
        );
      }
      return {
        userId: account.userId,
        notice: { ...RECOVERY_NOTICE, recoveryCode: account.recoveryCode },
      };
    },
  );
};
