// Zod's v3 edition, because Metro cannot shake the 450 KB that v4 would add to the app.
import * as z from 'zod/v3';
import { BANK_LIMITS } from './limits';
import { isWebLink } from './link';

const { idLength, imageBytes, maxOptions, minOptions, questions, textLength } = BANK_LIMITS;

function filled(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'is blank').max(maxLength, `is over ${maxLength} characters`);
}

/** A field that a file may leave out or set to null. */
function optional<Output, Input, Fallback extends Output | null>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  fallback: Fallback,
): z.ZodType<Output | (Fallback & null), z.ZodTypeDef, Input | null | undefined> {
  return schema.nullish().transform(value => value ?? (fallback as Output));
}

/** Decoders stop at the first "=". */
function decodedBytes(dataUrl: string): number {
  const [base64 = ''] = dataUrl.slice(dataUrl.indexOf(',') + 1).split('=');
  return Math.floor((base64.length * 3) / 4);
}

const id = filled(idLength);
const text = filled(textLength);
const link = text.refine(isWebLink, 'is not an http or https link');
const dateOrTime = z
  .string()
  .date()
  .or(z.string().datetime({ offset: true }));
const isoDate = text.refine(
  value => dateOrTime.safeParse(value).success,
  'is not an ISO date such as 2027-01-31',
);
const integer = z
  .number()
  .int()
  .max(2 ** 31 - 1);
const image = z
  .string()
  .regex(/^data:image\/[\w.+-]+;base64,/, 'is not a base64 data URL of an image')
  .refine(dataUrl => decodedBytes(dataUrl) <= imageBytes, 'is over 1 MB');

const categorySchema = z.object({ id, title: text, sortOrder: integer });

const topicSchema = z.object({
  id,
  categoryId: optional(id, null),
  title: text,
  sortOrder: integer,
  extra: optional(z.boolean(), false),
});

const options = z
  .array(text)
  .min(minOptions, `are fewer than ${minOptions}`)
  .max(maxOptions, `are more than ${maxOptions}`);

const wordingSchema = z.object({
  text,
  options,
  correctIndex: integer,
  fixedOrder: optional(z.boolean(), false),
});

export const questionSchema = z.object({
  id,
  categoryId: optional(id, null),
  topicId: id,
  number: integer,
  label: optional(text, null),
  text,
  imageUrl: optional(text, null),
  options,
  correctIndex: integer,
  explanation: text,
  lawRefId: optional(id, null),
  provisionId: optional(id, null),
  fixedOrder: optional(z.boolean(), false),
  formerAnswer: optional(text, null),
  revision: optional(integer.nonnegative(), 0),
  examWording: optional(wordingSchema, null),
  termIds: optional(z.array(id), []),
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
  aliases: optional(z.array(text), []),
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
  keywords: optional(z.array(text), []),
  relatedIds: optional(z.array(id), []),
});

const termSchema = z.object({ id, term: text, meaning: text, provisionId: optional(id, null) });

const guideSectionSchema = z.object({ title: text, text, topicId: optional(id, null) });

const ticketSchema = z.object({ number: integer.positive(), questionIds: z.array(id) });

/** What a bank file and its manifest both state. */
export const headerSchema = z.object({
  id,
  version: integer.positive(),
  publishedAt: isoDate,
  examQuestionCount: integer.positive(),
  examMaxErrors: integer.nonnegative(),
  examTimeLimitSec: integer.positive(),
});

export const bankSchema = headerSchema.extend({
  format: optional(integer.positive(), 1),
  about: optional(text, null),
  lawAsOf: optional(isoDate, null),
  examNote: optional(text, null),
  categories: z.array(categorySchema).min(1, 'are missing'),
  topics: z.array(topicSchema),
  questions: z.array(questionSchema).max(questions, `are more than ${questions}`),
  lawDocs: z.array(lawDocSchema),
  provisions: optional(z.array(provisionSchema), []),
  glossary: optional(z.array(termSchema), []),
  guide: optional(z.array(guideSectionSchema), []),
  tickets: optional(z.array(ticketSchema), []),
  images: optional(z.record(z.string(), image), {}),
});

export const manifestSchema = headerSchema.extend({
  checksum: z.string().toLowerCase(),
  downloadUrl: link,
  size: optional(integer.positive(), null),
});

export type Bank = z.output<typeof bankSchema>;
/** A bank as it is written, before the fields that it leaves out are filled in. */
export type BankFile = z.input<typeof bankSchema>;
export type BankHeader = z.output<typeof headerSchema>;
export type BankManifest = z.output<typeof manifestSchema>;
export type Category = z.output<typeof categorySchema>;
export type Topic = z.output<typeof topicSchema>;
export type Question = z.output<typeof questionSchema>;
/** One way to ask a question. A question is itself its first wording. */
export type Wording = z.output<typeof wordingSchema>;
export type LawDoc = z.output<typeof lawDocSchema>;
export type LawChange = z.output<typeof lawChangeSchema>;
export type Provision = z.output<typeof provisionSchema>;
export type Term = z.output<typeof termSchema>;
export type GuideSection = z.output<typeof guideSectionSchema>;
export type Ticket = z.output<typeof ticketSchema>;
