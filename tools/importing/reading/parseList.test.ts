import fc from 'fast-check';
import { parseList } from './parseList';

const parse = text =>
  parseList(
    text.split('\n').map((line, index) => ({ text: line, place: `line ${index + 1}` })),
    'Длинноствольный',
  );
const wordingOf = ({ text, options, correctIndex }) => ({ text, options, correctIndex });

const SAFE = {
  text: 'Сейф запирают:',
  options: ['По выходным', 'Всегда', 'На ночь'],
  correctIndex: 1,
};
const GUN = { text: 'Ружьё возят:', options: ['В чехле', 'В руках', 'На крыше'], correctIndex: 0 };
const SAFE_OPTIONS = '1. По выходным.\n2. Всегда.\n3. На ночь.';
const GUN_OPTIONS = '1. В чехле.\n2. В руках.\n3. На крыше.';
const safe = (number, key = '\n2') => `${number} Сейф запирают:\n${SAFE_OPTIONS}${key}`;
const gun = (number, key = '\n1') => `${number} Ружьё возят:\n${GUN_OPTIONS}${key}`;

test.each([
  [
    'sections',
    `ПЕРЕЧЕНЬ\n2027\nРаздел 1. Право\n${safe('1.1.')}\nРаздел 2. Огонь\n(для всех)\n${gun('2.1.')}`,
  ],
  ['a numbering that restarts', `${safe('1.')}\n${gun('1.')}`],
  ['named keys', `${safe('1.', '\nОтвет- 2')}\n${gun('2.', '\nПравильный ответ: 1.')}`],
  ['keys on the last option’s line', `${safe('1.', ' Ответ - 2')}\n${gun('2.', ' 1')}`],
  [
    'keys in brackets that wrap',
    '1. Сейф запирают (ответ\n2);\n1) По выходным;\n2) Всегда;\n3) На ночь.\n' +
      '2. Ружьё возят (от-\nвет\n1):\n1) В чехле;\n2) В руках;\n3) На крыше.',
  ],
  [
    'numbers that lack their dot or their space',
    '1.1 Сейф запирают:\n1 По выходным.\n2.Всегда.\n3 На ночь.\n2\n' +
      '1.2.Ружьё возят:\n1. В чехле.\n2 В руках.\n3. На крыше.\n1',
  ],
  [
    'a first option that lacks its dot under stem 1',
    `${safe('1.').replace('1. По', '1 По')}\n${gun('2.')}`,
  ],
  ['numbers on lines of their own', `${safe('1.1.\n')}\n${gun('1.2.\n')}`],
  [
    'odd spaces and invisible marks',
    `${safe(' 1.1.\t', '\n\n\u00a02 ')}\n${gun('1.2.\u200b').replace('зят', '\u00adзят')}`,
  ],
  [
    'a ticket with tabs, options run together and stray marks',
    'Билет № 1\n№\tВопрос\tВерно\n1\tСейф запирают: 1. По выходным 2. Всегда + 3. На ночь. *\t2\n' +
      '2\tРужьё возят:1.В чехле;2.В руках;3.На крыше \uf0fc\t1',
  ],
  [
    'a ticket with a line for each cell',
    `БИЛЕТ 1\n№\nВопрос\nВерно\n${safe('1\n')}\n${gun('2\n')}`,
  ],
])('reads %s', (_name, text) => {
  expect(parse(text)).toMatchObject({
    items: [SAFE, GUN].map(wording => ({ ...wording, flags: [] })),
    problems: [],
  });
});

test.each([
  ['Не более\n2 лет', 'Не более 2 лет'],
  ['Не более\n2\nлет', 'Не более 2 лет'],
  ['По статье\n20.8. Кодекса', 'По статье 20.8. Кодекса'],
  ['Длинно-\nствольное', 'Длинноствольное'],
  ['Длинно\u00ad\nствольное', 'Длинноствольное'],
  ['Химико-\nтоксикологический', 'Химико-токсикологический'],
  ['Кому-\nлибо', 'Кому-либо'],
  ['Сейф-\nшкаф из сейф-шкафов', 'Сейф-шкаф из сейф-шкафов'],
  ['За 5-\n6 дней', 'За 5-6 дней'],
  ['Ножи и т.д.', 'Ножи и т.д.'],
  ['3.', '3'],
])('the option %j reads %j', (printed, text) => {
  const [item] = parse(safe('1.1.').replace('По выходным.', printed)).items;
  expect(item).toMatchObject({ options: [text, 'Всегда', 'На ночь'], correctIndex: 1, flags: [] });
});

test.each([
  ['', 'It has no key'],
  ['\nОтвет-', 'It has no key'],
  ['\n4', 'Its key reads "4"'],
  ['\n3\n2', 'Its key reads "3" and "2"'],
  ['\nОтвет: 1, 2', 'Its key reads "1, 2"'],
  ['\nОтвет: б', 'It has no key'],
])('the key %j is not guessed', (key, flag) => {
  const { items } = parse(`${safe('3.', key)}\n${gun('4.')}`);
  expect(items).toMatchObject([
    { ...SAFE, correctIndex: -1, place: 'line 1', flags: [expect.stringContaining(flag)] },
    GUN,
  ]);
});

test('the number of a ticket’s next row does not pass for a missing key', () => {
  const { items } = parse(`Билет № 1\n${safe('1\n', '')}\n${gun('2\n')}`);
  expect(items).toMatchObject([
    { number: '1.1', correctIndex: -1 },
    { number: '1.2', ...GUN },
  ]);
});

test.each([
  [`${safe('1.1.')}\n${gun('1.3.')}`, 'line 6: a gap in the numbering: item 1.3 comes after 1.1'],
  [`${safe('1.1.')}\n${gun('2.2.')}`, 'line 6: a gap in the numbering: item 2.2 comes after 1.1'],
  [safe('7.'), 'line 1: a gap in the numbering: item 7 comes first'],
  [
    `Билет 1\n${safe('1.')}\nБилет 3\n${gun('1.')}`,
    'line 8, ticket 3: a gap in the numbering: ticket 3 comes after 1',
  ],
  [`1.1. Что такое сейф?\n${gun('1.2.')}`, 'line 1: "1.1 Что такое сейф?" has 0 numbered options'],
  [`${safe('1.')}\nГде?\nа) тут\nб) там\n2`, 'line 9: "Где? а) тут б) там" has 0 numbered options'],
])('reports what it cannot read, with its place (%#)', (text, problem) => {
  expect(parse(text).problems).toEqual([problem]);
});

test.each([
  [`Раздел 2\n${gun('')}`, 'It has no number'],
  [gun('2.').replace('3. На', '4. На'), 'Its options are numbered 1, 2, 4'],
  [gun('2.').replace('3. На', 'На'), 'It has 2 options, and most have 3'],
  [`2. Ружьё возят (ответ 1)\n${GUN_OPTIONS}\nДиректор центра`, 'may have run on'],
])('flags an item that it may have misread (%#)', (text, flag) => {
  expect(parse(`${safe('1.')}\n${text}`).items.map(item => item.flags)).toEqual([
    [],
    [expect.stringContaining(flag)],
  ]);
});

describe('random lists, printed and wrapped', () => {
  const WORDS = [
    'оружие',
    'хранение',
    'в',
    'не',
    'Закона',
    'Дж',
    '«Об оружии»',
    '(сейфе)',
    'кто-либо',
    'ответственность',
    'лет,',
  ];
  const FIGURES = ['1', '2', '3', '4', '25', '7,5', '20.8', '1.1', 'ст. 24', '5-6'];

  function listsOf(vocabulary) {
    const middle = fc.array(fc.constantFrom(...vocabulary), { maxLength: 25, size: 'max' });
    const phrase = (openings, endings) =>
      fc
        .tuple(fc.constantFrom(...openings), middle, fc.constantFrom(...endings))
        .map(words => words.flat().join(' '));
    const option = phrase(['Только', 'после', '10'], ['патронов', 'м']);
    const wording = fc
      .tuple(phrase(['Владелец'], ['обязан:']), fc.tuple(option, option, option), fc.nat(2))
      .map(([text, options, correctIndex]) => ({ text, options, correctIndex }));
    return fc.array(fc.array(wording, { minLength: 1, maxLength: 6 }), {
      minLength: 1,
      maxLength: 3,
    });
  }

  const numbered = (options, print) => options.map((option, at) => print(at + 1, option));
  const LAYOUTS = {
    'keys below': [
      section => `Раздел ${section}. Право`,
      ({ text, options }, key, number, section) => [
        `${section}.${number}. ${text}`,
        ...numbered(options, (at, option) => `${at}. ${option}.`),
        `${key}`,
      ],
    ],
    'keys in brackets': [
      () => '',
      ({ text, options }, key, number) => [
        `${number}. ${text.slice(0, -1)} (ответ ${key});`,
        ...numbered(options, (at, option) => `${at}) ${option}${at < 3 ? ';' : '.'}`),
      ],
    ],
    'named keys': [
      () => '',
      ({ text, options }, key, number) => [
        `${number}. ${text}`,
        ...numbered(options, (at, option) => `${at}. ${option}`),
        `Ответ- ${key}`,
      ],
    ],
    tickets: [
      section => `Билет № ${section}`,
      ({ text, options }, key, number) => [
        `${number}`,
        [text, ...numbered(options, (at, option) => `${at}. ${option}.`)].join(
          number % 2 ? '\n' : ' ',
        ),
        `${key}`,
      ],
    ],
  };

  function wrap(paragraph, width) {
    const lines = [''];
    for (const word of paragraph.split(' ')) {
      const line = lines.pop();
      if (line.length + word.length <= width) {
        lines.push(`${line} ${word}`);
      } else if (/^[а-я]{8,}$/.test(word)) {
        lines.push(`${line} ${word.slice(0, 3)}-`, word.slice(3));
      } else {
        lines.push(line, word);
      }
    }
    return lines;
  }

  const paragraphsOf = (list, [heading, printItem]) =>
    list
      .flatMap((items, section) => [
        heading(section + 1),
        ...items.flatMap((item, at) => printItem(item, item.correctIndex + 1, at + 1, section + 1)),
      ])
      .flatMap(text => text.split('\n'));
  const read = (paragraphs, width) =>
    parse(paragraphs.flatMap(each => wrap(each, width)).join('\n'));
  const widths = fc.integer({ min: 24, max: 90 });
  const check = (...property) => fc.assert(fc.property(...property), { seed: 15, numRuns: 60 });

  test.each(Object.entries(LAYOUTS))('read back the same with %s', (_name, layout) => {
    check(listsOf([...WORDS, ...FIGURES]), widths, (list, width) => {
      const { items, problems } = read(paragraphsOf(list, layout), width);
      expect(items.map(wordingOf)).toEqual(list.flat());
      expect([...problems, ...items.flatMap(item => item.flags)]).toEqual([]);
    });
  });

  test.each(Object.entries(LAYOUTS))(
    'never lose a paragraph in silence with %s',
    (_name, layout) => {
      // No figures here: one that opens a wrapped line can pass for the very number that was lost.
      check(listsOf(WORDS), widths, fc.nat(), (list, width, lost) => {
        fc.pre(list.flat().length > 1);
        const paragraphs = paragraphsOf(list, layout);
        const { items, problems } = read(paragraphs.toSpliced(lost % paragraphs.length, 1), width);
        const trusted = items.filter(item => item.flags.length === 0).map(wordingOf);
        expect(list.flat()).toEqual(expect.arrayContaining(trusted));
        const isReported = problems.length > 0 || trusted.length < items.length;
        expect(isReported || items.length === list.flat().length).toBe(true);
      });
    },
  );
});
