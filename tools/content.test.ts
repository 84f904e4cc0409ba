// No test here may count questions or name one: to add or retire a question is an ordinary edit.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { validateBank } from '../src/domain/bank/validate';
import { firstReleaseSchema } from '../test/support/firstReleaseSchema';
import { PROJECT_ROOT } from '../test/support/script';
import { BUNDLED_BANK, BUNDLED_SOURCES } from './bankFile';
import { areAlike } from './characters';
import { compileBank, readSources } from './sources/compileBank';

const FEWEST_FOR_A_SHARE = 60;
// "7,5 Дж", "С 21 года", "Не более пяти единиц".
const BARE_FIGURE =
  /^(\p{L}+ ){0,2}(\d[\d\s,–]*|(од[ин]|дв[аеу]|тр[иеё]|четыр|пят|шест|сем|вос[еь]м|девят|десят)\p{L}*)( \S+){0,2}$/iu;

const sources = path.join(PROJECT_ROOT, BUNDLED_SOURCES);
const bank = readSources(sources);
const built = JSON.parse(JSON.stringify(compileBank(sources)));
const examTopics = bank.topics.filter(topic => !topic.extra);
const examQuestions = bank.questions.filter(({ topicId }) =>
  examTopics.some(({ id }) => id === topicId),
);
const examWordings = bank.questions.flatMap(first =>
  first.examWording ? { ...first.examWording, id: first.id, first } : [],
);
const ours = items => items.filter(item => !item.imported);
const idsOf = items => items.map(item => item.id);

test('the bundled bank is what the sources build (if not: npm run bank:build)', () => {
  expect(JSON.parse(readFileSync(path.join(PROJECT_ROOT, BUNDLED_BANK), 'utf8'))).toEqual(built);
});

test('release 1.0.0 of the app accepts that bank', () => {
  expect(firstReleaseSchema.safeParse(built).error).toBeUndefined();
  // Its checks between the parts are all among today's.
  expect(validateBank(built).kind).toBe('valid');
});

test('exams are the same in every category', () => {
  expect(idsOf(examTopics.filter(topic => topic.categoryId))).toEqual([]);
});

test.each(bank.categories)('the category $id ends with one extra topic of its own', category => {
  const [own, ...others] = bank.topics.filter(topic => topic.categoryId === category.id);
  expect(others).toEqual([]);
  expect(own.sortOrder).toBeGreaterThan(examTopics.at(-1).sortOrder);
});

test('every wording of ours has three options', () => {
  const wordings = ours([...bank.questions, ...examWordings]);
  expect(idsOf(wordings.filter(({ options }) => options.length !== 3))).toEqual([]);
});

test('no exam wording of ours repeats an option of the first, bare figures aside', () => {
  const repeats = ours(examWordings).flatMap(({ id, options, first }) =>
    options
      .filter(
        option => !BARE_FIGURE.test(option) && first.options.some(other => areAlike(option, other)),
      )
      .map(option => `${id}: ${option}`),
  );
  expect(repeats).toEqual([]);
});

describe.each([
  ['the whole bank', bank.questions],
  ['the exam pool', examQuestions],
  ['the exam wordings', examWordings],
])('in %s the right option', (_name, wordings) => {
  // Only our wordings count against a limit, so no import breaks one, and neither does a handful.
  const share = holds =>
    ours(wordings).filter(holds).length / Math.max(wordings.length, FEWEST_FOR_A_SHARE);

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

  test.each([0, 1, 2])('is at index %i in 28–39 questions of a hundred', index => {
    expect(share(({ correctIndex }) => correctIndex === index)).toBeLessThanOrEqual(0.39);
    expect(share(({ correctIndex }) => correctIndex !== index)).toBeLessThanOrEqual(1 - 0.28);
  });
});

describe('each ticket of ours', () => {
  const questionsOf = ticket =>
    ticket.questionIds.map(id => bank.questions.find(each => each.id === id));
  const ticketsThatFail = holds =>
    ours(bank.tickets)
      .filter(ticket => !holds(questionsOf(ticket)))
      .map(({ number }) => number);

  test('asks six questions on law (1.x) and then four on handling (2.x)', () => {
    // A new question may have no label, and an imported one that of another list.
    const isInPlace = ({ label, imported }, at) =>
      imported || !label?.startsWith(at < 6 ? '2.' : '1.');
    expect(ticketsThatFail(questions => questions.every(isInPlace))).toEqual([]);
  });

  test('mixes five topics or more, with at most three questions of any', () => {
    const isMixed = questions => {
      const counts = bank.topics.map(
        ({ id }) => questions.filter(each => each.topicId === id).length,
      );
      return counts.filter(Boolean).length >= 5 && Math.max(...counts) <= 3;
    };
    expect(ticketsThatFail(isMixed)).toEqual([]);
  });
});

test('there are sixty provisions or more, and 16–26 are must-read', () => {
  const mustRead = bank.provisions.filter(provision => provision.mustRead);
  expect(bank.provisions.length).toBeGreaterThanOrEqual(60);
  expect(mustRead.length).toBeGreaterThanOrEqual(16);
  expect(mustRead.length).toBeLessThanOrEqual(26);
});

test('forty provisions or more lead to related ones', () => {
  expect(
    bank.provisions.filter(({ relatedIds }) => relatedIds.length > 0).length,
  ).toBeGreaterThanOrEqual(40);
});

test("a former answer is not today's", () => {
  const isCurrent = ({ formerAnswer, options, correctIndex }) =>
    formerAnswer && areAlike(formerAnswer, options[correctIndex]);
  expect(idsOf(bank.questions.filter(isCurrent))).toEqual([]);
});
