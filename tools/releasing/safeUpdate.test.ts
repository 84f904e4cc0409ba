import { sampleBank, sampleQuestion } from '../../test/support/sampleBank';
import { requireSafeUpdate } from './safeUpdate';

const bankOf = questions => ({ ...sampleBank(), questions });
const others = [...'bcdefgh'].map(id => sampleQuestion(id));

/** The refusal of the last of these versions, each a list of questions. */
function refusal(versions, retire?) {
  const [bank, latest, ...earlier] = versions.map(bankOf).reverse();
  return requireSafeUpdate(bank, { latest, earlier }, { retire, hasSources: true }).then(
    () => null,
    error => error.message,
  );
}

const wording = (options, correctIndex = 0) => ({ text: 'Срок?', options, correctIndex });

describe.each([
  ['the first wording', fields => fields],
  ['the exam wording', examWording => ({ examWording })],
])('in %s', (_name, place) => {
  const version = (options, { correctIndex, ...fields } = {}) => [
    { ...sampleQuestion('a', place(wording(options, correctIndex))), ...fields },
    ...others,
  ];
  const first = version(['Пять лет', 'Год']);
  const rewordedFrom = ['Пять лет'];

  test.each([
    ['reordered options', version(['Год', 'Пять лет'], { correctIndex: 1 })],
    ['another wrong option', version(['Пять лет', 'Месяц'])],
    ['other typography', version(['пять\u00a0лет.', 'Год'])],
    ['a named rewording', version(['5 лет', 'Год'], { rewordedFrom })],
    ['a new key under a higher revision', version(['Год', 'Пять лет'], { revision: 1 })],
  ])('%s may go out', async (_change, next) => {
    expect(await refusal([first, next])).toBeNull();
  });

  test.each([[[]], [['Шесть лет']], [['Три года']]])(
    'a new answer is refused with %j named as reworded',
    async named => {
      const message = await refusal([first, version(['Три года', 'Год'], { rewordedFrom: named })]);
      expect(message).toContain('revision: 1');
      expect(message).toContain(`rewordedFrom: ${JSON.stringify([...named, 'Пять лет'])}`);
    },
  );

  test.each([[['Год', 'Пять лет']], [['год.', 'Месяц']], [['Три года', 'Пять лет']]])(
    'the options %j are no rewording, named or not',
    async options => {
      expect(await refusal([first, version(options, { rewordedFrom })])).toContain('the key moved');
    },
  );

  test('a naming excuses no later change, even from the same text', async () => {
    const later = version(['Три года', 'Год'], { rewordedFrom });
    for (const answer of ['5 лет', 'Пять лет']) {
      expect(await refusal([version([answer, 'Год'], { rewordedFrom }), later])).toContain(
        'the right answer changed',
      );
    }
  });

  test('a returning question is held to its last form', async () => {
    const last = version(['Три года', 'Год'], { revision: 1 });
    const past = [first, last, others, others];
    expect(await refusal([...past, last])).toBeNull();
    expect(await refusal([...past, first])).toMatch(/fell from 1 to 0.*revision: 2/s);
    expect(await refusal([...past, version(['Месяц', 'Год'], { revision: 1 })])).toContain(
      'Три года',
    );
  });
});

describe('of two wordings with one answer', () => {
  const version = (answer, examAnswer, rewordedFrom = []) => [
    {
      ...sampleQuestion('a', {
        ...wording([answer, '1 год']),
        examWording: examAnswer && wording([examAnswer, '1 год']),
      }),
      rewordedFrom,
    },
  ];

  test('the exam wording may come and go', async () => {
    const versions = [version('5 лет', null), version('5 лет', 'Пять лет')];
    expect(await refusal(versions)).toBeNull();
    expect(await refusal(versions.reverse())).toBeNull();
  });

  test("one's rewording does not excuse the other, then or later", async () => {
    const first = version('5 лет', '5 лет');
    const reworded = version('5 лет', 'Пять лет', ['5 лет']);
    const changed = version('15 лет', 'Пять лет', ['5 лет']);
    expect(await refusal([first, reworded])).toBeNull();
    expect(await refusal([first, changed])).toContain('new answer: 15 лет');
    expect(await refusal([reworded, changed])).toContain('rewordedFrom: ["5 лет","5 лет"]');
    expect(
      await refusal([reworded, version('60 месяцев', 'Пять лет', ['5 лет', '5 лет'])]),
    ).toBeNull();
  });
});

test('a lowered revision is refused though nothing else changed', async () => {
  const versions = [2, 1].map(revision => [sampleQuestion('a', { revision })]);
  expect(await refusal(versions)).toMatch(/a: its revision fell from 2 to 1.*revision: 2/s);
});

test('retiring over a quarter of the questions takes their exact count', async () => {
  const all = [sampleQuestion('a'), ...others];
  const renamed = all.map((each, index) => (index < 3 ? { ...each, id: `new-${each.id}` } : each));
  expect(await refusal([all, all.slice(2)])).toBeNull();
  expect(await refusal([all, renamed])).toContain('3 of 8 questions would be retired');
  expect(await refusal([all, all.slice(4)], '3')).toContain('--retire 4');
  expect(await refusal([all, all.slice(3)], '3')).toBeNull();
});
