import { readFileSync } from 'node:fs';
import { edited, fullBank } from '../../test/support/banks';
import { Phone } from '../../test/support/phone';
import { ENGINES } from '../../test/support/sqlite';
import { dumpTables } from '../../test/support/tables';
import { DAY } from '../../test/support/time';
import { readDueRechecks } from './mistakes';
import { NewerDatabaseError } from './open';
import { readArchive } from './questions';
import { readStatistics } from './statistics';

// Databases as each format's release wrote them. They must open for ever, so none is ever remade.
const fixture = name => readFileSync(`test/fixtures/phone-v${name}`);

const rowsOf = format => JSON.parse(fixture(`${format}.rows.json`));

/** Launches just after the fixture's last action. */
async function startOn(open, format) {
  const phone = Phone.create({ open, file: new Uint8Array(fixture(`${format}.sqlite`)) });
  phone.time = Math.max(...rowsOf(format).attempts.map(row => Date.parse(row.lastActionAt)));
  await phone.relaunch();
  return phone;
}

describe.each(ENGINES)('on %s', (_, open) => {
  let phone;
  beforeEach(async () => {
    phone = await startOn(open, 1);
  });

  test.each([1, 2])(
    "format %i keeps all the user's rows, and gets a new database's schema",
    async format => {
      const schemaOf = ({ db }) => db.query('SELECT name, sql FROM sqlite_master ORDER BY name');
      phone = await startOn(open, format);
      expect(await dumpTables(phone.db)).toMatchObject(rowsOf(format));
      expect(await schemaOf(phone)).toEqual(await schemaOf(await Phone.start({ open })));
    },
  );

  test('format 2 keeps its wordings, ticket marks and re-checks', async () => {
    phone = await startOn(open, 2);
    await phone.play('+');
    expect(phone.attempt.answers.get('b2').chosenText).toBe('True for b2');
    expect((await phone.overview()).tickets).toMatchObject([{ passed: true }, { passed: false }]);
    for (const due of [['a2'], ['a1', 'a2']]) {
      phone.time += 2 * DAY;
      expect(await readDueRechecks(phone.db, 'smoothbore', phone.now)).toEqual(due);
    }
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
    expect(await dumpTables(phone.db)).toMatchObject(rowsOf(1));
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
