import { edited, fullBank, smallBank } from '../../../test/support/banks';
import { Phone } from '../../../test/support/phone';
import { ENGINES } from '../../../test/support/sqlite';
import { dumpTables } from '../../../test/support/tables';
import realBank from '../../assets/bank.json';
import { readFavourites, setStar } from '../../db/favourites';
import { readFullQuestion } from '../../db/fullQuestion';
import { readOutdatedMarks, readReadMarks, setReadMark } from '../../db/law';
import { saveNote } from '../../db/notes';
import { readArchive } from '../../db/questions';
import { readStatistics } from '../../db/statistics';
import { validateBank } from '../../domain/bank/validate';
import { installBank } from './installBank';

const first = smallBank();
const idsOf = rows => rows.map(({ id }) => id);

describe.each(ENGINES)('on %s', (_, open) => {
  let phone;
  beforeEach(async () => {
    phone = await Phone.start({ open });
    await phone.sit(['a1', 'a2', 'a3', 's1', 's2'], '-----');
    await phone.sit(['a1', 'a2', 'a3', 's1', 's2'], '+++++');
    await phone.db.batch([
      ...['a3', 's1', 's2'].flatMap(id => [
        ...setStar(id, true, phone.now),
        ...saveNote(id, `On ${id}`, phone.now),
      ]),
      ...first.provisions.flatMap(provision => setReadMark(provision, true, phone.now)),
    ]);
  });

  const install = (file, db = phone.db, onProgress = () => {}) =>
    installBank(db, validateBank(file).bank, { checksum: 'sum', now: phone.now, onProgress });

  test('edits of every kind leave history, notes, stars and other streaks alone', async () => {
    const second = edited(first, { s2: null });
    await install(second);
    const before = await dumpTables(phone.db);
    const statistics = await readStatistics(phone.db, 'smoothbore', null);

    const edits = {
      a1: { text: 'Reworded?' },
      a2: { options: ['Wrong for a2', 'Right for a2'], correctIndex: 1 },
      a3: { correctIndex: 1, revision: 1 },
      s1: null,
    };
    const report = await install(edited(first, edits, { version: 3 }));

    expect(report).toMatchObject({ added: 1, changed: 3, retired: 1, hasAbandonedAttempt: false });
    const { attempts, attemptAnswers, notes, favourites, questionProgress } = before;
    const afresh = { correctStreak: 0, lastResult: 'none', lastWrongText: null };
    expect(await dumpTables(phone.db)).toMatchObject({
      attempts,
      attemptAnswers,
      notes,
      favourites,
      questionProgress: questionProgress.map(row =>
        row.questionId === 'a3' ? { ...row, ...afresh } : row,
      ),
    });
    expect(await readStatistics(phone.db, 'smoothbore', null)).toEqual(statistics);
    expect(await phone.streaks()).toEqual({ a1: 1, a2: 1, a3: 0, s2: 1 });
    expect(idsOf(await readFavourites(phone.db, 'smoothbore'))).toEqual(['a3', 's2']);
    expect(idsOf(await readArchive(phone.db, 'smoothbore'))).toEqual(['s1']);
  });

  test('a question that returns with a higher revision is learnt afresh', async () => {
    await install(edited(first, { s1: null }));
    await install(edited(first, { s1: { revision: 1 } }, { version: 3 }));
    expect((await phone.streaks()).s1).toBe(0);
  });

  test('what a vanished category leaves behind stays reachable, with its titles', async () => {
    const rest = {
      categories: first.categories.slice(1),
      topics: first.topics.filter(({ id }) => id !== 'shotguns'),
    };
    await phone.begin({ kind: 'exam' });
    const report = await install(edited(first, { s1: null, s2: null, r1: null }, rest));
    expect(report.hasAbandonedAttempt).toBe(true);
    expect(idsOf(await readArchive(phone.db, 'rifled'))).toEqual(['s1', 's2']);
    expect((await readStatistics(phone.db, 'smoothbore', null)).topics.at(-1)).toMatchObject({
      title: 'Shotguns',
      total: 4,
    });
  });

  test('a retired question keeps its image', async () => {
    const picture = 'data:image/png;base64,AAAA';
    await install(edited(first, { s1: { imageUrl: 'picture' } }, { images: { picture } }));
    await install(edited(first, { s1: null }, { version: 3 }));
    expect(await readFullQuestion(phone.db, 's1')).toMatchObject({ retired: true, image: picture });
  });

  test('only a changed summary outdates a read mark', async () => {
    const [storage, use] = first.provisions;
    await install(
      edited(
        first,
        {},
        {
          provisions: [
            { ...storage, title: 'Keeping' },
            { ...use, summary: 'New.' },
          ],
        },
      ),
    );
    expect(await readReadMarks(phone.db)).toEqual(new Set(['storage']));
    expect(await readOutdatedMarks(phone.db)).toEqual(new Set(['use']));
  });

  test('a paused attempt whose question changes is abandoned and counted by the old key', async () => {
    await phone.begin({ kind: 'topics', topicIds: ['handling'] });
    await phone.play('+');
    await phone.relaunch(edited(first, { b1: { correctIndex: 2 } }));
    expect([phone.hasAbandonedAttempt, phone.attempt]).toEqual([true, null]);
    expect(await phone.progressOf('b1')).toMatchObject({ timesSeen: 1, timesCorrect: 1 });
  });

  test.each([
    [{ explanation: 'With a full stop.', text: 'Reworded?', provisionId: null }, false],
    [{ options: ['Of the wording', 'that it does not ask'] }, false],
    [{ examWording: { text: 'The same key:', options: ['No', 'Yes'], correctIndex: 1 } }, true],
    [{ examWording: null }, true],
    [{ revision: 1 }, true],
  ])('the edit %j closes a paused ticket: %s', async (a1, isClosed) => {
    await phone.relaunch(edited(fullBank()));
    await phone.begin({ kind: 'ticket', number: 1 });
    expect((await install(edited(phone.bundled, { a1 }))).hasAbandonedAttempt).toBe(isClosed);
  });

  test('any other paused exam goes on under the rules it began with', async () => {
    await phone.begin({ kind: 'exam' });
    await phone.play('+++++++++-');
    await phone.relaunch(
      edited(first, { s1: null, a1: { number: 9 } }, { examMaxErrors: 0, examTimeLimitSec: 1 }),
    );
    await phone.quiz.finish();
    expect(phone.attempt).toMatchObject({ bankVersion: 1, passed: true });
  });

  test('a bundled bank that is not higher is not installed', async () => {
    await install(edited(first, { s1: null }));
    const before = await dumpTables(phone.db);
    await phone.relaunch(first);
    await phone.relaunch(edited(first, { s2: null }));
    expect(await dumpTables(phone.db)).toEqual(before);
  });

  test('a failure at any statement leaves every row as it was', async () => {
    await phone.begin({ kind: 'topics', topicIds: ['law'] });
    await phone.play('+-');
    const before = await dumpTables(phone.db);
    const update = edited(first, { a1: { revision: 1 }, s1: null });
    let count = Infinity;
    for (let at = 0; at <= count; at++) {
      const batch = statements => {
        count = statements.length;
        return phone.db.batch(statements.toSpliced(at, 0, { sql: 'SELECT * FROM nowhere' }));
      };
      await expect(install(update, { ...phone.db, batch })).rejects.toThrow('nowhere');
      expect(await dumpTables(phone.db)).toEqual(before);
    }
    expect(count).toBeGreaterThan(12);
  });

  test('a full disk in mid-install leaves the old state, and the install works once there is room', async () => {
    const before = await dumpTables(phone.db);
    const update = { ...realBank, version: 2 };
    const [{ page_count: pages }] = await phone.db.query('PRAGMA page_count');
    await phone.db.query(`PRAGMA max_page_count = ${pages + 60}`);
    const shares = [];
    await expect(install(update, phone.db, share => shares.push(share))).rejects.toThrow('full');
    expect(shares.at(-1)).toBeGreaterThan(0.1);
    expect(await dumpTables(phone.db)).toEqual(before);

    await phone.db.query('PRAGMA max_page_count = 100000');
    expect((await install(update)).added).toBe(realBank.questions.length);
  });
});
