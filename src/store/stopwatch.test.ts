import { Phone } from '../../test/support/phone';
import { DAY, HOUR, MINUTE } from '../../test/support/time';
import { readDueRechecks } from '../db/mistakes';
import { readStatistics } from '../db/statistics';
import { periodOf } from '../domain/progress/statistics';

const EXAM = { kind: 'exam' };
const STAGE = { kind: 'stage', topicId: 'law' };
const YEAR = 365 * DAY;

/** Each spell lasts some minutes, of which the phone may sleep all, and ends with the clock so far off. */
async function sitThrough(request, spells) {
  const phone = await Phone.start();
  await phone.begin(request);
  await phone.play('+');
  for (const [presence, minutes, clockError = 0] of spells) {
    phone.stopwatch.setPresence(presence === 'asleep' ? 'inBackground' : presence);
    phone.time += minutes * MINUTE;
    phone.slept += presence === 'asleep' ? minutes * MINUTE : 0;
    phone.clockError = clockError;
    await phone.quiz.tick();
  }
  await phone.quiz.finish();
  return [phone.attempt.state, phone.attempt.elapsedMs / MINUTE];
}

test.each([
  [EXAM, 9],
  [STAGE, 3],
])('the clock of %j runs while it should', async (request, minutes) => {
  const spells = [
    ['onScreen', 1],
    ['inBackground', 2],
    ['asleep', 4],
    ['onScreen', 2],
    ['closed', 60],
  ];
  expect(await sitThrough(request, spells)).toEqual(['finished', minutes]);
});

test.each([-HOUR, HOUR, -YEAR, YEAR])(
  'on screen, a clock set off by %i ms and right again changes nothing',
  async error => {
    expect(
      await sitThrough(EXAM, [
        ['onScreen', 1, error],
        ['onScreen', 1, error],
        ['onScreen', 1],
      ]),
    ).toEqual(['finished', 3]);
  },
);

test.each([
  ['inBackground', 'inBackground', -HOUR],
  ['onScreen', 'inBackground', -YEAR],
  ['inBackground', 'asleep', -3 * MINUTE],
])('a clock set back %s and right %s takes no time', async (first, second, error) => {
  expect(
    await sitThrough(EXAM, [
      [first, 1, error],
      ['onScreen', 1, error],
      [second, 1],
    ]),
  ).toEqual(['finished', 3]);
});

test('a clock set right in two steps, and a little short, takes no time', async () => {
  const spells = [-HOUR, -20 * MINUTE, -2 * MINUTE].map(error => ['inBackground', 1, error]);
  expect(await sitThrough(EXAM, spells)).toEqual(['finished', 3]);
});

test('a clock set back before a kill and right after Resume takes no time', async () => {
  const phone = await Phone.start();
  await phone.begin(EXAM);
  phone.clockError = -HOUR;
  await phone.play('+');
  await phone.relaunch();
  await phone.resume();
  phone.stopwatch.setPresence('inBackground');
  phone.clockError = 0;
  await phone.quiz.finish();
  expect(phone.attempt).toMatchObject({ state: 'finished', elapsedMs: 0 });
});

test('a phone that sleeps through the limit times the exam out', async () => {
  expect(await sitThrough(EXAM, [['asleep', 25]])).toEqual(['timedOut', 20]);
});

test('times stored a year ahead block no expiry or re-check, and are neither latest nor recent', async () => {
  const phone = await Phone.start();
  phone.clockError = YEAR;
  for (const pattern of ['-', '+', '+']) {
    await phone.sit(['a1'], pattern, 'exam');
  }
  await phone.begin(STAGE);
  await phone.play('+');

  phone.clockError = 0;
  await phone.relaunch();
  expect(phone.quiz.getState().hasExpired).toBe(true);
  expect(await readDueRechecks(phone.db, 'smoothbore', phone.now)).toEqual(['a1']);

  await phone.sit(['b1', 'b2'], '--', 'exam');
  const examsIn = async range =>
    (await readStatistics(phone.db, 'smoothbore', periodOf(range, phone.now))).exams;
  expect((await examsIn('all')).map(exam => exam.total)).toEqual([1, 1, 1, 2]);
  expect(await examsIn('week')).toMatchObject([{ total: 2 }]);
  expect((await phone.overview()).passesInARow).toBe(0);
});
