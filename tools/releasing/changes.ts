import {
  changedFields,
  diffById,
  diffQuestions,
  isRevised,
  type Change,
} from '../../src/domain/bank/diff';
import type { Bank, Provision, Question } from '../../src/domain/bank/schema';
import { rightTextOf } from '../../src/domain/bank/question';
import { outline, section } from '../text';

const EXAM_RULES = ['examQuestionCount', 'examMaxErrors', 'examTimeLimitSec'] as const;
const DETAILS = ['id', 'publishedAt', 'lawAsOf', 'about'] as const;
type Setting = (typeof EXAM_RULES | typeof DETAILS)[number];

function describeSettings({ before, after }: Change<Bank>, fields: readonly Setting[]): string[] {
  return fields
    .filter(field => before[field] !== after[field])
    .map(field => `${field}: ${before[field] ?? 'none'} → ${after[field] ?? 'none'}`);
}

function nameOf({ id, label }: Question): string {
  return label ? `${id} (${label})` : id;
}

function withText(question: Question): string {
  return `${nameOf(question)}: ${question.text}`;
}

/** By text, so that reordered options are not taken for a new answer. */
function describeAnswer(change: Change<Question>): string[] {
  const [oldAnswer, newAnswer] = [change.before, change.after].map(rightTextOf);
  const answers =
    oldAnswer === newAnswer ? [] : [`old answer: ${oldAnswer}`, `new answer: ${newAnswer}`];
  if (isRevised(change)) {
    return [...answers, 'revision raised: users will learn this question afresh'];
  }
  return answers.length > 0
    ? [
        ...answers,
        'revision NOT raised: users keep their progress; raise it if the meaning changed',
      ]
    : [];
}

function describeQuestion(change: Change<Question>): string {
  const fields = changedFields(change).filter(field => field !== 'number');
  return outline(`${nameOf(change.after)}: ${fields.join(', ')}`, describeAnswer(change));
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
    ...section('Images', describeItems(imagesOf(before), imagesOf(after))),
    ...section('Bank details', describeSettings({ before, after }, DETAILS)),
  ];
  return outline(
    `Changes since version ${before.version}:`,
    sections.length > 0 ? sections : ['none'],
  );
}
