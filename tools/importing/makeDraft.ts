import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { ticketPool } from '../../src/domain/bank/consistency';
import type { Bank } from '../../src/domain/bank/schema';
import { wordingOf } from '../../src/domain/bank/wording';
import { compileBank } from '../sources/compileBank';
import { counted, section } from '../text';
import { draftText, type FlaggedTicket } from './draftText';
import { excerpt, isSameWording, type Ticket } from './list';
import { matchItems, type MatchedItem } from './matching/matchItems';
import { mergeRepeats } from './matching/repeats';
import { readList } from './reading/readList';

interface DraftRequest {
  file: string;
  out: string;
  sources: string;
  encoding?: string;
}

function flagOf({ items }: Ticket, { examQuestionCount }: Bank): string | undefined {
  const repeated = items.filter((number, index) => items.indexOf(number) < index);
  if (repeated.length > 0) {
    return `It asks ${repeated.join(' and ')} twice: put another item in its place.`;
  }
  return items.length === examQuestionCount
    ? undefined
    : `It has ${counted(items.length, 'item')}, and an exam has ${examQuestionCount}.`;
}

function describeMatches(items: MatchedItem[], tickets: FlaggedTicket[], bank: Bank): string[] {
  const quote = ({ number, text }: MatchedItem): string => `${number}: ${excerpt(text)}`;
  const matched = new Set(items.flatMap(item => item.match ?? []));
  const reworded = items.filter(
    item => item.match && !isSameWording(item, wordingOf(item.match, 'exam')),
  );
  const sameCount = matched.size - reworded.length;
  return [
    `Matched ${matched.size}, of which ${sameCount} already read as in our exams.`,
    // At a first import they all differ, which is no news.
    ...section('Worded differently', sameCount > 0 ? reworded.map(quote) : []),
    ...section('Items that match nothing', items.filter(item => !item.match).map(quote)),
    ...section(
      'Our questions that the list lacks',
      ticketPool(bank)
        .filter(question => !matched.has(question))
        .map(({ id, text }) => `${id}: ${excerpt(text)}`),
    ),
    ...section('Flagged, to look at first', [
      ...items.flatMap(({ number, place, match, flags }) =>
        flags.length > 0
          ? `${number} (${place})${match ? ` → ${match.id}` : ''}: ${flags.join(' ')}`
          : [],
      ),
      ...tickets.flatMap(({ number, flag }) => (flag ? `ticket ${number}: ${flag}` : [])),
    ]),
  ];
}

/** Writes the draft of a list, and gives the report on it. The sources are only read. */
export async function makeDraft({ file, out, sources, encoding }: DraftRequest): Promise<string> {
  const bank = compileBank(sources);
  const list = await readList(file, encoding, JSON.stringify([bank.questions, bank.provisions]));
  const merged = mergeRepeats(list.items);
  const items = matchItems(merged.items, bank);
  const tickets = merged.tickets.map(ticket => ({ ...ticket, flag: flagOf(ticket, bank) }));

  const draft = draftText(items, tickets);
  if (existsSync(out) && readFileSync(out, 'utf8') !== draft) {
    throw new Error(`${out} exists, and may hold a review. Delete it, or name another --out.`);
  }
  writeFileSync(out, draft);

  const inTickets = tickets.length > 0 ? ` in ${counted(tickets.length, 'ticket')}` : '';
  const { repeats } = merged;
  return [
    `Read ${counted(list.items.length, 'item')}${inTickets}.`,
    ...(repeats.length > 0
      ? [`Merged ${counted(repeats.length, 'repeat')}: ${repeats.join(', ')}.`]
      : []),
    ...section('Could not read', list.problems),
    ...describeMatches(items, tickets, bank),
    `Wrote ${out} with ${counted(items.length, 'item')}.`,
  ].join('\n');
}
