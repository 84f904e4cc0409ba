import { passRate, percent } from './statistics';

test.each([
  [23, 40, 58],
  [18, 20, 90],
  [2, 3, 67],
])('%i of %i is %i%%', (correct, total, score) => {
  expect(percent({ correct, total })).toBe(score);
});

test('with no exam there is no pass rate', () => {
  expect(passRate({ exams: [] })).toBeNull();
  expect(passRate({ exams: [{ passed: false }] })).toBe(0);
});
