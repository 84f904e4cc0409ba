import * as z from 'zod';
import { isWebLink } from '../src/domain/bank/link';

const DATABASE_URL_HINT =
  "must be set to PostgreSQL's address, such as postgres://user:password@localhost/desyatka";
const PORT_HINT = 'must be a number from 0 to 65535';

export const databaseSettings = z.object({
  DATABASE_URL: z.string(DATABASE_URL_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_URL_HINT),
});

export const serverSettings = databaseSettings.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_HINT).int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z
    .string()
    .refine(
      url => isWebLink(url) && !/[?#]/.test(url),
      'must be an http or https address with no query, such as https://bank.example.org',
    )
    .transform(url => url.replace(/\/+$/, ''))
    .optional(),
});

/** Reads the environment, where a variable that is left blank counts as not set. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const variables = Object.entries(process.env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = schema.safeParse(Object.fromEntries(variables));
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(issue => `${issue.path} ${issue.message}`).join('\n'));
  }
  return parsed.data;
}
