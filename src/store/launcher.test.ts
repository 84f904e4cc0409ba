import initSqlJs from 'sql.js';
import { createSqlJsDriver } from '../../dev/standIns/sqlJsDriver';
import { edited, fullBank } from '../../test/support/banks';
import { Phone } from '../../test/support/phone';
import { ENGINES } from '../../test/support/sqlite';
import { dumpTables } from '../../test/support/tables';
import { isDamage } from '../db/database';
import { setStar } from '../db/favourites';
import { readFullQuestion } from '../db/fullQuestion';
import { setReadMark } from '../db/law';
import { readNotes, saveNote } from '../db/notes';
import { readArchive } from '../db/questions';
import { idsOf } from '../domain/lists';
import { startLauncher } from './launcher';

const USER_TABLES = [
  'attempts',
  'attemptPlans',
  'attemptAnswers',
  'questionProgress',
  'favourites',
  'notes',
  'provisionReads',
];
const NOTED_IDS = idsOf(fullBank().questions);

let sound, soundRows, rootPages, pageSize;

const userRowsOf = async db => {
  const tables = await dumpTables(db);
  return Object.fromEntries(USER_TABLES.map(name => [name, tables[name]]));
};

// A used app: notes over several pages, a retired question, a downloaded bank and a paused ticket.
beforeAll(async () => {
  const sqlite = new (await initSqlJs()).Database();
  const phone = await Phone.start({ open: () => createSqlJsDriver(sqlite), bank: fullBank() });
  await phone.sit(['a1', 'a2', 's1'], '-+-');
  await phone.db.batch([
    ...NOTED_IDS.flatMap(id => saveNote(id, `Note on ${id} `.repeat(100), phone.now)),
    ...setStar('s1', true, phone.now),
    ...setReadMark(fullBank().provisions[0], true, phone.now),
  ]);
  await phone.relaunch(edited(fullBank(), { s1: null }));
  await phone.begin({ kind: 'ticket', number: 1 });
  await phone.play('+-');
  soundRows = await userRowsOf(phone.db);
  rootPages = await phone.db.query('SELECT name, rootpage FROM sqlite_master');
  [{ page_size: pageSize }] = await phone.db.query('PRAGMA page_size');
  sound = sqlite.export();
});

const withPageZeroed = page => sound.slice().fill(0, (page - 1) * pageSize, page * pageSize);
const withRootZeroed = table =>
  withPageZeroed(rootPages.find(({ name }) => name === table).rootpage);

async function launch(phone) {
  const launcher = startLauncher(phone.services, async () => {});
  await new Promise(resolve =>
    launcher.subscribe(state => ['ready', 'failed'].includes(state.launch.kind) && resolve()),
  );
  return launcher;
}

describe.each(ENGINES)('on %s', (_, open) => {
  const phoneWith = (file, bank = edited(fullBank(), { s1: null })) =>
    Phone.create({ open, file, bank });

  async function repair(phone) {
    const launcher = await launch(phone);
    await launcher.repair();
    await phone.relaunch();
    expect(await phone.db.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    return launcher.getState().launch.report;
  }

  test.each([
    'attemptsByState',
    'questionsInBrief',
    'sqlite_autoindex_notes_1',
    'provisions',
    'topics',
  ])('with %s zeroed, a repair saves every row, and the paused ticket goes on', async name => {
    const phone = phoneWith(withRootZeroed(name));
    expect(await repair(phone)).toEqual({ losses: [], needsUpdate: false });
    expect(await userRowsOf(phone.db)).toEqual(soundRows);
    expect(await phone.play('+')).toEqual(['b1']);
    expect(idsOf(await readArchive(phone.db, 'smoothbore'))).toEqual(['s1']);
  });

  test('with the questions zeroed, only the archived ones are lost', async () => {
    const phone = phoneWith(withRootZeroed('questions'));
    expect((await repair(phone)).losses).toEqual(['archive']);
    expect(await userRowsOf(phone.db)).toEqual(soundRows);
  });

  test('a broken page of notes costs only the notes on it', async () => {
    const page = Math.ceil(Buffer.from(sound).lastIndexOf('Note on b2') / pageSize);
    const file = withPageZeroed(page);
    const left = NOTED_IDS.filter(
      id =>
        !Buffer.from(sound.subarray((page - 1) * pageSize, page * pageSize)).includes(
          `Note on ${id}`,
        ),
    );
    const phone = phoneWith(file);
    expect((await repair(phone)).losses).toEqual(['notes']);
    expect([...(await readNotes(phone.db)).keys()]).toEqual(left);
    expect(left).toEqual(expect.arrayContaining(['a1', 'r2']));
  });

  test('with the plans zeroed, the paused ticket is closed and a new quiz starts', async () => {
    const phone = phoneWith(withRootZeroed('attemptPlans'));
    expect((await repair(phone)).losses).toEqual(['history']);
    await phone.begin({ kind: 'exam' });
    expect(await phone.db.query("SELECT 1 FROM attempts WHERE state = 'inProgress'")).toHaveLength(
      1,
    );
  });

  test('a zeroed header is named as damage, and the repair says that nothing could be saved', async () => {
    const phone = phoneWith(sound.slice().fill(0, 0, 100));
    expect(isDamage((await launch(phone)).getState().launch.cause)).toBe(true);
    expect((await repair(phone)).losses).toEqual([
      'progress',
      'history',
      'favourites',
      'notes',
      'readMarks',
    ]);
    expect(await phone.begin({ kind: 'exam' })).toMatchObject({ total: 5 });
  });

  test.each([
    ['attemptsByState', 2, false],
    ['provisions', 1, true],
  ])('with %s zeroed, a downloaded bank leaves version %i', async (name, version, needsUpdate) => {
    const phone = phoneWith(withRootZeroed(name), fullBank());
    expect(await repair(phone)).toMatchObject({ needsUpdate });
    expect(phone.bank.getState().version).toBe(version);
  });

  test('what going back to the bundled bank costs is reported', async () => {
    const older = edited(fullBank(), { a1: { examWording: null } }, { version: 1 });
    expect((await repair(phoneWith(withRootZeroed('guide'), older))).losses).toEqual([
      'pausedQuiz',
    ]);
  });

  test('a row garbled where SQLite does not notice is damage too, and is repaired', async () => {
    const at = Buffer.from(sound).lastIndexOf('"False for a3');
    const phone = phoneWith(sound.slice().fill(0, at, at + 20));
    await phone.relaunch();
    expect(await readFullQuestion(phone.db, 'a3').catch(isDamage)).toBe(true);
    expect((await repair(phone)).losses).toEqual([]);
    expect((await readFullQuestion(phone.db, 'a3')).examWording.options).toHaveLength(3);
  });

  test('a kill at any write of a repair loses nothing, and the damaged file is never written', async () => {
    const phone = phoneWith(withRootZeroed('attemptsByState'));
    const { openDatabase } = phone.services;
    const damagedBatch = jest.spyOn(await openDatabase(), 'batch');
    let kills = 0;
    for (; !phone.stored.has('database'); kills++) {
      expect(kills).toBeLessThan(50);
      let writesLeft = kills;
      phone.services.openDatabase = async name => {
        const driver = await openDatabase(name);
        const batch = all =>
          writesLeft-- > 0 ? driver.batch(all) : Promise.reject(new Error('Killed'));
        return name ? { ...driver, batch } : driver;
      };
      await (await launch(phone)).repair();
    }
    await phone.relaunch();
    expect(await userRowsOf(phone.db)).toEqual(soundRows);
    expect([kills > 10, damagedBatch.mock.calls]).toEqual([true, []]);
  });
});
