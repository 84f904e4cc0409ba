import { question } from '../../../test/support/banks';
import { optionsInAttempt, optionsOf } from './options';

const a1 = question('a1', 'law');
const orderWith = (optionSeed, fields = {}) =>
  optionsInAttempt(
    { ...a1, ...fields },
    { optionSeed, questionIds: ['a1'], wordings: [], answers: new Map() },
  )
    .map(option => option.index)
    .join('');

test('every order of options is about as likely as any other', () => {
  const orders = Array.from({ length: 6000 }, (_, seed) => orderWith(seed));
  for (const order of ['012', '021', '102', '120', '201', '210']) {
    expect(orders.filter(each => each === order).length / 1000).toBeCloseTo(1, 0.7);
  }
});

test('options keep their order without a seed, or when they refer to each other', () => {
  expect(orderWith(null)).toBe('012');
  expect(new Set([1, 2, 3, 4, 5].map(seed => orderWith(seed, { fixedOrder: true })))).toEqual(
    new Set(['012']),
  );
});

test.each(['Also wrong for a1', 'A wording that is gone'])(
  'a past pick of %j shows as that text',
  chosenText => {
    const chosen = optionsOf(a1, { chosenIndex: 0, chosenText }).filter(option => option.isChosen);
    expect(chosen).toMatchObject([{ text: chosenText, isCorrect: false }]);
  },
);
