import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import {
  ARTICLE,
  edit,
  PICTURE,
  problems,
  provision,
  read,
  root,
  SOURCES,
  TOPIC,
  withSampleSources,
  write,
} from '../../test/support/sources';
import { compileBank } from './compileBank';

withSampleSources();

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
    expect(images).toEqual({ sight: `data:image/png;base64,${PICTURE.toString('base64')}` });
  });

  test('list provisions in the order of their articles', () => {
    const articles = ['6', '6.1', '13', '20.9', '20.11', '24', 'other'];
    articles.forEach(article => write(`law/act/${article}.yaml`, provision(`act-${article}`)));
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
    ['CR', text => text.replaceAll('\n', '\r')],
    ['invisible characters', text => text.replace(/[ое]/g, '$&\u00ad').replaceAll(':', '\u200b:')],
    ['trailing spaces', text => text.replaceAll('\n', ' \t\r\n')],
    ['doubled spaces', text => text.replace(/([а-я,]) /g, '$1  ')],
    ['pasted no-break spaces', text => text.replace(/([а-я]) /g, '$1\u00a0')],
    ['no-break spaces around keys', text => text.replace(/(?<=^[ -]*|:) /gm, '\u00a0')],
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
    ['provision:', 'provison:', '13: question "report": unknown key "provison"'],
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
    [ARTICLE, '  title', '  mustread: true\n  title', '3: provision "act-24": unknown key'],
    [ARTICLE, '  title', '\ttitle', '3: bad YAML near "act-24"'],
  ])('%s with %j changed to %j', (file, from, to, problem) => {
    edit(file, from, to);
    expect(problems()).toEqual([expect.stringContaining(`${file}:${problem}`)]);
  });

  test.each([
    ['a misnamed topic', 'topics/new.yml', '', /^topics\/new.yml: must be named like/],
    ['an empty file', ARTICLE, '', /^law\/act\/24.yaml: must be a list/],
    ['Windows-1251', TOPIC, Buffer.from('title: \xd2\xe5', 'latin1'), /01-use.yaml:1: .*UTF-8/],
    ['UTF-16', TOPIC, Buffer.from(`\ufeff${SOURCES[TOPIC]}`, 'utf16le'), /01-use.yaml:1: .*UTF-8/],
    ['a renamed JPEG', 'images/sight.png', 'JFIF', /"aim": image: images\/sight.png is not a PNG/],
    [
      'a huge image',
      'images/sight.png',
      PNG.sync.write(new PNG({ width: 600, height: 600 }), { deflateLevel: 0 }),
      /sight.png is over 1 MB/,
    ],
  ])('%s', (_name, file, content, problem) => {
    write(file, content);
    expect(problems()).toEqual([expect.stringMatching(problem)]);
  });
});

describe('the optional parts', () => {
  beforeEach(() => {
    edit(
      TOPIC,
      'provision: act-24',
      `provision: act-24
    terms: [police]
    examWording:
      text: 'Владелец обязан сообщить:'
      options:
        - right: Не позднее суток
        - wrong: Не позднее недели
      imported: true`,
    );
    edit('bank.yaml', 'categories:', 'examNote: Читайте до конца.\ncategories:');
    edit('law/documents.yaml', '  url', '  aliases: [ФЗ-150, закон об оружии]\n  url');
    write('law/act/25.yaml', `${provision('act-25')}  keywords: [звонок]\n  related: [act-24]`);
    write('glossary.yaml', '- id: police\n  term: ОВД\n  meaning: Полиция.\n  provision: act-24');
    write('guide.yaml', '- title: Теория\n  text: Десять вопросов.\n  topic: use');
    write('tickets.yaml', '- number: 7\n  questions: [report]\n  imported: true');
  });

  test('go into the bank, but for the mark of an import', () => {
    const bank = compileBank(root);
    expect(bank).toMatchObject({
      examNote: 'Читайте до конца.',
      questions: [
        {
          termIds: ['police'],
          examWording: { text: 'Владелец обязан сообщить:', correctIndex: 0, fixedOrder: false },
        },
        { termIds: [], examWording: null },
        { id: 'bore' },
      ],
      lawDocs: [{ aliases: ['ФЗ-150', 'закон об оружии'] }],
      provisions: [
        { keywords: [], relatedIds: [] },
        { keywords: ['звонок'], relatedIds: ['act-24'] },
      ],
      glossary: [{ id: 'police', term: 'ОВД', meaning: 'Полиция.', provisionId: 'act-24' }],
      guide: [{ title: 'Теория', text: 'Десять вопросов.', topicId: 'use' }],
      tickets: [{ number: 7, questionIds: ['report'] }],
    });
    expect(JSON.stringify(bank)).not.toMatch(/imported|rewordedFrom/);
  });

  test.each([
    [
      TOPIC,
      '[police]',
      '[polise]',
      '14: question "report": terms #1: "polise" is not in the glossary',
    ],
    [TOPIC, 'недели', 'суток.', '19: question "report": examWording options #2: repeats #1'],
    [TOPIC, 'label', 'lable', '4: question "report": unknown key "lable"'],
    [TOPIC, 'Применение', '!NB Применение', '1: "!NB" is read as YAML\'s markup'],
    [ARTICLE, 'ст. 24', '[ст. 24]', '2: provision "act-24": citation: must be text'],
    ['law/act/25.yaml', '[act-24]', '[act-2]', '8: provision "act-25": related #1: "act-2" is not'],
    ['glossary.yaml', '  term: ОВД\n', '', '1: term "police": term: is missing'],
    ['guide.yaml', 'use', 'usage', '3: section 1: topic: "usage" is not among the topics'],
    [
      'tickets.yaml',
      'report',
      'gone',
      '2: ticket "7": questions #1: "gone" is not among the questions; if it is retired, put another in its place',
    ],
  ])('have a fault reported once: %s with %j changed to %j', (file, from, to, problem) => {
    edit(file, from, to);
    expect(problems()).toEqual([expect.stringContaining(`${file}:${problem}`)]);
  });
});

describe('files', () => {
  test.each([
    'law/act/999.yaml.bak',
    'law/act/999.yaml.orig',
    'law/act/999.old.yaml',
    'law/act/999 — копия.yaml',
    'law/act/999 copy 2.yaml',
    'law/act/999 (1).yaml',
    'law/act/999.txt',
    'law/act/999',
    'law/999.yaml',
    'topics/03-new.yaml.bak',
    'glosary.yaml',
    'tickets.yaml.txt',
    'guide.txt',
    '03-new.yaml',
  ])('%s is refused as a stray', name => {
    write(name, provision('act-999'));
    expect(problems()).toEqual([expect.stringContaining(`${name}: is a copy, a stray file`)]);
  });

  test.each([
    ['law/act/24.yml', provision('act-25')],
    ['bank.yml', SOURCES['bank.yaml']],
  ])('%s is refused beside its twin', (name, content) => {
    write(name, content);
    expect(problems()).toEqual([expect.stringContaining('is a twin of')]);
  });

  test('read the same under their other extensions, and among litter', () => {
    const clean = compileBank(root);
    for (const name of Object.keys(SOURCES)) {
      const twin = name.replace('.png', '.PNG').replace('.yaml', name === TOPIC ? '.YAML' : '.yml');
      renameSync(path.join(root, name), path.join(root, twin));
      for (const litter of [
        'Thumbs.db',
        'desktop.ini',
        '.DS_Store',
        '._24.yaml',
        '24.yaml~',
        '#24.yaml#',
        '__MACOSX/24.yaml',
      ]) {
        write(path.join(path.dirname(name), litter), '\0');
      }
    }
    write('NOTES.md', 'Спросить инструктора.');
    expect(compileBank(root)).toEqual(clean);
  });

  test('need no images folder when no question has an image', () => {
    edit(TOPIC, '    image: sight\n', '');
    rmSync(path.join(root, 'images'), { recursive: true });
    expect(compileBank(root).images).toEqual({});
  });

  test('a PNG is refused wherever it is cut', () => {
    for (let length = 0; length < PICTURE.length; length++) {
      write('images/sight.png', PICTURE.subarray(0, length));
      expect([length, ...problems()]).toEqual([
        length,
        expect.stringContaining(`${TOPIC}:16: question "aim": image: images/sight.png is`),
      ]);
    }
  });
});

test('a list of problems stops at twenty', () => {
  write(ARTICLE, provision('act-24').repeat(301));
  expect(() => compileBank(root)).toThrow('The sources have 300 problems:');
  expect(problems().slice(19)).toEqual([
    expect.stringContaining('is a duplicate'),
    '  …and 280 more',
  ]);
});
