import {
  changedFields,
  diffById,
  diffQuestions,
  isRevised,
  type Change,
} from '../../src/domain/bank/diff';
import type { Bank, Provision, Question } from '../../src/domain/bank/schema';
import { outline, section } from '../text';
import { changedAnswers, describeAnswer, nameOf } from './answers';

const EXAM_RULES = ['examQuestionCount', 'examMaxErrors', 'examTimeLimitSec'] as const;
const DETAILS = ['id', 'publishedAt', 'lawAsOf', 'about', 'examNote'] as const;
type Setting = (typeof EXAM_RULES | typeof DETAILS)[number];

function describeSettings({ before, after }: Change<Bank>, fields: readonly Setting[]): string[] {
  return fields
    .filter(field => before[field] !== after[field])
    .map(field => `${field}: ${before[field] ?? 'none'} → ${after[field] ?? 'none'}`);
}

function withText(question: Question): string {
  return `${nameOf(question)}: ${question.text}`;
}

function fieldsOf(change: Change<Question>): string[] {
  const [before, after] = [change.before.examWording, change.after.examWording];
  return changedFields(change)
    .filter(field => field !== 'number')
    .flatMap(field =>
      field === 'examWording' && before && after
        ? changedFields({ before, after }).map(part => `${field}.${part}`)
        : field,
    );
}

function describeQuestion(change: Change<Question>): string {
  const notes = changedAnswers(change).flatMap(describeAnswer);
  if (isRevised(change)) {
    notes.push('revision raised: users will learn this question afresh');
  } else if (notes.length > 0) {
    notes.push('revision not raised: users keep their progress');
  }
  return outline(`${nameOf(change.after)}: ${fieldsOf(change).join(', ')}`, notes);
}

function questionsToRecheck({ id }: Provision, { questions }: Bank): string[] {
  return questions
    .filter(question => question.provisionId === id)
    .map(question => `recheck ${withText(question)}`);
}

function describeItems<Item extends { id: string }>(
  older: Item[],
  newer: Item[],
  notesOnChanged: (item: Item) => string[] = () => [],
): string[] {
  const { added, changed, removed } = diffById(older, newer);
  return [
    ...added.map(({ id }) => `added ${id}`),
    ...changed.map(change =>
      outline(
        `changed ${change.after.id}: ${changedFields(change).join(', ')}`,
        notesOnChanged(change.after),
      ),
    ),
    ...removed.map(({ id }) => `removed ${id}`),
  ];
}

function imagesOf({ images }: Bank): { id: string; picture: string }[] {
  return Object.entries(images).map(([id, picture]) => ({ id, picture }));
}

function ticketsOf({ tickets }: Bank): { id: string }[] {
  return tickets.map(ticket => ({ id: String(ticket.number), ...ticket }));
}

function guideOf({ guide }: Bank): { id: string }[] {
  return guide.map(part => ({ id: part.title, ...part }));
}

/** What a maintainer should read before users get `after` in place of `before`. */
export function describeChanges(before: Bank, after: Bank): string {
  const questions = diffQuestions(before.questions, after.questions);
  const sections = [
    ...section('Exam rules', describeSettings({ before, after }, EXAM_RULES)),
    ...section('Added questions', questions.added.map(withText)),
    ...section('Changed questions', questions.changed.map(describeQuestion)),
    ...section('Retired questions', questions.removed.map(withText)),
    ...section(
      'Provisions',
      describeItems(before.provisions, after.provisions, each => questionsToRecheck(each, after)),
    ),
    ...section('Law documents', describeItems(before.lawDocs, after.lawDocs)),
    ...section('Categories', describeItems(before.categories, after.categories)),
    ...section('Topics', describeItems(before.topics, after.topics)),
    ...section('Tickets', describeItems(ticketsOf(before), ticketsOf(after))),
    ...section('Glossary', describeItems(before.glossary, after.glossary)),
    ...section('Guide', describeItems(guideOf(before), guideOf(after))),
    ...section('Images', describeItems(imagesOf(before), imagesOf(after))),
    ...section('Bank details', describeSettings({ before, after }, DETAILS)),
  ];
  return outline(
    `Changes since version ${before.version}:`,
    sections.length > 0 ? sections : ['none'],
  );
}
