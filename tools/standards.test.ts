import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from '../server/testing/script';
import { BUNDLED_BANK } from './bankFile';
import { compileBank } from './sources/compileBank';

const bank = compileBank(path.join(PROJECT_ROOT, 'content'));
const questionsOf = topic => bank.questions.filter(question => question.topicId === topic.id);
const commonTopics = bank.topics.filter(topic => !topic.extra);
const examQuestions = commonTopics.flatMap(questionsOf);
const idsOf = items => items.map(item => item.id);
const labelsOf = questions => questions.map(question => question.label).sort();

test('the bundled bank is what the sources build (if not: npm run bank:build)', () => {
  expect(JSON.parse(readFileSync(path.join(PROJECT_ROOT, BUNDLED_BANK), 'utf8'))).toEqual(bank);
});

test('exams draw on each item of the list once, and on both forms of 1.71', () => {
  const part = (number, length) => Array.from({ length }, (_, index) => `${number}.${index + 1}`);
  expect(labelsOf(examQuestions)).toEqual([...part(1, 93), ...part(2, 42), '1.71'].sort());
});

test('every question has three options', () => {
  expect(idsOf(bank.questions.filter(question => question.options.length !== 3))).toEqual([]);
});

test.each(commonTopics)('the topic $id is common and has five questions or more', topic => {
  expect(topic.categoryId).toBeNull();
  expect(questionsOf(topic).length).toBeGreaterThanOrEqual(5);
});

test.each(bank.categories)('the category $id ends with one extra topic of its own', category => {
  const [own, ...others] = bank.topics.filter(topic => topic.categoryId === category.id);
  expect(others).toEqual([]);
  expect(own.extra).toBe(true);
  expect(own.sortOrder).toBeGreaterThan(commonTopics.at(-1).sortOrder);
  expect(questionsOf(own).length).toBeGreaterThanOrEqual(8);
  expect(questionsOf(own).length).toBeLessThanOrEqual(12);
  expect(labelsOf(questionsOf(own)).filter(Boolean)).toEqual([]);
});

describe.each([
  ['the whole bank', bank.questions],
  ['the exam pool', examQuestions],
])('in %s the right option', (_name, questions) => {
  const share = holds => questions.filter(holds).length / questions.length;

  test.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('is the single %s in at most two questions of five', (_extreme, pick) => {
    const standsOut = ({ options, correctIndex }) => {
      const extreme = pick(...options.map(option => option.length));
      return options.every((option, at) => (option.length === extreme) === (at === correctIndex));
    };
    expect(share(standsOut)).toBeLessThanOrEqual(0.4);
  });

  test.each([0, 1, 2])('is at index %i about as often as at the others', index => {
    const atIndex = share(question => question.correctIndex === index);
    expect(atIndex).toBeGreaterThanOrEqual(0.28);
    expect(atIndex).toBeLessThanOrEqual(0.39);
  });
});

test('there are sixty provisions or more, and about twenty are must-read', () => {
  const mustRead = bank.provisions.filter(provision => provision.mustRead);
  expect(bank.provisions.length).toBeGreaterThanOrEqual(60);
  expect(mustRead.length).toBeGreaterThanOrEqual(16);
  expect(mustRead.length).toBeLessThanOrEqual(24);
});

test('the items whose answer the law changed say what an old ticket expects', () => {
  const changed = bank.questions.filter(question => question.formerAnswer);
  expect(labelsOf(changed)).toEqual(['1.14', '1.47', '1.62', '1.65', '1.68']);
});
