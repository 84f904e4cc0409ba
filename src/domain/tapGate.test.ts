import { createTapGate } from './tapGate';

test('a tap within 250 ms of an accepted one is dropped, and does not extend the wait', () => {
  expect([0, 100, 249, 250, 400, 650, 1050].map(createTapGate())).toEqual([
    true,
    false,
    false,
    true,
    false,
    true,
    true,
  ]);
});
