import * as z from 'zod';
import { isWebLink } from '../link';
import { BANK_LIMITS } from './limits';

const { idLength, imageBytes, maxOptions, minOptions, questions, textLength } = BANK_LIMITS;

function filled(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'is blank').max(maxLength, `is over ${maxLength} characters`);
}

/** A field that a file may leave out or set to null. */
function optional<Schema extends z.ZodType, Fallback extends z.output<Schema> | null>(
  schema: Schema,
  fallback: Fallback,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<Schema>>,
  z.ZodType<z.output<Schema> | (Fallback & null)>
> {
  return schema.nullish().transform(value => value ?? (fallback as z.output<Schema>));
}

function decodedBytes(dataUrl: string): number {
  const [base64 = ''] = dataUrl.slice(dataUrl.indexOf(',') + 1).split('=');
  return Math.floor((base64.length * 3) / 4);
}

const id = filled(idLength);
const text = filled(textLength);
const link = text.refine(isWebLink, 'is not an http or https link');
const isoDate = z.union(
  [z.iso.date(), z.iso.datetime({ offset: true })],
  'is not an ISO date such as 2027-01-31',
);
const image = z
  .string()
  .regex(/^data:image\/[\w.+-]+;base64,/, 'is not a base64 data URL of an image')
  .refine(dataUrl => decodedBytes(dataUrl) <= imageBytes, 'is over 1 MB');

const categorySchema = z.object({ id, title: text, sortOrder: z.int() });

const topicSchema = z.object({
  id,
  categoryId: optional(id, null),
  title: text,
  sortOrder: z.int(),
  extra: optional(z.boolean(), false),
});

const questionSchema = z.object({
  id,
  categoryId: optional(id, null),
  topicId: id,
  number: z.int(),
  label: optional(text, null),
  text,
  imageUrl: optional(text, null),
  options: z
    .array(text)
    .min(minOptions, `are fewer than ${minOptions}`)
    .max(maxOptions, `are more than ${maxOptions}`),
  correctIndex: z.int(),
  explanation: text,
  lawRefId: optional(id, null),
  provisionId: optional(id, null),
  fixedOrder: optional(z.boolean(), false),
  formerAnswer: optional(text, null),
  revision: optional(z.int().nonnegative(), 0),
});

const lawDocSchema = z.object({
  id,
  title: text,
  shortTitle: optional(text, null),
  description: text,
  url: link,
  officialUrl: optional(link, null),
  edition: optional(text, null),
  caveat: optional(text, null),
});

const lawChangeSchema = z.object({ since: isoDate, before: text, now: text });

const provisionSchema = z.object({
  id,
  lawDocId: id,
  citation: text,
  title: text,
  summary: text,
  url: optional(link, null),
  mustRead: optional(z.boolean(), false),
  caveat: optional(text, null),
  change: optional(lawChangeSchema, null),
});

/** What a bank file and its manifest both state. */
export const headerSchema = z.object({
  id,
  version: z.int32().positive(),
  publishedAt: isoDate,
  examQuestionCount: z.int32().positive(),
  examMaxErrors: z.int32().nonnegative(),
  examTimeLimitSec: z.int32().positive(),
});

export const bankSchema = headerSchema.extend({
  format: optional(z.int().positive(), 1),
  about: optional(text, null),
  lawAsOf: optional(isoDate, null),
  categories: z.array(categorySchema).min(1, 'are missing'),
  topics: z.array(topicSchema),
  questions: z.array(questionSchema).max(questions, `are more than ${questions}`),
  lawDocs: z.array(lawDocSchema),
  provisions: optional(z.array(provisionSchema), []),
  images: optional(z.record(z.string(), image), {}),
});

export const manifestSchema = headerSchema.extend({
  checksum: z.string().toLowerCase(),
  downloadUrl: link,
  size: optional(z.int().positive(), null),
});

export type Bank = z.output<typeof bankSchema>;
/** A bank as it is written, before the fields that it leaves out are filled in. */
export type BankFile = z.input<typeof bankSchema>;
export type BankHeader = z.output<typeof headerSchema>;
export type BankManifest = z.output<typeof manifestSchema>;
export type Category = z.output<typeof categorySchema>;
export type Topic = z.output<typeof topicSchema>;
export type Question = z.output<typeof questionSchema>;
export type LawDoc = z.output<typeof lawDocSchema>;
export type LawChange = z.output<typeof lawChangeSchema>;
export type Provision = z.output<typeof provisionSchema>;
