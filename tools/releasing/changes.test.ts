import { sampleBank, sampleQuestion } from '../../test/support/sampleBank';
import { describeChanges } from './changes';

const changes = (before, after) =>
  describeChanges(sampleBank(before), sampleBank({ ...before, ...after, version: 2 }))
    .split('\n')
    .slice(1)
    .map(line => line.trim());

const changesOfQuestion = fields =>
  changes({ questions: [sampleQuestion('a')] }, { questions: [sampleQuestion('a', fields)] });

test('shows exam rules, and added and retired questions', () => {
  const questions = [sampleQuestion('d', { label: '1.4' }), ...sampleBank().questions.slice(1)];
  expect(changes({}, { examMaxErrors: 1, questions })).toEqual([
    'Exam rules (1):',
    'examMaxErrors: 0 → 1',
    'Added questions (1):',
    'd (1.4): Вопрос d',
    'Retired questions (1):',
    'a: Вопрос a',
  ]);
});

test('a renumbered question has not changed', () => {
  expect(changesOfQuestion({ number: 2 })).toEqual(['none']);
});

test('reordered options are not a new answer', () => {
  expect(changesOfQuestion({ options: ['Месяц', 'Неделя', 'Сутки'], correctIndex: 2 })).toEqual([
    'Changed questions (1):',
    'a: options, correctIndex',
  ]);
});

test.each([
  [0, 'revision not raised'],
  [1, 'revision raised'],
])('shows both texts of a changed answer, with revision %i as "%s"', (revision, verdict) => {
  expect(changesOfQuestion({ correctIndex: 1, revision }).slice(2)).toEqual([
    'old answer: Сутки',
    'new answer: Неделя',
    expect.stringContaining(verdict),
  ]);
});

test('says that a raised revision resets progress even when the answer stays', () => {
  expect(changesOfQuestion({ revision: 1 }).slice(1)).toEqual([
    'a: revision',
    expect.stringContaining('afresh'),
  ]);
});

test('shows the exam wording as it does the first', () => {
  const examWording = {
    text: 'Срок составляет:',
    options: ['24 часа', '48 часов'],
    correctIndex: 0,
  };
  const bank = fields => ({
    questions: [sampleQuestion('a', { examWording: { ...examWording, ...fields } })],
  });
  expect(changesOfQuestion({ examWording }).slice(1)).toEqual(['a: examWording']);
  expect(changes(bank(), bank({ correctIndex: 1 })).slice(1)).toEqual([
    'a: examWording.correctIndex',
    'old exam answer: 24 часа',
    'new exam answer: 48 часов',
    expect.stringContaining('revision not raised'),
  ]);
});

test('shows tickets, terms, the guide and the exam note', () => {
  const before = {
    tickets: [{ number: 1, questionIds: ['a', 'b'] }],
    guide: [{ title: 'Теория', text: 'Десять вопросов.' }],
  };
  const after = {
    tickets: [{ number: 1, questionIds: ['a', 'c'] }],
    glossary: [{ id: 'police', term: 'ОВД', meaning: 'Полиция.' }],
    guide: [],
    examNote: 'Не спешите.',
  };
  expect(changes(before, after)).toEqual([
    'Tickets (1):',
    'changed 1: questionIds',
    'Glossary (1):',
    'added police',
    'Guide (1):',
    'removed Теория',
    'Bank details (1):',
    'examNote: none → Не спешите.',
  ]);
});

test('a changed provision comes with its questions to recheck', () => {
  const provision = { id: 'act-1', lawDocId: 'act', citation: 'ст. 1', title: 'Срок' };
  const before = {
    provisions: [{ ...provision, summary: 'Пять лет' }],
    questions: [sampleQuestion('a', { provisionId: 'act-1' }), sampleQuestion('b')],
  };
  expect(changes(before, { provisions: [{ ...provision, summary: 'Три года' }] })).toEqual([
    'Provisions (1):',
    'changed act-1: summary',
    'recheck a: Вопрос a',
  ]);
});

test('names the images that differ without printing them', () => {
  const png = data => `data:image/png;base64,${data}`;
  const before = { images: { sight: png('AAAA'), drive: png('AAAA') } };
  expect(changes(before, { images: { sight: png('BBBB'), arc: png('AAAA') } })).toEqual([
    'Images (3):',
    'added arc',
    'changed sight: picture',
    'removed drive',
  ]);
});
