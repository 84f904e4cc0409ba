// The field types and limits that release 1.0.0 holds a bank file to. It is on people's phones,
// so this shares nothing with today's schema and never changes.
import * as z from 'zod';

const id = z.string().trim().min(1).max(100);
const text = z.string().trim().min(1).max(4000);
const link = text.regex(/^https?:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i);
const date = z.iso.date().or(z.iso.datetime({ offset: true }));
const integer = z.int32();
const flag = z.boolean();
const image = z
  .string()
  .regex(/^data:image\/[\w.+-]+;base64,/)
  .refine(dataUrl => Buffer.byteLength(dataUrl.split(',')[1], 'base64') <= 2 ** 20);

function object(required, optional = {}) {
  const nullish = Object.entries(optional).map(([key, type]) => [key, type.nullish()]);
  return z.looseObject({ ...required, ...Object.fromEntries(nullish) });
}

const question = object(
  {
    id,
    topicId: id,
    number: integer,
    text,
    options: text.array().min(2).max(6),
    correctIndex: integer,
    explanation: text,
  },
  {
    categoryId: id,
    label: text,
    imageUrl: text,
    lawRefId: id,
    provisionId: id,
    fixedOrder: flag,
    formerAnswer: text,
    revision: integer.min(0),
  },
);

const lawDoc = object(
  { id, title: text, description: text, url: link },
  { shortTitle: text, officialUrl: link, edition: text, caveat: text },
);

const provision = object(
  { id, lawDocId: id, citation: text, title: text, summary: text },
  {
    url: link,
    mustRead: flag,
    caveat: text,
    change: object({ since: date, before: text, now: text }),
  },
);

export const firstReleaseSchema = object(
  {
    id,
    version: integer.min(1),
    publishedAt: date,
    examQuestionCount: integer.min(1),
    examMaxErrors: integer.min(0),
    examTimeLimitSec: integer.min(1),
    categories: object({ id, title: text, sortOrder: integer }).array().min(1),
    topics: object(
      { id, title: text, sortOrder: integer },
      { categoryId: id, extra: flag },
    ).array(),
    questions: question.array().max(10_000),
    lawDocs: lawDoc.array(),
  },
  {
    format: z.literal(1),
    about: text,
    lawAsOf: date,
    provisions: provision.array(),
    images: z.record(z.string(), image),
  },
).refine(bank => Buffer.byteLength(JSON.stringify(bank, null, 2)) < 30 * 2 ** 20, 'is over 30 MB');
