import { createTapGuard } from './tapGuard';

/** Each touch is when it lands, when it lifts, and how far down the screen it is. */
function judge(touches) {
  let now;
  const guard = createTapGuard(() => now);
  return touches.map(([down, up, pageY = 0]) => {
    now = down;
    guard.touch('button', { pageX: 50, pageY });
    now = up;
    return guard.release('button');
  });
}

test('a tap within 250 ms of an accepted one is dropped, and does not extend the wait', () => {
  const taps = [0, 100, 249, 250, 400, 650, 1050].map(at => [at, at]);
  expect(judge(taps)).toEqual([true, false, false, true, false, true, true]);
});

test('a touch is judged by when it lands, however long it stays down', () => {
  expect(
    judge([
      [0, 0],
      [80, 260],
    ]),
  ).toEqual([true, false]);
});

test('a touch a fingertip away counts at once', () => {
  expect(
    judge([
      [0, 0],
      [50, 60, 20],
      [100, 110, 44],
    ]),
  ).toEqual([true, false, true]);
});

test('a press is dropped if its target has changed under the finger', () => {
  const guard = createTapGuard(() => 0);
  guard.touch('option of a1', { pageX: 50, pageY: 50 });
  expect(guard.release('option of a2')).toBe(false);
});
