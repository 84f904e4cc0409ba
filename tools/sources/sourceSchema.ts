// The shape of the YAML sources. What their values may be is for the bank's own schema to say.
import * as z from 'zod';

const text = z.string();
const optionalText = text.nullable().default(null);
const wholeNumber = text.regex(/^\d+$/, 'must be a whole number').transform(Number);
const texts = z.array(text).default([]);
const flag = z.stringbool('must be true or false').default(false);

/** A list whose items are read one by one afterwards. */
export const listSource = z.array(z.unknown());

export const settingsSource = z.strictObject({
  id: text,
  version: wholeNumber,
  publishedAt: text,
  lawAsOf: optionalText,
  examQuestionCount: wholeNumber,
  examMaxErrors: wholeNumber,
  examTimeLimitSec: wholeNumber,
  categories: z.array(z.strictObject({ id: text, title: text })),
  about: optionalText,
  examNote: optionalText,
});

export const topicSource = z.strictObject({
  title: text,
  category: optionalText,
  extra: flag,
  questions: listSource.min(1, 'are missing'),
});

const optionSource = z
  .union(
    [z.strictObject({ right: text }), z.strictObject({ wrong: text })],
    'must be either "right: text" or "wrong: text"',
  )
  .transform(option =>
    'right' in option
      ? { text: option.right, isRight: true }
      : { text: option.wrong, isRight: false },
  );

const optionsSource = z.array(optionSource).superRefine((options, context) => {
  const rightCount = options.filter(option => option.isRight).length;
  if (rightCount !== 1) {
    context.addIssue(`exactly one must be "right", but ${rightCount} are`);
  }
});

const wordingSource = z.strictObject({
  text,
  options: optionsSource,
  fixedOrder: flag,
  imported: flag,
});

export const questionSource = z.strictObject({
  id: text,
  label: optionalText,
  text,
  image: optionalText,
  options: optionsSource,
  explanation: text,
  provision: optionalText,
  formerAnswer: optionalText,
  fixedOrder: flag,
  revision: wholeNumber.default(0),
  examWording: wordingSource.nullable().default(null),
  terms: texts,
  imported: flag,
  rewordedFrom: texts,
});

export const lawDocSource = z.strictObject({
  id: text,
  title: text,
  shortTitle: optionalText,
  description: text,
  url: text,
  officialUrl: optionalText,
  edition: optionalText,
  caveat: optionalText,
  aliases: texts,
});

const changeSource = z.strictObject({ since: text, before: text, now: text });

export const provisionSource = z.strictObject({
  id: text,
  citation: text,
  title: text,
  summary: text,
  url: optionalText,
  mustRead: flag,
  caveat: optionalText,
  change: changeSource.nullable().default(null),
  keywords: texts,
  related: texts,
});

export const termSource = z.strictObject({
  id: text,
  term: text,
  meaning: text,
  provision: optionalText,
});

export const guideSectionSource = z.strictObject({ title: text, text, topic: optionalText });

export const ticketSource = z.strictObject({
  number: wholeNumber,
  questions: z.array(text),
  imported: flag,
});

export const KNOWN_KEYS = [
  settingsSource,
  topicSource,
  ...optionSource.in.options,
  questionSource,
  lawDocSource,
  changeSource,
  provisionSource,
  termSource,
  guideSectionSource,
  ticketSource,
].flatMap(({ shape }) => Object.keys(shape));
