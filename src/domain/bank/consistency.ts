import type { Bank } from './schema';

export interface Inconsistency {
  path: PropertyKey[];
  message: string;
}

const COLLECTIONS = ['categories', 'topics', 'questions', 'lawDocs', 'provisions'] as const;
type Collection = (typeof COLLECTIONS)[number];

function duplicateIds(bank: Bank, collection: Collection): Inconsistency[] {
  const seen = new Set<string>();
  return bank[collection].flatMap(({ id }, index) => {
    const isDuplicate = seen.has(id);
    seen.add(id);
    return isDuplicate ? [{ path: [collection, index, 'id'], message: 'is a duplicate' }] : [];
  });
}

function deadReferences<From extends Collection>(
  bank: Bank,
  from: From,
  field: keyof Bank[From][number],
  to: Collection,
): Inconsistency[] {
  const known = new Set<unknown>([null, ...bank[to].map(({ id }) => id)]);
  const items: Bank[From][number][] = bank[from];
  return items.flatMap((item, index) =>
    known.has(item[field])
      ? []
      : [{ path: [from, index, field], message: `"${item[field]}" is not among the ${to}` }],
  );
}

function questionFaults(bank: Bank): Inconsistency[] {
  const topics = new Map(bank.topics.map(topic => [topic.id, topic]));
  const faults: Inconsistency[] = [];
  bank.questions.forEach(({ options, correctIndex, topicId, categoryId }, index) => {
    if (options[correctIndex] === undefined) {
      faults.push({ path: ['questions', index, 'correctIndex'], message: 'is out of range' });
    }
    const topic = topics.get(topicId);
    if (topic && topic.categoryId !== categoryId) {
      faults.push({ path: ['questions', index, 'categoryId'], message: "is not its topic's" });
    }
  });
  return faults;
}

function examFaults(bank: Bank): Inconsistency[] {
  const extraTopics = new Set(bank.topics.filter(topic => topic.extra).map(topic => topic.id));
  const drawable = bank.questions.filter(question => !extraTopics.has(question.topicId));
  const faults: Inconsistency[] = [];
  if (bank.examMaxErrors >= bank.examQuestionCount) {
    faults.push({ path: ['examMaxErrors'], message: 'is not below examQuestionCount' });
  }
  bank.categories.forEach(({ id }, index) => {
    const pool = drawable.filter(question => (question.categoryId ?? id) === id).length;
    if (pool < bank.examQuestionCount) {
      faults.push({
        path: ['categories', index],
        message: `has ${pool} questions for an exam of ${bank.examQuestionCount}`,
      });
    }
  });
  return faults;
}

/** What is wrong between the parts of a bank whose every field is well formed. */
export function findInconsistencies(bank: Bank): Inconsistency[] {
  return [
    ...COLLECTIONS.flatMap(collection => duplicateIds(bank, collection)),
    ...deadReferences(bank, 'topics', 'categoryId', 'categories'),
    ...deadReferences(bank, 'questions', 'topicId', 'topics'),
    ...deadReferences(bank, 'questions', 'lawRefId', 'lawDocs'),
    ...deadReferences(bank, 'questions', 'provisionId', 'provisions'),
    ...deadReferences(bank, 'provisions', 'lawDocId', 'lawDocs'),
    ...questionFaults(bank),
    ...examFaults(bank),
  ];
}
