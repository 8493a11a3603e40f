import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { z } from 'zod';

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const countSchema = z.coerce.number().int().min(1);
const portSchema = z.coerce.number().int().min(0).max(65_535);
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected an IP address or a CIDR range',
);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('required, as postgres://USER:PASSWORD@HOST:5432/DATABASE')
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  REDIRECT_URIS: createListSchema(z.url()).optional(),
  TRUSTED_PROXIES: createListSchema(proxySchema).optional(),
  SIGN_UP: z.enum(['open', 'closed']).default('open'),
  RECEIPT_SECRET: z.string().min(32).optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  ANALYSIS_WORKERS: countSchema.optional(),
  MAX_PENDING_ANALYSES: countSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

type Environment = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. Throws an error that names every invalid variable. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const entries = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parseResult = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!parseResult.success)
    throw new Error(`invalid environment\n${z.prettifyError(parseResult.error)}`);
  return parseResult.data;
}

/** Returns a value that no backup holds. The random one lasts only as long as this process. */
export function getReceiptSecret({ RECEIPT_SECRET, DATABASE_URL }: Environment): string {
  return RECEIPT_SECRET ?? (new Client(DATABASE_URL).password || randomUUID());
}
