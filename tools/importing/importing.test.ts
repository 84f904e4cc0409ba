import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parse, stringify } from 'yaml';
import { itemLines } from '../../test/support/lists';
import { edit, read, root, TOPIC, withSampleSources, write } from '../../test/support/sources';
import { requireSafeUpdate } from '../releasing/safeUpdate';
import { readSources } from '../sources/compileBank';
import { applyDraft } from './applying/applyDraft';
import { makeDraft } from './makeDraft';

const QUESTIONS = `# The topic's comment.
title: Применение
questions:
  # Above a question.
  - id: report
    label: 1.10
    text: Когда нужно сообщить в полицию о применении оружия?
    options:
      - wrong: В течение недели
      - right: В течение суток
    explanation: >-
      Сообщают сразу,
      а сутки — крайний срок.
    examWording:
      # Inside the wording.
      text: "О применении оружия владелец сообщает:"
      options:
        - right: Не позднее суток # Beside the key.
        - wrong: Не позднее недели
    # Below the wording.
    provision: act-24

  - id: airgun
    text: Каков предел дульной энергии охотничьего пневматического оружия?
    options: [{ wrong: 25 Дж }, { right: Предел не установлен }]
    formerAnswer: Установлен предел 25 Дж
    explanation: >-
      Предел отменён.

  - id: pistols
    text: Сколько травматических пистолетов можно приобрести?
    explanation: Только два.
    options:
      - right: Две единицы
      - wrong: Пять единиц
`;
const REPORT = [
  'О каждом применении оружия нужно сообщить в полицию:',
  ['До истечения недели', 'До истечения суток', 'До истечения года'],
  2,
];
const AIRGUN = [
  'Дульная энергия охотничьего пневматического оружия составляет:',
  ['Не более 3 Дж', 'Не более 7,5 Дж', 'Не более 25 Дж'],
  3,
];
const PISTOLS = [
  'Травматических пистолетов можно приобрести:',
  ['2 единицы', '3 единицы', '5 единиц'],
  1,
];
const SPLINT = ['Шину при переломе накладывают:', ['На одежду', 'На кожу', 'Оба ответа верны'], 1];
const DRAFT = '../draft.yaml';

withSampleSources();
beforeEach(() => write(TOPIC, QUESTIONS));

const listOf = (...items) => items.flatMap((item, index) => itemLines(index + 1, item));
const question = id => readSources(root).questions.find(each => each.id === id);
const snapshot = () =>
  readdirSync(root, { recursive: true })
    .filter(name => name.endsWith('.yaml'))
    .map(read);

function draft(lines) {
  write('../list.txt', lines.join('\n'));
  const [file, out] = ['../list.txt', DRAFT].map(name => path.join(root, name));
  return makeDraft({ file, out, sources: root });
}

/** Clears an item's flag, and gives it these fields. */
function review(index, fields = {}) {
  const reviewed = parse(read(DRAFT));
  Object.assign(reviewed.items[index], { flag: undefined }, fields);
  write(DRAFT, stringify(reviewed));
}

const applyOnce = (builtVersion = 1) =>
  applyDraft({ draft: path.join(root, DRAFT), sources: root, builtVersion });

/** Also sees that the result may be released, and that a second run changes nothing. */
async function apply() {
  const latest = readSources(root);
  const report = applyOnce();
  await requireSafeUpdate(readSources(root), { latest, earlier: [] }, { hasSources: true });
  const applied = snapshot();
  expect(applyOnce(2)).toMatch(/^Nothing to change/);
  expect(snapshot()).toEqual(applied);
  return report;
}

describe('a draft', () => {
  test('has the items in order, each beside our question, and leaves the sources alone', async () => {
    const before = snapshot();
    const report = await draft(listOf(SPLINT, REPORT, AIRGUN));
    expect(parse(read(DRAFT)).items).toMatchObject([
      { number: '1', match: null, topic: null, explanation: null },
      {
        number: '2',
        text: REPORT[0],
        options: [
          { wrong: 'До истечения недели' },
          { right: 'До истечения суток' },
          { wrong: 'До истечения года' },
        ],
        match: 'report',
      },
      { match: 'airgun', flag: expect.stringContaining('seem to disagree') },
    ]);
    expect(read(DRAFT)).toMatch(
      /match: report\s+# Ours: Когда нужно .*\s+# +right: В течение суток/,
    );
    expect(report).toMatch(/^Read 3 items/);
    expect(report).toContain('Items that match nothing (1):\n  1: Шину');
    expect(report).toContain('Our questions that the list lacks (2):\n  pistols:');
    expect(report).toContain('Flagged, to look at first (1):\n  3 (line 11) → airgun:');
    expect(snapshot()).toEqual(before);
  });

  test('of the next edition tells what changed', async () => {
    await draft(listOf(REPORT, PISTOLS));
    await apply();
    write('../list.txt', listOf(PISTOLS.with(2, 2), REPORT).join('\n'));
    const [file, out] = ['../list.txt', '../next.yaml'].map(name => path.join(root, name));
    const report = await makeDraft({ file, out, sources: root });
    expect(report).toContain('Worded differently (1):\n  1: Травматических');
    expect(report).toContain('→ pistols: The right answers seem to disagree');
    expect(report).toContain('used to read «2 единицы»');
  });

  test('is not written over once it has been reviewed', async () => {
    await draft(listOf(REPORT));
    review(0);
    await expect(draft(listOf(REPORT))).rejects.toThrow('may hold a review');
  });
});

describe('applying', () => {
  test.each([
    ['plain', text => text],
    ['Windows', text => `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ])('replaces the exam wording in a %s file, and keeps all else', async (_name, saved) => {
    write(TOPIC, saved(QUESTIONS));
    await draft(listOf(REPORT));
    await apply();
    const wording = `    # Inside the wording.
    # Beside the key.
    examWording:
      text: 'О каждом применении оружия нужно сообщить в полицию:'
      options:
        - wrong: До истечения недели
        - right: До истечения суток
        - wrong: До истечения года
      imported: true
    # Below the wording.
    provision: act-24
    rewordedFrom:
      - Не позднее суток
`;
    expect(read(TOPIC)).toBe(saved(QUESTIONS.replace(/ +examWording[^]+act-24\n/, wording)));
  });

  test.each([
    [1, 2],
    [5, 5],
  ])('takes version %i to %i', async (before, after) => {
    edit('bank.yaml', 'version: 1', `version: ${before}`);
    await draft(listOf(REPORT));
    await apply();
    expect(readSources(root).version).toBe(after);
  });

  test('leaves out a flagged item until its flag is cleared', async () => {
    await draft(listOf(AIRGUN, PISTOLS));
    expect(await apply()).toContain('Left out 1 item flagged: 1.');
    expect(question('airgun').examWording).toBeNull();
    expect(question('pistols')).toMatchObject({ examWording: { text: PISTOLS[0] }, revision: 0 });

    review(0);
    expect(await apply()).toContain('airgun: its revision rose');
    expect(question('airgun')).toMatchObject({
      options: ['25 Дж', 'Предел не установлен'],
      correctIndex: 1,
      formerAnswer: 'Установлен предел 25 Дж',
      examWording: { options: AIRGUN[1], correctIndex: 2 },
    });
  });

  test('makes a new question of an item once it has a topic and an explanation', async () => {
    await draft(listOf(SPLINT, PISTOLS));
    review(0, { topic: 'use' });
    review(1, { flag: 'Later.' });
    expect(await apply()).toContain('a topic and an explanation: 1.');
    review(0, { explanation: 'Шину кладут поверх одежды.' });
    review(1);
    await apply();
    expect(readSources(root).questions[3]).toMatchObject({
      topicId: 'use',
      text: SPLINT[0],
      explanation: 'Шину кладут поверх одежды.',
      fixedOrder: true,
      imported: true,
    });
  });

  test.each([
    ['Всё перечисленное', true],
    ['Во всех вышеуказанных случаях', true],
    ['В обоих указанных случаях', true],
    ['Верны ответы 1 и 2', true],
    ['В случаях, указанных в пунктах 1 и 2', true],
    ['Ни один из перечисленных', true],
    ['И то, и другое', true],
    ['Под свою ответственность', false],
    ['По пункту 1 статьи 6', false],
  ])('with the option «%s», fixedOrder is %s', async (option, fixedOrder) => {
    await draft(listOf(REPORT.with(1, REPORT[1].with(2, option))));
    applyOnce();
    expect(question('report').examWording).toMatchObject({ imported: true, fixedOrder });
  });

  describe('an item that keys another answer', () => {
    beforeEach(() => draft(listOf(PISTOLS.with(2, 3))));
    const keyed = { options: PISTOLS[1], correctIndex: 2 };

    test('is learned afresh in both wordings if the answer has changed', async () => {
      edit(TOPIC, 'Только два.', 'Только два.\n    formerAnswer: 5 единиц');
      review(0, { answer: 'changed', explanation: 'Теперь пять.' });
      await apply();
      expect(question('pistols')).toMatchObject({
        ...keyed,
        examWording: keyed,
        explanation: 'Теперь пять.',
        formerAnswer: null,
        revision: 1,
      });
    });

    test('becomes the former answer if the list lags behind the law', async () => {
      review(0, { answer: 'former' });
      await apply();
      expect(question('pistols')).toMatchObject({
        options: ['Две единицы', 'Пять единиц'],
        correctIndex: 0,
        examWording: keyed,
        formerAnswer: '5 единиц',
        revision: 1,
      });
    });
  });

  test('writes a ticket once all its items are applied', async () => {
    edit('bank.yaml', 'examQuestionCount: 1', 'examQuestionCount: 2');
    const tickets = [[REPORT, PISTOLS], [AIRGUN, REPORT], [REPORT, REPORT], [REPORT]];
    const report = await draft(
      tickets.flatMap((items, at) => [`Билет № ${at + 1}`, ...listOf(...items)]),
    );
    expect(report).toContain('ticket 3: It asks 1.1 twice');
    expect(report).toContain('ticket 4: It has 1 item, and an exam has 2.');
    expect(await apply()).toContain('Left out ticket 2: waits for 2.1.');
    expect(readSources(root).tickets).toHaveLength(1);

    write('tickets.yaml', `# Ours.\n- number: 2\n  questions: [pistols,\n    airgun]`);
    review(2);
    await apply();
    expect(readSources(root).tickets).toEqual([
      { number: 2, questionIds: ['airgun', 'report'], imported: true },
      { number: 1, questionIds: ['report', 'pistols'], imported: true },
    ]);
  });

  test.each([
    [{ match: 'gone' }, /draft.yaml:\d+: item "2": match: "gone" is not among the questions/],
    [{ match: 'report' }, 'another item matches "report" too'],
    [{ match: null, topic: 'aid', explanation: 'Так.' }, '"aid" is not among the topics'],
    [{ mtach: 'pistols' }, 'unknown key "mtach"'],
    [{ options: [{ wrong: 'Две' }, { wrong: 'Пять' }] }, 'exactly one must be "right"'],
    [
      { options: [{ wrong: 'Две' }, { right: 'Пять' }] },
      'it keys «Пять», and we key «Две единицы»',
    ],
    [{ answer: 'changed' }, 'needs a new explanation'],
    [{ options: [{ right: 'Две' }, { wrong: 'две' }] }, /Nothing was written[^]+repeats #1/],
  ])('writes nothing if one item has %j', async (fields, message) => {
    await draft(listOf(REPORT, PISTOLS));
    review(1, fields);
    const before = [snapshot(), readdirSync(path.dirname(root))];
    expect(applyOnce).toThrow(message);
    expect([snapshot(), readdirSync(path.dirname(root))]).toEqual(before);
  });
});
