import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Bank } from '../../../src/domain/bank/schema';
import { rightTextOf, wordingOf } from '../../../src/domain/bank/wording';
import { compileBank } from '../../sources/compileBank';
import { counted, section } from '../../text';
import { isSameWording } from '../list';
import { seemsToDisagree, wordingsOfToday } from '../matching/answers';
import { fieldsOfMatch, fieldsOfNew } from './questionFields';
import { readDraft, type Draft, type ReadyItem } from './readDraft';
import { SourceEdits } from './sourceEdits';

interface ApplyRequest {
  draft: string;
  sources: string;
  /** The version last built, which users may have. By default, that of the sources. */
  builtVersion?: number;
}

interface Outcome {
  number: string;
  id: string;
  isWritten: boolean;
  /** What the maintainer should know of the question before publishing. */
  note?: string;
}

function applyItem(item: ReadyItem, bank: Bank, edits: SourceEdits): Outcome {
  const { number, match, topic = '', answer } = item;
  const question = bank.questions.find(each =>
    match ? each.id === match : isSameWording(item, wordingOf(each, 'exam')),
  );
  if (!question) {
    // Random, since a number might be that of a retired question and bring back its progress.
    const id = `${topic}-${randomUUID().slice(0, 8)}`;
    edits.file(`topics/${topic}`).setItem('id', id, fieldsOfNew(item));
    return { number, id, isWritten: true, note: 'a new question' };
  }

  const { id, topicId } = question;
  const fields = fieldsOfMatch(item, question);
  edits.file(`topics/${topicId}`).setItem('id', id, fields);
  const outcome = { number, id, isWritten: Object.values(fields).some(each => each !== undefined) };
  if (fields.revision) {
    return { ...outcome, note: 'its revision rose, so users will learn it afresh' };
  }
  const isUnexplained = fields.examWording && !answer && !question.formerAnswer;
  return isUnexplained && seemsToDisagree(item, wordingsOfToday(question))
    ? { ...outcome, note: `«${rightTextOf(item)}» is taken to mean «${rightTextOf(question)}»` }
    : outcome;
}

/** Gives how many it wrote, and why it left out the others. */
function applyTickets(
  { tickets }: Draft,
  outcomes: Outcome[],
  bank: Bank,
  edits: SourceEdits,
): { writtenCount: number; leftOut: string[] } {
  const ids = new Map(outcomes.map(({ number, id }) => [number, id]));
  const leftOut: string[] = [];
  let writtenCount = 0;
  for (const { number, items, flag } of tickets) {
    const awaited = items.filter(item => !ids.has(item));
    const questions = items.map(item => ids.get(item));
    const present = bank.tickets.find(ticket => ticket.number === number);
    if (flag || awaited.length > 0) {
      leftOut.push(`ticket ${number}: ${flag ? 'flagged' : `waits for ${awaited.join(', ')}`}`);
    } else if (!isDeepStrictEqual(questions, present?.questionIds)) {
      edits.file('tickets').setItem('number', number, { questions, imported: true });
      writtenCount++;
    }
  }
  return { writtenCount, leftOut };
}

function describeWaiting({ waiting }: Draft): string[] {
  const reasons = {
    flagged: waiting.filter(item => item.flag),
    'in need of a match, or of a topic and an explanation': waiting.filter(item => !item.flag),
  };
  return Object.entries(reasons).flatMap(([reason, items]) =>
    items.length > 0
      ? `${counted(items.length, 'item')} ${reason}: ${items.map(item => item.number).join(', ')}`
      : [],
  );
}

/** Writes a reviewed draft into the sources, and gives the report on it. */
export function applyDraft({ draft: file, sources, builtVersion }: ApplyRequest): string {
  const bank = compileBank(sources);
  const draft = readDraft(file, bank);
  const edits = new SourceEdits(sources);
  const outcomes = draft.ready.map(item => applyItem(item, bank, edits));
  const written = outcomes.filter(outcome => outcome.isWritten);
  const tickets = applyTickets(draft, outcomes, bank, edits);
  const leftOut = [...describeWaiting(draft), ...tickets.leftOut].map(line => `Left out ${line}.`);
  if (written.length + tickets.writtenCount === 0) {
    return ['Nothing to change.', ...leftOut].join('\n');
  }

  const version = Math.max(bank.version, (builtVersion ?? bank.version) + 1);
  if (version > bank.version) {
    edits.file('bank').set({ version });
  }
  edits.save();
  const counts = [counted(written.length, 'question'), counted(tickets.writtenCount, 'ticket')];
  return [
    `Wrote ${counts.join(' and ')} into ${sources}, as version ${version}.`,
    ...section(
      'Worth a look',
      written.flatMap(({ number, id, note }) => (note ? `${number} → ${id}: ${note}` : [])),
    ),
    ...leftOut,
    'See that "about" and "examNote" in bank.yaml still hold, then: npm run bank:build',
  ].join('\n');
}
