import { idsOf } from '../lists';
import type { Bank, Question, Wording } from './schema';

export interface Inconsistency {
  path: PropertyKey[];
  message: string;
}

const COLLECTIONS = [
  'categories',
  'topics',
  'questions',
  'lawDocs',
  'provisions',
  'glossary',
] as const;
type Collection = (typeof COLLECTIONS)[number];

export function faultIf(isFaulty: boolean, path: PropertyKey[], message: string): Inconsistency[] {
  return isFaulty ? [{ path, message }] : [];
}

function duplicates(values: unknown[], pathOf: (index: number) => PropertyKey[]): Inconsistency[] {
  const seen = new Set<unknown>();
  return values.flatMap((value, index) => {
    const isDuplicate = seen.has(value);
    seen.add(value);
    return faultIf(isDuplicate, pathOf(index), 'is a duplicate');
  });
}

function duplicateIds(bank: Bank, collection: Collection): Inconsistency[] {
  const ids = idsOf(bank[collection]);
  return duplicates(ids, index => [collection, index, 'id']);
}

/** The field holds an id, a list of ids, or null. */
function deadReferences<From extends Collection | 'guide'>(
  bank: Bank,
  from: From,
  field: keyof Bank[From][number],
  to: Collection,
): Inconsistency[] {
  const known = new Set<unknown>([null, ...idsOf(bank[to])]);
  const where = to === 'glossary' ? 'in the glossary' : `among the ${to}`;
  const check = (value: unknown, path: PropertyKey[]): Inconsistency[] =>
    Array.isArray(value)
      ? value.flatMap((each, index) => check(each, [...path, index]))
      : faultIf(!known.has(value), path, `"${value}" is not ${where}`);
  const items: Bank[From][number][] = bank[from];
  return items.flatMap((item, index) => check(item[field], [from, index, field]));
}

function keyFaults({ options, correctIndex }: Wording, path: PropertyKey[]): Inconsistency[] {
  return faultIf(options[correctIndex] === undefined, [...path, 'correctIndex'], 'is out of range');
}

function questionFaults(bank: Bank): Inconsistency[] {
  const topics = new Map(bank.topics.map(topic => [topic.id, topic]));
  return bank.questions.flatMap((question, index) => {
    const { topicId, categoryId, examWording, termIds } = question;
    const path = ['questions', index];
    const topic = topics.get(topicId);
    const isMisplaced = topic !== undefined && topic.categoryId !== categoryId;
    return [
      ...keyFaults(question, path),
      ...(examWording ? keyFaults(examWording, [...path, 'examWording']) : []),
      ...faultIf(isMisplaced, [...path, 'categoryId'], "is not its topic's"),
      ...duplicates(termIds, at => [...path, 'termIds', at]),
    ];
  });
}

function provisionFaults({ provisions }: Bank): Inconsistency[] {
  return provisions.flatMap(({ id, relatedIds }, index) => {
    const path = ['provisions', index, 'relatedIds'];
    return [
      ...faultIf(relatedIds.includes(id), path, 'include the provision itself'),
      ...duplicates(relatedIds, at => [...path, at]),
    ];
  });
}

/** The questions that an exam of the category draws on. */
function examPool({ topics, questions }: Bank, categoryId: string): Question[] {
  const extraTopics = new Set(idsOf(topics.filter(topic => topic.extra)));
  return questions.filter(
    question =>
      !extraTopics.has(question.topicId) && (question.categoryId ?? categoryId) === categoryId,
  );
}

/** The questions that are in every category's exam pool, and so may stand in a ticket. */
export function ticketPool(bank: Bank): Question[] {
  return bank.categories.reduce(
    (questions, { id }) => examPool({ ...bank, questions }, id),
    bank.questions,
  );
}

function examFaults(bank: Bank): Inconsistency[] {
  const { examMaxErrors, examQuestionCount: count } = bank;
  return [
    ...faultIf(examMaxErrors >= count, ['examMaxErrors'], 'is not below examQuestionCount'),
    ...bank.categories.flatMap(({ id }, index) => {
      const { length } = examPool(bank, id);
      const message = `has ${length} questions for an exam of ${count}`;
      return faultIf(length < count, ['categories', index], message);
    }),
  ];
}

function ticketFaults(bank: Bank): Inconsistency[] {
  const { tickets, examQuestionCount: count } = bank;
  const known = new Set(idsOf(bank.questions));
  const allowed = new Set(idsOf(ticketPool(bank)));
  const whyNot = (id: string): string =>
    known.has(id)
      ? `"${id}" is not in every category's exam pool`
      : `"${id}" is not among the questions; if it is retired, put another in its place`;
  const numbers = tickets.map(({ number }) => number);
  return [
    ...duplicates(numbers, index => ['tickets', index, 'number']),
    ...tickets.flatMap(({ questionIds: ids }, index) => {
      const path = ['tickets', index, 'questionIds'];
      return [
        ...faultIf(ids.length !== count, path, `are ${ids.length}, but an exam has ${count}`),
        ...duplicates(ids, at => [...path, at]),
        ...ids.flatMap((id, at) => faultIf(!allowed.has(id), [...path, at], whyNot(id))),
      ];
    }),
  ];
}

/** What is wrong between the parts of a bank whose every field is well formed. */
export function findInconsistencies(bank: Bank): Inconsistency[] {
  return [
    ...COLLECTIONS.flatMap(collection => duplicateIds(bank, collection)),
    ...deadReferences(bank, 'topics', 'categoryId', 'categories'),
    ...deadReferences(bank, 'questions', 'topicId', 'topics'),
    ...deadReferences(bank, 'questions', 'lawRefId', 'lawDocs'),
    ...deadReferences(bank, 'questions', 'provisionId', 'provisions'),
    ...deadReferences(bank, 'questions', 'termIds', 'glossary'),
    ...deadReferences(bank, 'provisions', 'lawDocId', 'lawDocs'),
    ...deadReferences(bank, 'provisions', 'relatedIds', 'provisions'),
    ...deadReferences(bank, 'glossary', 'provisionId', 'provisions'),
    ...deadReferences(bank, 'guide', 'topicId', 'topics'),
    ...questionFaults(bank),
    ...provisionFaults(bank),
    ...examFaults(bank),
    ...ticketFaults(bank),
  ];
}
