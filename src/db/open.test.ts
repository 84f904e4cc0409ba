import { readFileSync } from 'node:fs';
import releasedRows from '../../test/fixtures/phone-v1.rows.json';
import { edited, fullBank } from '../../test/support/banks';
import { Phone } from '../../test/support/phone';
import { ENGINES } from '../../test/support/sqlite';
import { dumpTables } from '../../test/support/tables';
import { DAY } from '../../test/support/time';
import { readDueRechecks } from './mistakes';
import { NewerDatabaseError } from './open';
import { readArchive } from './questions';
import { readStatistics } from './statistics';

// A database as version 1 wrote it. It must open in every later release, so it is never remade.
const released = () => new Uint8Array(readFileSync('test/fixtures/phone-v1.sqlite'));

describe.each(ENGINES)('on %s', (_, open) => {
  let phone;
  beforeEach(async () => {
    phone = await Phone.start({ open, file: released() });
  });

  test("a released database keeps every one of the user's rows", async () => {
    expect(await dumpTables(phone.db)).toMatchObject(releasedRows);
  });

  test('a released database ends up with the schema of a new one', async () => {
    const schemaOf = ({ db }) => db.query('SELECT name, sql FROM sqlite_master ORDER BY name');
    expect(await schemaOf(phone)).toEqual(await schemaOf(await Phone.start({ open })));
  });

  test('the user of a released database carries on where they were', async () => {
    expect(phone.attempt).toMatchObject({ mode: 'marathon', position: 2, elapsedMs: 42_000 });
    await phone.quiz.finish();
    expect(await phone.streaks()).toEqual({ a2: 1, b2: 0, b3: 0 });
    expect(await readArchive(phone.db, 'smoothbore')).toMatchObject([{ id: 's2' }]);
    expect(await readStatistics(phone.db, 'smoothbore', null)).toMatchObject({
      attemptCount: 5,
      exams: [{ passed: true }, { passed: false }],
    });
    phone.time += 2 * DAY;
    expect(await readDueRechecks(phone.db, 'smoothbore', phone.now)).toEqual(['a1']);
  });

  test('the bank that the released app installed is taken again, and its paused quiz goes on', async () => {
    const [{ version }] = await phone.db.query('SELECT MAX(version) AS version FROM bankVersions');
    await phone.relaunch(edited(fullBank(), { s2: null }, { version }));
    expect((await phone.overview()).tickets).toHaveLength(2);
    expect(await dumpTables(phone.db)).toMatchObject(releasedRows);
    await phone.pick(0);
    expect(phone.attempt.answers.get('b3').chosenText).toBe('Right for b3');
  });

  test('released settings load', async () => {
    const settings = {
      categoryId: 'rifled',
      language: 'en',
      lastUpdateCheck: '2027-01-07T12:00:00.000Z',
    };
    phone.stored = new Map(Object.entries(settings));
    await phone.relaunch();
    expect(phone.settings.getState()).toMatchObject(settings);
  });

  test("a newer app's database is refused without a write", async () => {
    await phone.db.batch([{ sql: 'PRAGMA user_version = 99' }]);
    const batch = jest.spyOn(phone.driver, 'batch');
    await expect(phone.relaunch()).rejects.toThrow(NewerDatabaseError);
    expect(batch).not.toHaveBeenCalled();
  });
});
