import { Phone } from '../../test/support/phone';
import { ENGINES } from '../../test/support/sqlite';
import { dumpTables } from '../../test/support/tables';
import { DAY, HOUR, MINUTE, SECOND } from '../../test/support/time';
import { removeMistake } from '../db/mistakes';
import { readResult } from '../db/result';
import { readStatistics } from '../db/statistics';
import { mistakesLeftBy, sectionsOf } from '../domain/quiz/result';

const EXAM = { kind: 'exam' };
const STAGE = { kind: 'stage', topicId: 'law' };
const TOPICS = { kind: 'topics', topicIds: ['law'] };

describe.each(ENGINES)('on %s', (_, open) => {
  let phone;
  beforeEach(async () => {
    phone = await Phone.start({ open });
  });

  test.each([
    ['+++++++++-', true],
    ['++++++++--', false],
    ['+++++++++', true],
    ['++++++++-', false],
  ])('an exam answered %s has passed: %s', async (pattern, passed) => {
    await phone.begin(EXAM);
    await phone.play(pattern);
    expect(phone.attempt.state).toBe('inProgress');
    await phone.quiz.finish();
    expect(phone.attempt).toMatchObject({ state: 'finished', passed });
    expect(Object.keys(await phone.streaks())).toHaveLength(passed ? 1 : 2);
  });

  test('a test counts only the last pick, and only at the end', async () => {
    await phone.begin(TOPICS);
    await phone.play('-+');
    await phone.relaunch();
    await phone.quiz.goTo(0);
    await phone.pick(0);
    expect(phone.questionId).toBe('a3');
    expect((await phone.progressOf('a1')).timesSeen).toBe(0);

    await phone.quiz.finish();
    expect(phone.attempt).toMatchObject({ correct: 2, total: 4, passed: null });
    expect(await phone.progressOf('a1')).toMatchObject({ timesSeen: 1, timesCorrect: 1 });
    expect((await phone.progressOf('a3')).timesSeen).toBe(0);
  });

  test('a study pick is final and counts at once', async () => {
    await phone.begin(STAGE);
    await phone.play('-');
    await phone.pick(0);
    expect(await phone.progressOf('a1')).toMatchObject({
      timesSeen: 1,
      lastResult: 'wrong',
      lastWrongText: 'Wrong for a1',
    });
  });

  test('a pick meant for the question before is dropped', async () => {
    await phone.begin(TOPICS);
    const question = await phone.question();
    await Promise.all([phone.quiz.pick(question, 0), phone.quiz.pick(question, 1)]);
    expect([...phone.attempt.answers.values()]).toMatchObject([
      { questionId: 'a1', chosenIndex: 0 },
    ]);
  });

  test('a pick that cannot be stored is not shown', async () => {
    await phone.begin(STAGE);
    const before = await dumpTables(phone.db);
    await phone.db.query(
      "CREATE TRIGGER full BEFORE INSERT ON questionProgress BEGIN SELECT RAISE(ABORT, 'full'); END",
    );
    await expect(phone.play('+')).rejects.toThrow('full');
    expect(phone.attempt.answers.size).toBe(0);
    expect(await dumpTables(phone.db)).toEqual(before);
  });

  test('Finish racing the timer ends a flawless exam once, as failed', async () => {
    await phone.begin(EXAM);
    await phone.play('++++++++++');
    phone.time += 21 * MINUTE;
    await Promise.all([phone.quiz.finish(), phone.quiz.tick()]);
    expect(phone.attempt).toMatchObject({
      state: 'timedOut',
      passed: false,
      elapsedMs: 20 * MINUTE,
    });
    expect((await phone.progressOf('a1')).timesSeen).toBe(1);
  });

  test('a kill costs the clock at most five seconds', async () => {
    await phone.begin(EXAM);
    for (let second = 1; second <= 20; second++) {
      phone.time += SECOND;
      await phone.quiz.tick();
      const [{ elapsedMs }] = await phone.db.query('SELECT elapsedMs FROM attempts');
      expect(second * SECOND - elapsedMs).toBeLessThanOrEqual(4 * SECOND);
    }
  });

  test.each([
    [DAY, 'inProgress', 0],
    [DAY + 1, 'abandoned', 1],
  ])('%i ms after the last action a launch finds the exam %s', async (away, state, mistakes) => {
    await phone.begin(EXAM);
    phone.time += MINUTE;
    await phone.play('-');
    phone.time += away;
    await phone.relaunch();
    expect(phone.attempt.state).toBe(state);
    expect(Object.keys(await phone.streaks())).toHaveLength(mistakes);
    expect((await readStatistics(phone.db, 'smoothbore', null)).attemptCount).toBe(0);
  });

  test('an exam left open for over a day is abandoned, not timed out', async () => {
    await phone.begin(EXAM);
    phone.time += 25 * HOUR;
    await phone.play('+');
    expect(phone.attempt).toMatchObject({ state: 'abandoned', answers: new Map(), passed: null });
  });

  test('the Resume marker follows the attempt, but the database is the truth', async () => {
    await phone.begin(EXAM);
    await phone.play('+-');
    const { attempt } = phone;
    expect(phone.stored.get('resumeAttemptId')).toBe(attempt.id);
    phone.stored.clear();
    await phone.relaunch();
    expect(phone.attempt).toEqual(attempt);
    await phone.quiz.finish();
    expect(phone.stored.has('resumeAttemptId')).toBe(false);
  });

  test('a paused attempt that launch could not read is still found by the next quiz', async () => {
    await phone.begin(EXAM);
    phone.stored.clear();
    await phone.db.batch([{ sql: 'ALTER TABLE attemptPlans RENAME TO away' }]);
    await phone.relaunch();
    await phone.db.batch([{ sql: 'ALTER TABLE away RENAME TO attemptPlans' }]);
    await phone.begin(STAGE);
    expect(await phone.db.query("SELECT mode FROM attempts WHERE state = 'inProgress'")).toEqual([
      { mode: 'training' },
    ]);
  });

  test.each([EXAM, STAGE])('%j is closed by leaving it with no answers', async request => {
    await phone.begin(request);
    await phone.leave();
    expect([phone.attempt.state, await phone.streaks()]).toEqual(['abandoned', {}]);
  });

  test('practice finished with no answers is abandoned', async () => {
    await phone.begin(STAGE);
    await phone.quiz.finish();
    expect(phone.quiz.getState()).toMatchObject({
      attempt: { state: 'abandoned' },
      hasExpired: false,
    });
  });

  test.each([EXAM, STAGE])('a pick in %j is one statement', async request => {
    await phone.begin(request);
    const batch = jest.spyOn(phone.driver, 'batch');
    await phone.play('-');
    expect(batch.mock.calls.map(([statements]) => statements.length)).toEqual([1]);
  });

  test('a resumed round skips what was removed since, and its Result adds up', async () => {
    await phone.sit(['a1', 'a2', 'a3', 'a4'], '----');
    await phone.begin({ kind: 'round', scope: { by: 'all' } });
    const [answered, current, kept, last] = phone.attempt.questionIds;
    await phone.play('+');
    await phone.quiz.next();
    await phone.db.batch([answered, current, last].flatMap(id => removeMistake({ id })));
    await phone.resume();
    await phone.relaunch();
    expect(await phone.play('-')).toEqual([kept]);
    await phone.quiz.finish();
    const result = await readResult(phone.db, phone.attempt.id);
    expect(sectionsOf(result, true)).toMatchObject([
      { outcome: 'wrong', questions: [{ id: kept }] },
      { outcome: 'removed', questions: [{ id: answered }] },
    ]);
    expect([result.attempt.total, mistakesLeftBy(result)]).toEqual([2, [kept]]);
  });

  test('a new quiz abandons the paused one before it draws', async () => {
    await phone.begin(EXAM);
    const [missed] = await phone.play('-+');
    await phone.begin({ kind: 'round', scope: { by: 'all' } });
    expect(phone.attempt.questionIds).toEqual([missed]);
    expect(await phone.db.query('SELECT state FROM attempts ORDER BY id')).toEqual([
      { state: 'abandoned' },
      { state: 'inProgress' },
    ]);
  });
});
