import { html } from '@thrum/core/html';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import { deleteAccount } from '../../me/deleteAccount';
import { requireCredentials } from '../accounts';
import { deleteAccountForm } from './forms';
import { createPageErrorHandler, HTML_TYPE, PAGE_SCHEMA, registerForm } from './registerForm';
import { renderLayout } from './renderLayout';
import { renderPrivacyPage, type Operator } from './renderPrivacyPage';

const ACCOUNT_DELETED_PAGE = renderLayout(
  'Account deleted',
  html`<h1>Account deleted</h1>
    <p>
      A phone that is still signed in deletes its copy when it next connects. On a phone that is
      signed out, uninstall Thrum to delete the copy.
    </p>`,
);

/** The pages that the app stores link to. They need neither the app nor a token. */
export const publicPageRoutes: FastifyPluginAsync<{ operator: Operator }> = async (
  server,
  { operator },
) => {
  server.setErrorHandler(createPageErrorHandler('That didn’t work', 'Go back and try again.'));

  server.get(
    '/auth/privacy',
    { schema: { ...PAGE_SCHEMA, summary: 'Privacy: HTML page' } },
    async (_request, reply) => reply.type(HTML_TYPE).send(renderPrivacyPage(operator)),
  );

  registerForm(server, {
    form: deleteAccountForm,
    querySchema: z.object({}),
    async handleSubmit(credentials, { ipAddress }) {
      const userId = await requireCredentials(server, credentials, ipAddress);
      await deleteAccount(server.database, userId);
      return { page: ACCOUNT_DELETED_PAGE };
    },
  });
};
