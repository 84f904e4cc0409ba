// Through the command, since PDF.js is an ES module, which jest cannot load.
import { truncateSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { startScript } from '../../../test/support/script';
import { read, root, withSampleSources } from '../../../test/support/sources';

const OPTIONS = '1. По выходным.\n2. Всегда.\n3. На ночь.';
const SAFE = {
  text: 'Сейф запирают:',
  options: [{ wrong: 'По выходным' }, { right: 'Всегда' }, { wrong: 'На ночь' }],
};

withSampleSources();

async function importPdf(pages, { cutAt, ...options } = {}) {
  const [file, out] = ['../list.pdf', '../draft.yaml'].map(name => path.join(root, name));
  await startScript('test/support/printPdf.ts', [JSON.stringify({ file, pages, options })]).result;
  if (cutAt) {
    truncateSync(file, cutAt);
  }
  return startScript('tools/import.ts', [file, '--out', out, '--sources', root]).result;
}

test('reads past a cover, a running header and page numbers that look like keys', async () => {
  const pages = [
    `1.1. Сейф запи-\nрают:\n${OPTIONS}`,
    '1.2. Шкаф запирают:\n1. По',
    'выходным.\n2 Всегда.\n3. На ночь.',
    `2\n1.3. Ружьё убирают:\n${OPTIONS}\n2`,
  ].map((text, index) => [
    ['Учебный центр', 72, 70],
    [text, 72, 100],
    [`${index + 2}`, 290, 740],
  ]);
  const { stdout } = await importPdf([[['ВОПРОСЫ И ОТВЕТЫ\n2027', 72, 300]], ...pages, []]);
  expect(parse(read('../draft.yaml')).items).toMatchObject([
    { text: SAFE.text, flag: expect.stringContaining('It has no key') },
    { ...SAFE, text: 'Шкаф запирают:' },
    { ...SAFE, text: 'Ружьё убирают:' },
  ]);
  expect(stdout).toContain('Could not read (1):\n  page 6: no text');
  expect(stdout).toContain('Flagged, to look at first (1):\n  1.1 (page 2): It has no key');
});

test('reads a ticket’s table', async () => {
  const row = (y, ...cells) => [72, 110, 450].map((x, at) => [cells[at], x, y]);
  await importPdf([
    [
      ['1', 290, 30],
      ['Билет № 1', 72, 72],
      ...row(100, '№', 'Вопрос', 'Верно'),
      ...row(130, '1', `Сейф запирают:\n${OPTIONS}`, '2'),
      ...row(220, '2', `Шкаф запирают:\n${OPTIONS.replaceAll('\n', ' ')}`, '2'),
    ],
  ]);
  expect(parse(read('../draft.yaml'))).toMatchObject({
    items: [SAFE, { ...SAFE, text: 'Шкаф запирают:' }],
    tickets: [{ number: 1, items: ['1.1', '1.2'] }],
  });
});

test.each([
  ['a scan', {}, 'OCR'],
  ['a protected file', { userPassword: 'secret' }, 'password'],
  ['a damaged file', { cutAt: 300 }, 'damaged'],
])('refuses %s in one line', async (_name, options, advice) => {
  const { code, stderr } = await importPdf([[]], options);
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(advice)]);
});
