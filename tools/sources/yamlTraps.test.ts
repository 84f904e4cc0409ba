import fc from 'fast-check';
import {
  ARTICLE,
  edit,
  problems,
  root,
  TOPIC,
  withSampleSources,
} from '../../test/support/sources';
import { compileBank } from './compileBank';
import { parseYaml } from './parseYaml';

withSampleSources();

const TEXT = 'Когда сообщить?';
const CUT = 'is cut off as a comment';
const MARKUP = "is read as YAML's markup";
const SWALLOWED = 'is read as part of the text above it';

test.each([
  [TEXT, 'Можно ли стрелять дробью #7 в тире?', 5, `"#7 в тире?" ${CUT}`],
  [TEXT, 'Можно ли стрелять дробью # 7 в тире?', 5, CUT],
  [TEXT, 'Что значит # на гильзе?', 5, CUT],
  [TEXT, 'Дробь бывает разной. #7 мелкая?', 5, CUT],
  [TEXT, 'Можно ли стрелять дробью\n      #7 в тире?', 6, CUT],
  [TEXT, '#7 — мелкая дробь?', 5, CUT],
  [TEXT, '#7 — это\n      мелкая дробь?', 5, CUT],
  ['За неделю', 'Дробью #7', 7, CUT],
  ['За неделю', 'Дробью # 7', 7, CUT],
  ['За неделю', 'Знаком # на гильзе', 7, CUT],
  ['      крайний срок.', '      дробь\n     #7.', 13, CUT],
  ['крайний срок.', 'крайний срок.\n      # сверить', 13, 'a comment inside a block'],
  ['крайний срок.', 'крайний срок. # сверить', 12, 'a comment inside a block'],
  [TEXT, '!NB Когда?', 5, `"!NB" ${MARKUP}`],
  [TEXT, '! Когда?', 5, MARKUP],
  [TEXT, '!!str Когда?', 5, MARKUP],
  [TEXT, '&срок Когда?', 5, `"&срок" ${MARKUP}`],
  [TEXT, '*Когда?*', 5, MARKUP],
  ['options:', 'options: &same', 6, MARKUP],
  [TEXT, '&laquo; Отбой» — это?', 5, '"&laquo;" is HTML'],
  [TEXT, '&laquo;Отбой&raquo; — это?', 5, 'is HTML'],
  ['а сутки —', 'а&nbsp;сутки', 11, '"&nbsp;" is HTML'],
  ['За неделю', "'За &#171;неделю&#187;'", 7, 'is HTML'],
  [TEXT, '[Устарело]', 5, 'must be text; put it in quotes'],
  [TEXT, '{срок}', 5, 'must be text; put it in quotes'],
  [TEXT, '[Устарело] Когда?', 5, 'needs quotes'],
  [TEXT, '!Когда?', 5, 'needs quotes'],
  [TEXT, 'null', 5, 'text: is missing'],
  ['За неделю', '~', 7, 'must be either'],
  ['    provision:', '      provision:', 13, `"provision:" ${SWALLOWED}`],
  ['    provision: ', '        Provision:', 13, SWALLOWED],
  [/>-(.*) {4}provision/s, '|-$1      provision', 13, SWALLOWED],
  ['    provision:', '     provision:', 13, 'bad YAML'],
  ['    revision:', '      revision:', 21, `"revision:" ${SWALLOWED}`],
  ['    revision: ', '      revision:', 21, SWALLOWED],
  ['Это прицел.\n    revision: 2', "'Это прицел.\n      revision: 2'", 21, SWALLOWED],
  ['Это прицел.\n    revision: 2', '"Это прицел.\n      revision: 2"', 21, SWALLOWED],
  ['За неделю', '>-\n          За неделю\n          - wrong: За год', 9, `"wrong:" ${SWALLOWED}`],
  ['а сутки —', 'а\0сутки', 11, 'U+0000'],
  ['а сутки —', 'а\vсутки', 11, 'U+000B'],
  ['а сутки —', 'а\u0097сутки', 11, 'U+0097'],
  ['а сутки —', '\uf0b7 сутки', 11, 'U+F0B7'],
  ['а сутки —', 'а с\ufffdтки', 11, 'U+FFFD'],
  [TEXT, '"Калибр 12\\0?"', 5, 'U+0000'],
  ['  - id: aim', '---\n  - id: aim', 14, 'bad YAML'],
])('%j written as %j is refused at line %i', (from, to, line, cause) => {
  edit(TOPIC, from, to);
  expect(problems()).toEqual([expect.stringContaining(cause)]);
  expect(problems()[0]).toContain(`${TOPIC}:${line}: `);
});

test.each([
  ['[калибр 4,5 мм]', '3: the comma after "калибр 4" splits a number'],
  ['\n    - хранение\n     - сейф', '5: this item is read as part of the one above it'],
  ['\n    - дробь #7', `4: "#7" ${CUT}`],
])('the keywords %j are refused', (keywords, problem) => {
  edit(ARTICLE, '  title', `  keywords: ${keywords}\n  title`);
  expect(problems()).toEqual([expect.stringContaining(`${ARTICLE}:${problem}`)]);
});

test.each([
  ['title:', '#Тема\n# provision: &laquo; !NB\ntitle:'],
  ['    options:', '    #options: старые\n    options: # три'],
  ['      - right: За', '      #- wrong: За год\n      - right: За'],
  ['label: 1.10', 'label: 1.10 #10 в перечне'],
  ['act-24', 'act-24 # 24-я статья'],
  [TEXT, `${TEXT} # 2026: сверить`],
  ['За сутки', 'За сутки # см. ст. 24'],
  ['За сутки', "'За сутки' #1"],
  ['крайний срок.', 'крайний срок.\n    #todo сверить'],
  ['>-', '>- # сверить'],
  ['    label:', '    formerAnswer: null\n    label:'],
  ['    label:', '    image: ~\n    examWording: NULL\n    label:'],
  ['    label:', '    revision: null\n    fixedOrder: ~\n    terms: Null\n    label:'],
])('%j written as %j changes nothing', (from, to) => {
  const clean = compileBank(root);
  edit(TOPIC, from, to);
  expect(compileBank(root)).toEqual(clean);
});

test.each([
  ["'Дробь #7?'", 'Дробь #7?'],
  ['>-\n      Дробь #7 или\n      #9?', 'Дробь #7 или #9?'],
  ["'!NB [Когда]?'", '!NB [Когда]?'],
  ["'null'", 'null'],
  ['Что делает Smith & Wesson, C#, 2*2?', 'Что делает Smith & Wesson, C#, 2*2?'],
])('the text %j is read as meant', (written, meant) => {
  edit(TOPIC, TEXT, written);
  expect(compileBank(root).questions[0].text).toBe(meant);
});

test('an unquoted question is never read as another text', () => {
  const word = fc.constantFrom('дробь', '7', 'null', '#7', '!NB', '&laquo;', ...'#!&*~-[]{}>|%@`,');
  const question = fc
    .array(word, { minLength: 1, maxLength: 5 })
    .map(words => `${words.join(' ')} в тире?`);
  fc.assert(
    fc.property(question, text => {
      const found = parseYaml(`text: ${text}\n`).value?.text;
      // What is blank or not a text is refused by the schemas.
      return typeof found !== 'string' || ['', text].includes(found);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
