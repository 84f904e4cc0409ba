import { symlinkSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { lockForPublishing } from '../server/db/banks';
import { createPool, inTransaction } from '../server/db/pool';
import { BANK_LIMITS } from '../src/domain/bank/limits';
import { startDatabaseProxy } from '../test/support/databaseProxy';
import { createTestDatabase, query } from '../test/support/postgres';
import { sampleBank, sampleQuestion } from '../test/support/sampleBank';
import { PROJECT_ROOT, runOnBank, startScript } from '../test/support/script';
import {
  build,
  BUILT,
  edit,
  PICTURE,
  read,
  root,
  TOPIC,
  withSampleSources,
} from '../test/support/sources';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database?.drop());

const publish = (bank, args = [], env = {}) =>
  runOnBank('tools/publish.ts', bank, args, { DATABASE_URL: database.url, ...env });
const column = async sql => (await query(database.url, sql)).flatMap(Object.values);
const versions = () => column('SELECT version FROM bank_versions ORDER BY version');
const tables = () => column("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");

const withQuestion = (fields, version = 1) =>
  sampleBank({
    version,
    questions: [sampleQuestion('a', fields), ...sampleBank().questions.slice(1)],
  });
const withImage = base64 => sampleBank({ images: { sight: `data:image/png;base64,${base64}` } });

function expectRefusal({ code, stderr }, cause) {
  expect(stderr).toContain(cause);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
}

test('prints what differs from the latest version, then stores the bank', async () => {
  expect((await publish(sampleBank())).stdout).toContain('Nothing has been published before');
  const { stdout } = await publish(sampleBank({ version: 5, examTimeLimitSec: 90 }));
  expect(stdout).toMatch(/since version 1:.*examTimeLimitSec: 60 → 90.*Published version 5/s);
  expect(await versions()).toEqual([1, 5]);
});

test('refuses a version that is not higher', async () => {
  await publish(sampleBank({ version: 2 }));
  expectRefusal(await publish(sampleBank({ version: 2 })), 'version 2 is not higher');
  expectRefusal(await publish(sampleBank({ version: 1 })), 'version 1 is not higher');
  expectRefusal(await publish(sampleBank(), ['--dry-run']), 'version 1 is not higher');
  expect(await versions()).toEqual([2]);
});

test('of publishes that race for one version, one wins and the others are refused', async () => {
  await publish(sampleBank());
  const waiting = `SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event = 'relation'`;
  const pool = createPool(database.url);
  let racers;
  // The lock is the starting gate: it opens once every racer waits at it.
  await inTransaction(pool, async gate => {
    await lockForPublishing(gate);
    racers = ['a', 'b', 'c'].map(id => publish(sampleBank({ id, version: 2 })));
    while ((await column(waiting)).length < racers.length) {
      await delay(50);
    }
  });
  await pool.end();

  const losers = (await Promise.all(racers)).filter(({ code }) => code !== 0);
  expect(losers).toHaveLength(2);
  losers.forEach(loser => expectRefusal(loser, 'version 2 is not higher'));
  expect(await versions()).toEqual([1, 2]);
});

test('a stored version that this code cannot read does not block the next', async () => {
  await publish(sampleBank());
  await query(database.url, "UPDATE bank_versions SET file = '{}'");
  expect((await publish(sampleBank({ version: 2 }))).stdout).toContain('cannot read version 1');
  expect(await versions()).toEqual([1, 2]);
});

test('refuses a changed answer in a file until the line that it prints is added', async () => {
  await publish(sampleBank());
  const options = ['Один день', 'Неделя', 'Месяц'];
  const refused = await publish(withQuestion({ options }, 2));
  expectRefusal(refused, 'a: the right answer changed');

  const line = JSON.parse(`{${/"rewordedFrom": .*\]/.exec(refused.stderr)}}`);
  const named = withQuestion({ options }, 2);
  Object.assign(named.questions[0], line);
  expect((await publish(named)).stdout).toContain('Published version 2');
});

test('asks before a mass retirement, and remembers the questions that it retired', async () => {
  await publish(sampleBank());
  const smaller = sampleBank({ version: 2, questions: sampleBank().questions.slice(1) });
  expectRefusal(await publish(smaller), '1 of 3 questions would be retired');
  await publish(smaller, ['--retire', '1']);
  expectRefusal(await publish(withQuestion({ correctIndex: 1 }, 3)), 'a: the key moved');
  expect(await versions()).toEqual([1, 2]);
});

describe('a bundled bank', () => {
  withSampleSources();
  const publishFile = file =>
    startScript('tools/publish.ts', [file], { DATABASE_URL: database.url }).result;

  test('is refused under any of its names while it is behind its sources', async () => {
    await build();
    const [file, link] = [BUILT, '../link.json'].map(name => path.join(root, name));
    symlinkSync(file, link);
    edit(TOPIC, 'За неделю', 'За месяц');
    for (const name of [`${root}/./${BUILT}`, path.relative(PROJECT_ROOT, file), link]) {
      expectRefusal(await publishFile(name), 'is not what its sources build');
    }
    expect(await tables()).toEqual([]);
  });

  test('carries a rewording from its sources to the publish', async () => {
    await build();
    await publish(Buffer.from(read(BUILT)));
    edit('bank.yaml', 'version: 1', 'version: 2');
    edit(TOPIC, 'right: За сутки', 'right: За день\n    rewordedFrom: [За сутки]');
    await build();
    expect((await publishFile(path.join(root, BUILT))).stdout).toContain('new answer: За день');
    expect(await versions()).toEqual([1, 2]);
  });
});

describe('--dry-run', () => {
  test('prints the changes and stores nothing', async () => {
    await publish(sampleBank());
    const { stdout } = await publish(sampleBank({ version: 2, examMaxErrors: 1 }), ['--dry-run']);
    expect(stdout).toMatch(/examMaxErrors: 0 → 1.*nothing was stored/s);
    expect(await versions()).toEqual([1]);
  });

  test.each([
    ['given to the command', ['--dry-run'], {}],
    ['kept by npm', [], { npm_config_dry_run: 'true' }],
    ['kept by npm as --dryrun', [], { npm_config_dryrun: 'true' }],
  ])('creates not even a table when %s', async (_name, args, env) => {
    expect((await publish(sampleBank(), args, env)).code).toBe(0);
    expect(await tables()).toEqual([]);
  });
});

test.each([
  [
    'a key out of range',
    withQuestion({ correctIndex: 3 }),
    'questions["a"].correctIndex: is out of range',
  ],
  [
    'options alike',
    withQuestion({ options: ['Пять лет', 'Пять лет', 'Год'] }),
    'questions["a"].options[1]: repeats #1',
  ],
  [
    'exam options alike',
    withQuestion({
      examWording: { text: 'Срок:', options: ['Трёх лет', 'трех  лет.'], correctIndex: 0 },
    }),
    'examWording.options[1]: repeats #1',
  ],
  ['a missing image', withQuestion({ imageUrl: 'constructor' }), 'is not among the images'],
  [
    '14 MB behind an early "="',
    withImage(`AA==${'A'.repeat(19_000_000)}`),
    'not well-formed base64',
  ],
  [
    'a cut image',
    withImage(PICTURE.toString('base64', 0, 40)),
    'images.sight: is not a PNG, or is cut',
  ],
  ['a garbled text', withQuestion({ text: 'Ср\ufffdк?' }), 'questions["a"].text: holds a garbled'],
  ['a newer format', sampleBank({ format: 2 }), 'its format is newer'],
  ['a file that is not JSON', Buffer.from('<html>'), 'is not JSON'],
  ['a file that is not UTF-8', Buffer.from('"\xd2\xe5"', 'latin1'), 'utf-8'],
  ['an oversize file', Buffer.alloc(BANK_LIMITS.fileBytes + 1), "over a bank's limit"],
])('refuses %s before it touches the database', async (_name, bank, cause) => {
  expectRefusal(await publish(bank), cause);
  expect(await tables()).toEqual([]);
});

test.each([
  ['--dryrun', "Unknown option '--dryrun'"],
  ['dry-run', 'Expected one bank file'],
])('publishes nothing after the stray argument %s', async (argument, cause) => {
  expectRefusal(await publish(sampleBank(), [argument]), cause);
  expect(await tables()).toEqual([]);
});

test('says so when the database is not named, or does not answer', async () => {
  expectRefusal(await publish(sampleBank(), [], { DATABASE_URL: '' }), 'DATABASE_URL must be set');
  const proxy = await startDatabaseProxy(database.url);
  proxy.become('down');
  const result = await publish(sampleBank(), [], { DATABASE_URL: proxy.url });
  proxy.close();
  expectRefusal(result, 'Cannot reach the PostgreSQL at DATABASE_URL');
});
