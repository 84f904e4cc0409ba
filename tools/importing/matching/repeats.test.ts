import { mergeRepeats } from './repeats';

const FIRST = {
  text: 'Охотничье ружьё хранят дома 2 года:',
  options: ['В запертом сейфе', 'Под кроватью', 'В шкафу'],
  correctIndex: 0,
};

function merge(changes, tickets = [1, 2]) {
  return mergeRepeats([
    { ...FIRST, number: '1.1', ticket: tickets[0], flags: [] },
    { ...FIRST, number: '2.1', ticket: tickets[1], flags: [], ...changes },
  ]);
}

test.each([
  ['in nothing', {}],
  ['in case and punctuation', { text: 'охотничье ружье хранят, дома, 2 года?' }],
  ['in the order of its options', { options: FIRST.options.toReversed(), correctIndex: 2 }],
])('a repeat that differs %s is merged, and its ticket leads to the first', (_name, changes) => {
  expect(merge(changes)).toMatchObject({
    items: [{ ...FIRST, flags: [] }],
    tickets: [1, 2].map(number => ({ number, items: ['1.1'] })),
    repeats: ['2.1 = 1.1'],
  });
});

test.each([
  [{ text: 'Охотничьи ружья обычно хранят дома два года:' }, 'reads «Охотничьи ружья обычно'],
  [{ correctIndex: 1 }, 'with the key «Под кроватью»'],
  [{ correctIndex: -1 }, 'with no key'],
])('a repeat with %j is merged under a flag', (changes, flag) => {
  expect(merge(changes).items).toMatchObject([
    { ...FIRST, flags: [expect.stringContaining(flag)] },
  ]);
});

test.each([
  'Охотничье ружьё хранят дома 3 года:',
  'Охотничье ружьё не хранят дома 2 года:',
  'Спортивное ружьё хранят дома 2 года:',
])('«%s» is another question', text => {
  expect(merge({ text }).items).toHaveLength(2);
});

test('outside tickets only an exact repeat is merged', () => {
  expect(merge({}, [])).toMatchObject({ items: [FIRST], tickets: [] });
  expect(merge({ text: `Своё ${FIRST.text}` }, []).items).toHaveLength(2);
});
