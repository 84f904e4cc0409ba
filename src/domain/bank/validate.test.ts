import { edited, question, smallBank } from '../../../test/support/banks';
import { validateBank, validateBankText } from './validate';

const bank = smallBank();
const withA1 = fields => edited(bank, { a1: fields });

test.each([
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
  expect(verdict.bank).toMatchObject({ format: 1, provisions: [], about: null });
  expect(verdict.bank).not.toHaveProperty('sponsor');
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
