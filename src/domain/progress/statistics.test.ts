import { movingAverage, passRate, percent } from './statistics';

test.each([
  [23, 40, 58],
  [18, 20, 90],
  [2, 3, 67],
])('%i of %i is %i%%', (correct, total, score) => {
  expect(percent({ correct, total })).toBe(score);
});

test('the trend averages the last ten scores', () => {
  const trend = movingAverage([0, ...Array(10).fill(100)]);
  expect([trend[0], trend[1], trend[9], trend[10]]).toEqual([0, 50, 90, 100]);
});

test('with no exam there is no pass rate', () => {
  expect(passRate({ exams: [] })).toBeNull();
  expect(passRate({ exams: [{ passed: false }] })).toBe(0);
});
