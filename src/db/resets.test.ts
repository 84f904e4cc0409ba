import { Phone } from '../../test/support/phone';
import { ENGINES } from '../../test/support/sqlite';
import { dumpTables } from '../../test/support/tables';
import { missesOf } from '../domain/progress/progress';
import { deleteEndedAttempts } from './attempts';
import { setStar } from './favourites';
import { resetMistakes } from './mistakes';
import { saveNote } from './notes';

describe.each(ENGINES)('on %s', (_, open) => {
  let phone, before;
  beforeEach(async () => {
    phone = await Phone.start({ open });
    for (const pattern of ['--', '+-', '++']) {
      await phone.sit(['a1', 'a2'], pattern);
    }
    await phone.begin({ kind: 'stage', topicId: 'rifles' }, 'rifled');
    await phone.play('-');
    await phone.begin({ kind: 'exam' });
    await phone.play('+-');
    await phone.db.batch([...setStar('a1', true, phone.now), ...saveNote('a1', 'Mind', phone.now)]);
    before = await dumpTables(phone.db);
  });

  test('resetting statistics deletes ended attempts and nothing else', async () => {
    await phone.db.batch(deleteEndedAttempts());
    const paused = rows => rows.filter(row => (row.attemptId ?? row.id) === phone.attempt.id);
    expect(await dumpTables(phone.db)).toEqual({
      ...before,
      attempts: paused(before.attempts),
      attemptPlans: paused(before.attemptPlans),
      attemptAnswers: paused(before.attemptAnswers),
    });
    expect(paused(before.attemptAnswers)).toHaveLength(2);
  });

  test('resetting mistakes clears flags, streaks and re-checks and nothing else', async () => {
    expect(before.questionProgress).toMatchObject([
      { clearedAt: phone.now },
      { correctStreak: 1 },
      { isInMistakes: 1 },
    ]);
    await phone.db.batch(resetMistakes());
    const cleared = { isInMistakes: 0, correctStreak: 0, clearedAt: null };
    expect(await dumpTables(phone.db)).toEqual({
      ...before,
      questionProgress: before.questionProgress.map(row => ({
        ...row,
        ...cleared,
        forgivenMisses: row.timesSeen - row.timesCorrect,
      })),
    });
    await phone.sit(['s1', 'a2'], '--');
    expect(missesOf(await phone.progressOf('a2'))).toBe(1);
  });
});
