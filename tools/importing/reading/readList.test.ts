import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FootnoteReferenceRun, Paragraph, TextRun } from 'docx';
import { docxOf, table } from '../../../test/support/lists';
import { readList } from './readList';

const LINES = ['1. Сейф запирают:', '1. По выходным', '2. Всегда', '3. На ночь', 'Ответ- 2'];
const SAFE = {
  text: 'Сейф запирают:',
  options: ['По выходным', 'Всегда', 'На ночь'],
  correctIndex: 1,
  flags: [],
};
const TEXT = LINES.join('\r\n');
const WINDOWS_1251 = Buffer.from(
  [...TEXT].map(letter => letter.charCodeAt(0) - (letter >= 'А' ? 0x350 : 0)),
);
// Both an old .doc and a protected .docx start so.
const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

const folder = mkdtempSync(path.join(tmpdir(), 'desyatka-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function read(name, content, encoding) {
  writeFileSync(path.join(folder, name), await content);
  return readList(path.join(folder, name), encoding);
}

test.each([
  ['UTF-8 with a BOM', `\ufeff${TEXT}`, undefined],
  ['Windows-1251', WINDOWS_1251, 'windows-1251'],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), 'utf-16le'],
])('reads text in %s', async (_name, content, encoding) => {
  expect(await read('list.TXT', content, encoding)).toMatchObject({ items: [SAFE], problems: [] });
});

test('reads a Word file with a preamble, soft breaks, no-break spaces and a footnote', async () => {
  const noted = new Paragraph({
    children: [new TextRun('2. Всегда'), new FootnoteReferenceRun(1)],
  });
  const file = docxOf(
    ['ПЕРЕЧЕНЬ', '1.1.\u00a0Сейф\nзапирают:', '1. По\u00a0выходным', noted, '3. На \nночь', '2'],
    {
      footnotes: { 1: { children: [new Paragraph('Примечание')] } },
    },
  );
  expect(await read('list.docx', file)).toMatchObject({ items: [SAFE], problems: [] });
});

test('reads the numbers that Word makes by itself', async () => {
  const levels = [0, 1].map(level => ({ level, format: 'decimal', text: `%${level + 1}.` }));
  const item = ['Сейф запирают (ответ 2):', ...SAFE.options].map(
    (text, index) =>
      new Paragraph({ text, numbering: { reference: 'list', level: Math.sign(index) } }),
  );
  const file = docxOf([...item, ...item], {
    numbering: { config: [{ reference: 'list', levels }] },
  });
  expect((await read('list.docx', file)).items).toMatchObject([SAFE, { ...SAFE, number: '2' }]);
});

test('reads tickets from tables', async () => {
  const head = ['№', 'Вопрос', 'Верно'];
  const cell = LINES.slice(0, 4).with(0, SAFE.text);
  const file = docxOf([
    'Билет № 1',
    table([head, ['1', cell, ''], ['2.', `${cell.join(' ')} <&`, '2']]),
    'Билет №2',
    table([head, ['', [...cell, '.'], '2'], ['', `${cell.join('\n')}. 2`, '2']]),
  ]);
  expect(await read('tickets.docx', file)).toMatchObject({
    items: [
      { ...SAFE, number: '1.1', correctIndex: -1, flags: [expect.stringContaining('no key')] },
      { ...SAFE, number: '1.2', ticket: 1 },
      { ...SAFE, number: '2.1', ticket: 2 },
      { ...SAFE, number: '2.2', ticket: 2 },
    ],
    problems: [],
  });
});

test.each([
  ['old.doc', COMPOUND_FILE, 'save it as .docx'],
  ['protected.docx', COMPOUND_FILE, 'with no password'],
  ['cut.docx', docxOf(LINES).then(bytes => bytes.subarray(0, 2000)), 'damaged'],
  ['list.xlsx', '', 'not a .docx, .pdf or .txt'],
  ['windows.txt', WINDOWS_1251, '--encoding windows-1251'],
  ['letter.txt', 'Добрый день!', 'no question with numbered options'],
  ['huge.pdf', Buffer.alloc(20 * 1024 * 1024 + 1), 'over 20 MB'],
])('refuses %s, saying what to do', async (name, content, advice) => {
  await expect(read(name, content)).rejects.toThrow(advice);
});
