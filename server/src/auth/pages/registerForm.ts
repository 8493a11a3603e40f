import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { handleError } from '../../http/errorHandler';
import { HttpError } from '../../http/HttpError';
import type { AuthorizationRequest } from '../AuthorizationServer';
import type { Form } from './forms';
import { renderErrorPage } from './renderErrorPage';
import { renderFormPage } from './renderFormPage';

export const HTML_TYPE = 'text/html; charset=utf-8';

export const PAGE_SCHEMA = {
  security: [],
  produces: ['text/html'],
  response: { default: z.string() },
};

interface FormRoute<TValues, TQuery> {
  form: Form<TValues>;
  querySchema: z.ZodType<TQuery>;
  /** Returns the next page or a redirect, or throws an HttpError whose message the form shows. */
  handleSubmit(
    values: TValues,
    context: { query: TQuery; ipAddress: string },
  ): Promise<{ page: string } | { redirectUrl: string }>;
}

/** Registers GET and POST for form, under /auth/. */
export function registerForm<TValues, TQuery extends Partial<AuthorizationRequest>>(
  server: FastifyInstance,
  { form, querySchema, handleSubmit }: FormRoute<TValues, TQuery>,
): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();
  const url = `/auth/${form.path}`;
  const querystring: z.ZodType<Partial<AuthorizationRequest>> = querySchema;
  const pageSchema = { ...PAGE_SCHEMA, summary: `${form.title}: HTML form`, querystring };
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
    const parseResult = form.schema.safeParse(values);
    if (!parseResult.success) {
      const { fieldErrors } = z.flattenError(parseResult.error);
      return reply.code(422).send(renderFormPage(form, query, { values, fieldErrors }));
    }

    try {
      const context = { query: querySchema.parse(query), ipAddress: ip };
      const outcome = await handleSubmit(parseResult.data, context);
      return 'page' in outcome ? outcome.page : reply.redirect(outcome.redirectUrl, 303);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      reply.code(error.statusCode).headers(error.headers);
      return renderFormPage(form, query, { values, formError: error.message });
    }
  });
}

/** Returns an error handler that answers in HTML, with title and advice for a 4xx status. */
export function createPageErrorHandler(
  title: string,
  advice: string,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => string {
  return (error, request, reply) => {
    const { message } = handleError(error, request, reply);
    reply.type(HTML_TYPE);
    if (reply.statusCode >= 500) return renderErrorPage('Thrum can’t do this right now', message);
    return renderErrorPage(title, advice, message);
  };
}
