import { limitEdit, noteLength } from './note';

test('a long paste stops at 2,000 characters', () => {
  expect(limitEdit('', 'я'.repeat(5000))).toBe('я'.repeat(2000));
  expect(noteLength(limitEdit('', '🎯'.repeat(5000)))).toBe(2000);
});

test.each(['👍🏽', '👨‍👩‍👧', '🇷🇺', 'е\u0308', '❤️'])('%s is dropped whole at the limit', character => {
  const start = 'a'.repeat(1999);
  expect(limitEdit('', start + character)).toBe(start);
});

test('a paste in the middle is cut, and the text after it stays', () => {
  expect(limitEdit('start end', `start ${'x'.repeat(5000)}end`)).toBe(
    `start ${'x'.repeat(1991)}end`,
  );
});

test('typing into a full note changes nothing', () => {
  const full = 'ab'.repeat(1000);
  expect(limitEdit(full, `x${full}`)).toBe(full);
  expect(limitEdit(full, `${full}b`)).toBe(full);
});
