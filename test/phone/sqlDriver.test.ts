import { NativeModules } from 'react-native';
import { openDatabase } from '../../src/platform/device/database';
import { Phone } from '../support/phone';
import { dumpTables } from '../support/tables';
import { device } from './setUp';

const insert = value => ({ sql: 'INSERT INTO items VALUES (?)', params: [value] });
const LARGE = 'x'.repeat(20_000);

let driver, trips;
const values = async () => (await driver.query('SELECT value FROM items')).map(row => row.value);

beforeEach(async () => {
  driver = await openDatabase('test');
  await driver.batch([{ sql: 'CREATE TABLE items (value TEXT NOT NULL)' }]);
  trips = jest.spyOn(NativeModules.SQLite, 'backgroundExecuteSqlBatch').mockClear();
});

test('text comes back as it went in, and an empty one is not NULL', async () => {
  const texts = ['', 'Ёж «в» сейфе 🔒', "'; DROP TABLE items; --", '007'];
  await driver.batch(texts.map(insert));
  expect(await values()).toEqual(texts);
});

test('a failed statement undoes its batch, and no other', async () => {
  const outcomes = await Promise.allSettled([
    driver.batch([insert('first')]),
    driver.batch([insert('undone'), insert(null), insert('never')]),
    driver.batch([insert(null)]),
    driver.batch([insert('last')]),
  ]);
  const refusal = expect.stringContaining('NOT NULL');
  expect(outcomes.map(({ reason }) => reason?.message)).toEqual([
    undefined,
    refusal,
    refusal,
    undefined,
  ]);
  expect(await values()).toEqual(['first', 'last']);
});

test('a full disk in mid-batch stores nothing, before it or after', async () => {
  device.fileOf('test.db').run('PRAGMA max_page_count = 1');
  await expect(driver.batch(['before', LARGE, 'after'].map(insert))).rejects.toThrow(
    'disk is full',
  );
  await expect(driver.batch([insert(LARGE)])).rejects.toThrow('disk is full');
  await driver.batch(['small', 'enough'].map(insert));
  expect(await values()).toEqual(['small', 'enough']);
});

test('a progress listener that throws cannot commit half a batch', async () => {
  await driver.batch(['a', 'b', 'c'].map(insert), () => {
    throw new Error('A fault in a screen');
  });
  expect(await values()).toEqual(['a', 'b', 'c']);
});

test('reads made together take one trip', async () => {
  const read = text => driver.query('SELECT ? AS text', [text]);
  expect(await Promise.all(['a', 'b'].map(read))).toEqual([[{ text: 'a' }], [{ text: 'b' }]]);
  expect(trips).toHaveBeenCalledTimes(1);
});

test('a failed read takes no other with it', async () => {
  const outcomes = await Promise.allSettled([
    values(),
    driver.query('SELECT * FROM nil'),
    values(),
  ]);
  expect(outcomes).toMatchObject([
    { value: [] },
    { reason: new Error('no such table: nil') },
    { value: [] },
  ]);
});

test('a read sees the writes made before it, and none made after', async () => {
  const [before, , after] = await Promise.all([values(), driver.batch([insert('a')]), values()]);
  expect([before, after]).toEqual([[], ['a']]);
});

describe('a pick', () => {
  let phone, question;
  beforeEach(async () => {
    phone = await Phone.start({ openDatabase });
    await phone.begin({ kind: 'set', mode: 'training', questionIds: ['a1', 'a2'] });
    question = await phone.question();
    phone.time += 1500;
    trips.mockClear();
  });

  test('is one statement, whose trigger stores the answer, the progress and the time', async () => {
    await phone.quiz.pick(question, 1);
    const sent = trips.mock.calls.flatMap(([{ executes }]) => executes.map(({ sql }) => sql));
    expect(sent.filter(sql => !sql.startsWith('SELECT'))).toEqual([
      expect.stringContaining('INTO picks'),
    ]);
    expect(await dumpTables(phone.db)).toMatchObject({
      attempts: [{ elapsedMs: 1500 }],
      attemptAnswers: [{ questionId: question.id, chosenText: `Wrong for ${question.id}` }],
      questionProgress: [{ questionId: question.id, isInMistakes: 1 }],
    });
  });

  test.each([
    ['INSERT', 'attemptAnswers'],
    ['INSERT', 'questionProgress'],
    ['UPDATE', 'attempts'],
  ])('stores nothing if its %s on %s fails', async (verb, table) => {
    device
      .fileOf('desyatka.db')
      .run(`CREATE TRIGGER fault AFTER ${verb} ON ${table} BEGIN SELECT RAISE(ABORT, 'No'); END`);
    const before = await dumpTables(phone.db);
    await expect(phone.quiz.pick(question, 1)).rejects.toThrow('No');
    expect(await dumpTables(phone.db)).toEqual(before);
  });
});
