import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startScript } from '../server/testing/script';
import { compileBank } from './sources/compileBank';

const TOPIC = 'topics/01-use.yaml';
const ARTICLE = 'law/act/24.yaml';
const PNG = Buffer.from('89504e470d0a1a0a', 'hex');

const provision = id => `- id: ${id}
  citation: ст. 24
  title: Кому сообщить
  summary: |-
    Сообщите:
    • в полицию.
`;

const SOURCES = {
  'bank.yaml': `id: sample
version: 1
publishedAt: 2027-01-07
examQuestionCount: 1
examMaxErrors: 0
examTimeLimitSec: 60
categories:
  - id: rifled
    title: Нарезное оружие
`,
  [TOPIC]: `title: Применение
questions:
  - id: report
    label: 1.10
    text: Когда сообщить?
    options:
      - wrong: За неделю
      - right: За сутки
    explanation: >-
      Сообщают сразу,
      а сутки —
      крайний срок.
    provision: act-24
  - id: aim
    text: Что на рисунке?
    image: sight
    options:
      - right: Прицел
      - wrong: Приклад
    explanation: Это прицел.
    revision: 2
`,
  'topics/02-rifled.yaml': `title: Нарезное
category: rifled
questions:
  - id: bore
    text: Какой это ствол?
    options:
      - right: Нарезной
      - wrong: Гладкий
    explanation: Он закручивает пулю.
`,
  'law/documents.yaml': `- id: act
  title: Закон
  description: Главный закон.
  url: https://law.example/act
`,
  [ARTICLE]: provision('act-24'),
  'images/sight.png': PNG,
};

let root;
const read = name => readFileSync(path.join(root, name), 'utf8');
const edit = (name, from, to) => write(name, read(name).replace(from, to));

function write(name, content) {
  mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
  writeFileSync(path.join(root, name), content);
}

function problems() {
  try {
    compileBank(root);
    return [];
  } catch (error) {
    return error.message.replaceAll(`  ${root}/`, '').split('\n').slice(1);
  }
}

beforeEach(() => {
  root = mkdtempSync(path.join(tmpdir(), 'desyatka-'));
  Object.entries(SOURCES).forEach(([name, content]) => write(name, content));
});
afterEach(() => rmSync(root, { recursive: true }));

describe('sound sources', () => {
  test('give each question what follows from its file, position and provision', () => {
    const { questions, images } = compileBank(root);
    expect(questions).toMatchObject([
      {
        id: 'report',
        topicId: 'use',
        categoryId: null,
        number: 1,
        label: '1.10',
        options: ['За неделю', 'За сутки'],
        correctIndex: 1,
        explanation: 'Сообщают сразу, а сутки — крайний срок.',
        lawRefId: 'act',
        revision: 0,
      },
      { id: 'aim', number: 2, imageUrl: 'sight', lawRefId: null, revision: 2 },
      { id: 'bore', topicId: 'rifled', categoryId: 'rifled', number: 1 },
    ]);
    expect(images).toEqual({ sight: 'data:image/png;base64,iVBORw0KGgo=' });
  });

  test('list provisions in the order of their articles', () => {
    const articles = ['6', '6.1', '13', '20.9', '20.11', '24', 'other'];
    articles.forEach(article => write(`law/act/${article}.yaml`, provision(`act-${article}`)));
    write('law/act/.DS_Store', 'ignored');
    expect(compileBank(root).provisions.map(({ id }) => id)).toEqual(
      articles.map(article => `act-${article}`),
    );
  });

  test('keep a no-break space beside a number', () => {
    edit(ARTICLE, 'ст. 24', 'ст.\u00a024');
    expect(compileBank(root).provisions[0].citation).toBe('ст.\u00a024');
  });

  test.each([
    ['a byte order mark', text => `\ufeff${text}`],
    ['CRLF', text => text.replaceAll('\n', '\r\n')],
    ['trailing spaces', text => text.replaceAll('\n', ' \t\r\n')],
    ['doubled spaces', text => text.replace(/([а-я,]) /g, '$1  ')],
    ['pasted no-break spaces', text => text.replace(/([а-я]) /g, '$1\u00a0')],
    ['a line indented too far', text => text.replace('а сутки —', ' а сутки —')],
    ['decomposed letters', text => text.normalize('NFD')],
  ])('build the same bytes with %s', (_name, resave) => {
    const clean = JSON.stringify(compileBank(root));
    Object.keys(SOURCES)
      .filter(name => name.endsWith('.yaml'))
      .forEach(name => write(name, resave(read(name))));
    expect(JSON.stringify(compileBank(root))).toBe(clean);
  });
});

describe('a fault is reported once, where it can be fixed', () => {
  test.each([
    ['provision:', 'provison:', '3: question "report": unknown key "provison"'],
    ['    text: Когда сообщить?\n', '', '3: question "report": text: is missing'],
    ['Когда сообщить?', '', '5: question "report": text: is blank'],
    ['Когда сообщить?', 'Срок: какой?', '5: bad YAML near "report"'],
    ['label: 1.10', 'text: Ещё раз', '5: bad YAML near "report": Map keys must be unique'],
    ['right: За', 'wrong: За', '7: question "report": options: exactly one must be "right", but 0'],
    ['wrong: За', 'right: За', '7: question "report": options: exactly one must be "right", but 2'],
    ['right: За', 'rigth: За', '8: question "report": options #2: must be either'],
    ['wrong: За неделю', 'За неделю', '7: question "report": options #1: must be either'],
    ['За неделю', 'за  сутки', '8: question "report": options #2: repeats #1'],
    ['act-24', 'act-25', '13: question "report": provision: "act-25" is not among the provisions'],
    ['id: aim', 'id: report', '14: question "report": id: is a duplicate'],
    ['image: sight', 'image: Sight', '16: question "aim": image: there is no images/Sight.png'],
    ['revision: 2', 'revision: два', '21: question "aim": revision: must be a whole number'],
    ['questions:', 'extra: да\nquestions:', '2: extra: must be true or false'],
    ['questions:', 'category: gas\nquestions:', '2: category: "gas" is not among the categories'],
  ])('a topic with %j changed to %j', (from, to, problem) => {
    edit(TOPIC, from, to);
    expect(problems()).toEqual([expect.stringContaining(`${TOPIC}:${problem}`)]);
  });

  test.each([
    ['bank.yaml', '2027-01-07', '07.01.2027', '3: publishedAt: is not an ISO date'],
    ['bank.yaml', 'Errors: 0', 'Errors: 1', '5: examMaxErrors: is not below examQuestionCount'],
    ['law/documents.yaml', 'https:', 'ftp:', '4: document "act": url: is not an http or https'],
    [ARTICLE, '  title', '  mustread: true\n  title', '1: provision "act-24": unknown key'],
    [ARTICLE, '  title', '\ttitle', '3: bad YAML near "act-24"'],
  ])('%s with %j changed to %j', (file, from, to, problem) => {
    edit(file, from, to);
    expect(problems()).toEqual([expect.stringContaining(`${file}:${problem}`)]);
  });

  test.each([
    ['a misnamed topic', 'topics/new.yml', '', /^topics\/new.yml: must be named like/],
    ['an empty file', ARTICLE, '', /^law\/act\/24.yaml: must be a list/],
    ['Windows-1251', TOPIC, Buffer.from('title: \xd2\xe5', 'latin1'), /01-use.yaml: .*utf-8/],
    ['a renamed JPEG', 'images/sight.png', 'JFIF', /"aim": image: images\/sight.png is not a PNG/],
    ['a huge image', 'images/sight.png', Buffer.alloc(2 ** 20 + 1, PNG), /sight.png: is over 1 MB/],
  ])('%s', (_name, file, content, problem) => {
    write(file, content);
    expect(problems()).toEqual([expect.stringMatching(problem)]);
  });
});

describe('npm run bank:build', () => {
  function build(...flags) {
    const args = ['--sources', root, '--out', path.join(root, 'bank.json'), ...flags];
    return startScript('tools/build.ts', args).result;
  }

  async function commitFirstVersion() {
    await build();
    // Only PATH, so that neither the user's git settings nor a running hook's variables apply.
    const git = (...args) =>
      execFileSync('git', args, { cwd: root, env: { PATH: process.env.PATH }, stdio: 'pipe' });
    git('init');
    git('add', '.');
    git('-c', 'user.name=Test', '-c', 'user.email=test@example.org', 'commit', '-m', 'Version 1');
  }

  test('shows faults of every kind at once, with no stack trace, and writes nothing', async () => {
    edit(ARTICLE, 'Кому сообщить', "'Кому");
    edit(TOPIC, 'right: За', 'wrong: За');
    edit(TOPIC, 'Это прицел.', '');
    edit(TOPIC, 'image: sight', 'image: lost');
    edit(TOPIC, 'id: aim', 'id: bore');
    const { code, stderr } = await build();
    expect(code).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([
      'The sources have 5 problems:',
      ...['bad YAML', 'exactly one', 'lost.png', 'is blank', 'is a duplicate'].map(cause =>
        expect.stringContaining(cause),
      ),
    ]);
    expect(existsSync(path.join(root, 'bank.json'))).toBe(false);
  });

  test('refuses changed content under the committed version, unless it is unreleased', async () => {
    await commitFirstVersion();
    const committed = read('bank.json');
    expect((await build()).code).toBe(0);

    edit(TOPIC, 'За неделю', 'За месяц');
    expect(await build()).toMatchObject({ code: 1, stderr: expect.stringContaining('version: 2') });
    expect(read('bank.json')).toBe(committed);

    await build('--unreleased');
    expect(read('bank.json')).toContain('За месяц');
  });

  test('rebuilds a new version as often as it is edited', async () => {
    await commitFirstVersion();
    edit('bank.yaml', 'version: 1', 'version: 2');
    await build();
    edit(TOPIC, 'За неделю', 'За месяц');
    await build();
    const { version, questions } = JSON.parse(read('bank.json'));
    expect([version, questions[0].options[0]]).toEqual([2, 'За месяц']);
  });
});
