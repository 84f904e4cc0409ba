import { bindNumbers, hyphenate } from './typeset';

test.each([
  'до 25~Дж и 7,5~Дж',
  'ст.~13, ч.~20, п.~3',
  'Ст.~222 и подп.~«г»',
  'мишень №~4 в 15~м',
  'калибр 4,5~мм, 5~лет, 1~000~патронов, 3~000~₽',
  'из 10 можно выбрать 2 местных. 5 человек',
])('%s', bound => {
  expect(bindNumbers(bound.replaceAll('~', ' '))).toBe(bound.replaceAll('~', '\u00a0'));
});

test('only a word too long for the line breaks, and by its syllables', () => {
  const broken = hyphenate('Транспортирование гладкоствольного охотничьего ружья', 12);
  expect(broken.replaceAll('\u00ad', '-')).toBe(
    'Транс-пор-ти-ро-ва-ние глад-ко-стволь-но-го охотничьего ружья',
  );
});
