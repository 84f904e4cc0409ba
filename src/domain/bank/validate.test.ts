import { edited, question, smallBank } from '../../../test/support/banks';
import { validateBank, validateBankText } from './validate';

const bank = smallBank();
const withA1 = fields => edited(bank, { a1: fields });
const COMMON = bank.questions.slice(0, 10).map(({ id }) => id);
const withTickets = (...lists) =>
  smallBank({ tickets: lists.map(questionIds => ({ number: 1, questionIds })) });
const withRelated = relatedIds =>
  smallBank({ provisions: [{ ...bank.provisions[0], relatedIds }, bank.provisions[1]] });

test.each([
  [
    'questions["a1"].examWording.correctIndex',
    withA1({ examWording: { text: 'It is:', options: ['a', 'b'], correctIndex: 2 } }),
    'is out of range',
  ],
  ['questions["a1"].termIds[0]', withA1({ termIds: ['x'] }), '"x" is not in the glossary'],
  ['provisions["storage"].relatedIds[0]', withRelated(['x']), '"x" is not among the provisions'],
  ['provisions["storage"].relatedIds[1]', withRelated(['use', 'use']), 'is a duplicate'],
  ['provisions["storage"].relatedIds', withRelated(['storage']), 'include the provision itself'],
  [
    'glossary["t"].provisionId',
    smallBank({ glossary: [{ id: 't', term: 'T', meaning: 'M', provisionId: 'x' }] }),
    '"x" is not among the provisions',
  ],
  [
    'guide[0].topicId',
    smallBank({ guide: [{ title: 'T', text: 'T', topicId: 'x' }] }),
    '"x" is not among the topics',
  ],
  ['tickets[1].number', withTickets(COMMON, COMMON), 'is a duplicate'],
  ['tickets[0].questionIds', withTickets(COMMON.slice(1)), 'are 9, but an exam has 10'],
  ['tickets[0].questionIds[9]', withTickets(COMMON.with(9, 'a1')), 'is a duplicate'],
  [
    'tickets[0].questionIds[9]',
    withTickets(COMMON.with(9, 's1')),
    '"s1" is not in every category\'s exam pool',
  ],
  ['questions["a2"].id', withA1({ id: 'a2' }), 'is a duplicate'],
  ['questions["a1"].topicId', withA1({ topicId: 'gone' }), '"gone" is not among the topics'],
  ['questions["a1"].lawRefId', withA1({ lawRefId: 'gone' }), '"gone" is not among the lawDocs'],
  ['questions["a1"].provisionId', withA1({ provisionId: 'x' }), '"x" is not among the provisions'],
  ['questions["a1"].options', withA1({ options: ['one'] }), 'are fewer than 2'],
  ['questions["a1"].options', withA1({ options: [...'abcdefg'] }), 'are more than 6'],
  ['questions["a1"].correctIndex', withA1({ correctIndex: 3 }), 'is out of range'],
  ['questions["a1"].correctIndex', withA1({ correctIndex: -1 }), 'is out of range'],
  ['questions["a1"].text', withA1({ text: ' \u00a0\n' }), 'is blank'],
  ['questions["a1"].text', withA1({ text: 'x'.repeat(4001) }), 'is over 4000 characters'],
  [
    'questions["s1"].categoryId',
    edited(bank, { s1: { categoryId: 'rifled' } }),
    "is not its topic's",
  ],
  [
    'categories["smoothbore"]',
    smallBank({ examQuestionCount: 11 }),
    'has 10 questions for an exam of 11',
  ],
  ['examMaxErrors', smallBank({ examMaxErrors: 10 }), 'is not below examQuestionCount'],
  [
    'publishedAt',
    smallBank({ publishedAt: '2027-02-30' }),
    'is not an ISO date such as 2027-01-31',
  ],
  [
    'lawDocs["act"].url',
    smallBank({ lawDocs: [{ ...bank.lawDocs[0], url: 'tel:112' }] }),
    'is not an http or https link',
  ],
  [
    'images.far',
    smallBank({ images: { far: 'https://law.test/a.png' } }),
    'is not a base64 data URL of an image',
  ],
  [
    'images.big',
    smallBank({ images: { big: `data:image/png;base64,${'A'.repeat(1_500_000)}` } }),
    'is over 1 MB',
  ],
  [
    'questions',
    smallBank({ questions: Array(10_001).fill(question('a1', 'law')) }),
    'are more than 10000',
  ],
])('refuses a bad %s (%#)', (place, file, cause) => {
  expect(validateBank(file).problems[0]).toMatchObject({ place, cause });
});

test('takes a bank with no optional field, and ignores unknown ones', () => {
  const plain = smallBank({ provisions: undefined, sponsor: 'x' });
  plain.questions.forEach(each => delete each.provisionId);
  const verdict = validateBank(plain);
  expect(verdict.bank).toMatchObject({
    format: 1,
    provisions: [],
    about: null,
    examNote: null,
    tickets: [],
    guide: [],
    glossary: [],
  });
  expect(verdict.bank).not.toHaveProperty('sponsor');
});

test('takes what only a build or a publish refuses, since it may be published already', () => {
  const file = withA1({ options: ['Same', 'Same'], imageUrl: 'lost', text: 'Garbled \ufffd?' });
  expect(validateBank(file).kind).toBe('valid');
});

test('a question flagged as retired is left out', () => {
  expect(validateBank(edited(bank, { s1: { retired: true }, s2: { retired: false } }))).toEqual(
    validateBank(edited(bank, { s1: null })),
  );
});

test('a higher format asks for a newer app, whatever else it holds', () => {
  expect(validateBank({ format: 2 })).toEqual({ kind: 'newerFormat' });
});

test('a file with a BOM and CRLF reads like a clean one', () => {
  const text = `\ufeff${JSON.stringify(bank, null, 2).replace(/\n/g, '\r\n')}\r\n`;
  expect(validateBankText(text)).toEqual({ kind: 'valid', bank: validateBank(bank).bank });
});

test.each(['', '<html>', 'null', '[]'])('%j is not a bank', text => {
  expect(validateBankText(text).problems[0].place).toBe('the file');
});
