import { smallBank } from '../support/banks';
import { dumpTables } from '../support/tables';
import { expect, test } from './app';

test.beforeEach(async ({ app }) => {
  await app.install({ bank: smallBank() });
  await app.train('law', '-');
});

test('an answer that cannot be stored is not shown, and Try again stores it', async ({ app }) => {
  await app.tap('take-step');
  await expect(app.id('question-text')).toBeVisible();
  await app.setDiskFull(true);
  await app.option('Right for a1').click();
  await expect(app.id('dialog')).toContainText("Couldn't save");
  await expect(app.id('verdict')).toBeHidden();
  await app.setDiskFull(false);
  await app.tap('confirm');
  await expect(app.id('verdict')).toContainText('1 of 2');
});

test('a note that cannot be stored stays in its editor', async ({ app }) => {
  await app.tap('tile-questions', 'question-a1', 'note');
  await app.id('note-input').fill('Do not lose me');
  await app.setDiskFull(true);
  await app.tap('note-save', 'dismiss');
  await expect(app.id('note-input')).toHaveValue('Do not lose me');
});

test('a database that will not open is retried, not recreated', async ({ app, page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Locked');
    };
  });
  await page.reload();
  await expect(app.text("Couldn't open your data")).toBeVisible();
  await page.evaluate(() => delete indexedDB.open);
  await app.tap('try-again');
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
});

test("a newer app's database is left untouched", async ({ app }) => {
  await app.write([{ sql: 'PRAGMA user_version = 99' }]);
  const before = await dumpTables(app);
  await app.page.reload();
  await expect(app.text('Update the app')).toBeVisible();
  expect(await dumpTables(app)).toEqual(before);
});

test('unreadable settings lead to the category choice, with progress intact', async ({
  app,
  page,
}) => {
  await page.evaluate(() =>
    ['categoryId', 'language', 'lastUpdateCheck', 'resumeAttemptId'].forEach(key =>
      window.services.keyValues.setItem(key, '{"broken 1'),
    ),
  );
  await page.reload();
  await app.tap('category-rifled');
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
  await app.tap('open-settings');
  await expect(app.id('check-updates')).not.toContainText('Last checked');
});

test('a screen that cannot be read is reported, and offers a retry', async ({ app }) => {
  const reported = await app.catchReports();
  await app.write([{ sql: 'ALTER TABLE lawDocs RENAME TO away' }]);
  await app.tap('tile-legislation');
  await expect(app.text("Couldn't load this screen")).toBeVisible();
  expect(await reported()).toContain('storage');
  await app.write([{ sql: 'ALTER TABLE away RENAME TO lawDocs' }]);
  await app.tap('try-again');
  await expect(app.id('document-act')).toBeVisible();
});

test('a crash in drawing is reported, and the app starts afresh', async ({ app }) => {
  app.expectedProblems.push(/TypeError/);
  const reported = await app.catchReports();
  await app.write([{ sql: "UPDATE questions SET options = '7' WHERE id = 'a4'" }]);
  await app.tap('tile-questions', 'question-a4');
  await expect(app.text('Something went wrong')).toBeVisible();
  expect(await reported()).toEqual(['render']);
  await app.tap('try-again');
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
});

test('after a crash inside a sheet, Try again starts without it', async ({ app }) => {
  app.expectedProblems.push(/TypeError/);
  await app.write([{ sql: "UPDATE provisions SET relatedIds = '7'" }]);
  await app.tap('take-step');
  await app.play('+');
  await app.tap('law-reference', 'try-again', 'resume');
  await expect(app.id('verdict')).toContainText('1 of 2');
});

/** Points an index at a table's page, which SQLite meets as a malformed file. */
async function breakIndex(app, name) {
  const page = "(SELECT rootpage FROM sqlite_master WHERE name = 'categories')";
  await app.write(
    [
      'PRAGMA writable_schema = ON',
      `UPDATE sqlite_master SET rootpage = ${page} WHERE name = '${name}'`,
      'PRAGMA writable_schema = RESET',
    ].map(sql => ({ sql })),
  );
}

test('a damaged database is named as such, leaves Settings in reach, and is repaired', async ({
  app,
  page,
}) => {
  await breakIndex(app, 'questionsInBrief');
  await page.reload();
  await expect(app.text("The app's data is damaged")).toBeVisible();
  await app.tap('open-settings', 'back', 'repair');
  await expect(
    page.getByText('All of your progress, favourites and notes were saved.'),
  ).toBeVisible();
  await app.tap('confirm');
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
  await page.reload();
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
});

test('a write into a damaged database offers the repair, not a retry', async ({ app }) => {
  await app.tap('tile-questions', 'question-a1');
  await expect(app.id('explanation')).toBeVisible();
  await breakIndex(app, 'sqlite_autoindex_favourites_1');
  await app.tap('star');
  await expect(app.id('confirm')).toHaveText('Repair');
  await app.tap('confirm');
  await expect(app.text('The app works again')).toBeVisible();
  await app.tap('confirm', 'tile-questions', 'question-a1', 'star');
  await expect(app.id('star')).toBeChecked();
});
