import path from 'node:path';
import * as z from 'zod';
import type { Bank, Wording } from '../../../src/domain/bank/schema';
import { rightTextOf, wordingOf } from '../../../src/domain/bank/wording';
import type { Sourced } from '../../sources/source';
import { SourceFolder } from '../../sources/sourceFolder';
import { listSource, questionSource, ticketSource } from '../../sources/sourceSchema';
import { listProblems } from '../../text';
import { needFixedOrder } from '../fixedOrder';
import { isSameWording, type Ticket } from '../list';
import { contradicts, wordingsOfToday } from '../matching/answers';
import { tally } from '../tally';

const blankable = z
  .string()
  .nullish()
  .transform(text => text || undefined);

const draftSchema = z.strictObject({ items: listSource, tickets: listSource.optional() });

const itemSchema = z.strictObject({
  number: z.string(),
  text: z.string(),
  // Read only once the item is to be applied, since a flagged one may have no right option yet.
  options: listSource,
  match: blankable,
  flag: blankable,
  answer: z.enum(['same', 'changed', 'former'], 'must be "same", "changed" or "former"').optional(),
  topic: blankable,
  explanation: blankable,
  provision: blankable,
});

const wordingSchema = z
  .object({ text: z.string().min(1, 'is blank'), options: questionSource.shape.options })
  .transform(({ text, options }) => ({
    text,
    options: options.map(option => option.text),
    correctIndex: options.findIndex(option => option.isRight),
    fixedOrder: needFixedOrder(options.map(option => option.text)),
  }));

const ticketSchema = z.strictObject({
  number: ticketSource.shape.number,
  items: z.array(z.string()),
  flag: blankable,
});

type DraftItem = z.output<typeof itemSchema>;
export type ReadyItem = Omit<DraftItem, 'options'> & Wording;

export interface Draft {
  ready: ReadyItem[];
  waiting: DraftItem[];
  tickets: z.output<typeof ticketSchema>[];
}

function isReady({ flag, match, topic, explanation }: DraftItem): boolean {
  return !flag && Boolean(match || (topic && explanation));
}

function checkReferences(
  { value: item, source }: Sourced<ReadyItem>,
  bank: Bank,
  matches: Map<string, number>,
): void {
  const references = { match: 'questions', topic: 'topics', provision: 'provisions' } as const;
  for (const [key, collection] of Object.entries(references)) {
    const id = item[key as keyof typeof references];
    if (id && !bank[collection].some(each => each.id === id)) {
      source.report(`"${id}" is not among the ${collection}`, [key]);
    }
  }
  if (item.match && matches.get(item.match) !== 1) {
    source.report(`another item matches "${item.match}" too; keep one`, ['match']);
  }
  if (item.match && item.topic) {
    source.report('has both a match and a topic; a new question takes no match');
  }
}

/** A deleted flag is not enough for an item that plainly contradicts its match. */
function checkAnswer({ value: item, source }: Sourced<ReadyItem>, { questions }: Bank): void {
  const question = questions.find(({ id }) => id === item.match);
  if (item.answer === 'changed' && !item.explanation) {
    source.report('a changed answer needs a new explanation');
  }
  if (!question || item.answer || isSameWording(item, wordingOf(question, 'exam'))) {
    return;
  }
  // Where there is a former answer, the app shows today's beside every verdict.
  if (!question.formerAnswer && contradicts(item, wordingsOfToday(question))) {
    source.report(
      `it keys «${rightTextOf(item)}», and we key «${rightTextOf(question)}»: ` +
        'add "answer: changed", "answer: former" or "answer: same"',
    );
  }
}

function checkTicket({ value, source }: Sourced<Ticket>, numbers: Map<string, number>): void {
  value.items.forEach((number, index) => {
    const count = numbers.get(number) ?? 0;
    if (count !== 1) {
      source.report(`${count} items have the number ${number}`, ['items', index]);
    }
  });
}

/** Throws with every fault in what is to be applied, each with its line in the draft. */
export function readDraft(file: string, bank: Bank): Draft {
  const folder = new SourceFolder(path.dirname(file));
  const draft = folder.yaml(path.basename(file))?.read(draftSchema)?.source;
  const items = draft?.readEach('item', itemSchema, 'items') ?? [];
  const tickets = draft?.readEach('ticket', ticketSchema, 'tickets') ?? [];

  const numbers = tally(items.map(({ value }) => value.number));
  tickets.filter(({ value }) => !value.flag).forEach(ticket => checkTicket(ticket, numbers));

  const applied = items.filter(({ value }) => isReady(value));
  const matches = tally(applied.flatMap(({ value }) => value.match ?? []));
  const ready = applied.flatMap(({ value, source }) => {
    const wording = source.read(wordingSchema);
    return wording ? { value: { ...value, ...wording.value }, source } : [];
  });
  for (const item of ready) {
    checkReferences(item, bank, matches);
    checkAnswer(item, bank);
  }

  const { problems } = folder;
  if (problems.length > 0) {
    throw new Error(listProblems('The draft has', problems));
  }
  return {
    ready: ready.map(({ value }) => value),
    waiting: items.map(({ value }) => value).filter(item => !isReady(item)),
    tickets: tickets.map(({ value }) => value),
  };
}
