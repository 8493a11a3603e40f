import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../../http/HttpError';
import { authorizationRequestSchema, type AuthorizationServer } from '../AuthorizationServer';
import type { Form } from './forms';
import { renderFormPage } from './renderFormPage';
import { renderRecoveryCodePage, type RecoveryCodeNotice } from './renderRecoveryCodePage';

export const HTML_TYPE = 'text/html; charset=utf-8';

/** Identifies the user, or throws an HttpError whose message the form shows. */
type SubmitHandler<TValues> = (
  values: TValues,
  ipAddress: string,
) => Promise<{ userId: string; notice?: RecoveryCodeNotice }>;

/**
 * Registers GET and POST for form. A successful submission redirects to the app with an
 * authorization code, after showing the recovery code if handleSubmit returns one.
 */
export function registerForm<TValues>(
  server: FastifyInstance,
  authorizationServer: AuthorizationServer,
  form: Form<TValues>,
  handleSubmit: SubmitHandler<TValues>,
): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();
  const url = `/auth/${form.path}`;
  const querystring = authorizationRequestSchema.extend({
    redirect_uri: z.enum(authorizationServer.redirectUris, 'not in the allow-list'),
  });
  const pageSchema = {
    summary: `${form.title}: HTML form`,
    security: [],
    querystring,
    produces: ['text/html'],
    response: { default: z.string() },
  };
  const submissionSchema = {
    ...pageSchema,
    consumes: ['application/x-www-form-urlencoded'],
    body: z.record(z.string(), z.string()),
  };

  routes.get(url, { schema: pageSchema }, async (request, reply) =>
    reply.type(HTML_TYPE).send(renderFormPage(form, request.query)),
  );

  routes.post(url, { schema: submissionSchema }, async ({ body: values, query, ip }, reply) => {
    reply.type(HTML_TYPE);
    const parsed = form.schema.safeParse(values);
    if (!parsed.success) {
      const { fieldErrors } = z.flattenError(parsed.error);
      return reply.code(422).send(renderFormPage(form, query, { values, fieldErrors }));
    }

    try {
      const { userId, notice } = await handleSubmit(parsed.data, ip);
      const redirectUrl = await authorizationServer.issueCode(query, userId);
      if (notice === undefined) return reply.redirect(redirectUrl, 303);
      return renderRecoveryCodePage(notice, redirectUrl);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      reply.code(error.statusCode).headers(error.headers);
      return renderFormPage(form, query, { values, formError: error.message });
    }
  });
}
