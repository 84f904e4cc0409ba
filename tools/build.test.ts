import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  ARTICLE,
  build,
  BUILT,
  edit,
  read,
  root,
  SOURCES,
  TOPIC,
  withSampleSources,
  write,
} from '../test/support/sources';

withSampleSources();

const refusal = cause => ({ code: 1, stderr: expect.stringContaining(cause) });
const setVersion = version => edit('bank.yaml', /version: \d+/, `version: ${version}`);
const retireAim = () => edit(TOPIC, / {2}- id: aim.*/s, '');

async function buildAndCommit(flags = []) {
  expect(await build(flags)).toMatchObject({ code: 0, stderr: '' });
  // Only PATH, so that neither the user's git settings nor a running hook's variables apply.
  const git = (...args) =>
    execFileSync('git', args, {
      cwd: path.dirname(root),
      env: { PATH: process.env.PATH },
      stdio: 'pipe',
    });
  git('init');
  git('add', '.');
  git('-c', 'user.name=Test', '-c', 'user.email=test@example.org', 'commit', '-m', 'Edit the bank');
}

test('shows faults of every kind at once, with no stack trace, and writes nothing', async () => {
  edit(ARTICLE, 'Кому сообщить', "'Кому");
  edit(TOPIC, 'right: За', 'wrong: За');
  edit(TOPIC, 'Это прицел.', '');
  edit(TOPIC, 'image: sight', 'image: lost');
  edit(TOPIC, 'id: aim', 'id: bore');
  const { code, stderr } = await build();
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    'The sources have 5 problems:',
    ...['bad YAML', 'exactly one', 'lost.png', 'is blank', 'is a duplicate'].map(cause =>
      expect.stringContaining(cause),
    ),
  ]);
  expect(existsSync(path.join(root, BUILT))).toBe(false);
});

test('refuses changed content under the committed version, unless it is unreleased', async () => {
  await buildAndCommit();
  const committed = read(BUILT);
  expect((await build()).code).toBe(0);

  edit(TOPIC, 'За неделю', 'За месяц');
  expect(await build()).toMatchObject({ code: 1, stderr: expect.stringContaining('version: 2') });
  expect(read(BUILT)).toBe(committed);

  await build(['--unreleased']);
  expect(read(BUILT)).toContain('За месяц');
});

test('rebuilds a new version as often as it is edited', async () => {
  await buildAndCommit();
  edit('bank.yaml', 'version: 1', 'version: 2');
  await build();
  edit(TOPIC, 'За неделю', 'За месяц');
  await build();
  const { version, questions } = JSON.parse(read(BUILT));
  expect([version, questions[0].options[0]]).toEqual([2, 'За месяц']);
});

test('refuses a changed answer until the line that it prints is added', async () => {
  await buildAndCommit();
  setVersion(2);
  edit(TOPIC, 'За сутки', 'В течение суток');
  const refused = await build();
  expect(refused).toMatchObject(refusal('report (1.10): the right answer changed'));
  expect(read(BUILT)).not.toContain('В течение суток');

  edit(TOPIC, '    label:', `    ${/rewordedFrom: .*/.exec(refused.stderr)}\n    label:`);
  expect((await build()).code).toBe(0);
});

test('judges an unreleased version against the one before it', async () => {
  await buildAndCommit();
  setVersion(2);
  edit(TOPIC, 'revision: 2', 'revision: 9');
  await buildAndCommit();

  edit(TOPIC, 'revision: 9', 'revision: 3');
  expect((await build(['--unreleased'])).code).toBe(0);
  edit(TOPIC, 'revision: 3', 'revision: 1');
  expect(await build(['--unreleased'])).toMatchObject(
    refusal('aim: its revision fell from 2 to 1'),
  );
});

test('asks before a mass retirement, and remembers the questions that it retired', async () => {
  await buildAndCommit();
  setVersion(2);
  retireAim();
  expect(await build()).toMatchObject(refusal('--retire 1'));
  await buildAndCommit(['--retire', '1']);

  setVersion(3);
  write(TOPIC, SOURCES[TOPIC].replace('right: Прицел', 'right: Мушка'));
  expect(await build()).toMatchObject(refusal('aim: the right answer changed'));
});

test('names an exam question that no ticket holds, and builds all the same', async () => {
  write('tickets.yaml', '- number: 1\n  questions: [aim]\n- number: 2\n  questions: [bore]');
  expect(await build()).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/no ticket holds 1 exam question:\n {2}report \(1.10\)\n$/),
  });
});

test('writes nothing when npm has kept an option with a value', async () => {
  expect(await build([], { npm_config_out: 'other.json' })).toMatchObject(
    refusal('npm kept --out'),
  );
  expect(existsSync(path.join(root, BUILT))).toBe(false);
});
