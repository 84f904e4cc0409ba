import { edited, question, smallBank } from '../support/banks';
import { createTestDatabase, publishBank, startBankServer } from '../support/postgres';
import { SECOND } from '../support/time';
import { expect, test } from './app';

const FAILED = "Couldn't check for updates, try later";

test('a bank published into PostgreSQL reaches the user through the real server', async ({
  app,
}) => {
  const bank = smallBank();
  const next = edited(bank, { a2: { revision: 1 }, s1: null });
  next.questions.push(question('a5', 'law', { text: 'Новый вопрос про ружьё?' }));
  const database = await createTestDatabase();
  const server = await startBankServer(database.url);
  try {
    await publishBank(database.url, bank);
    await app.install({ bank, api: server.url });
    await app.tap('tile-topics', 'topic-law', 'start');
    await app.play('-');
    await app.tap('back', 'confirm', 'open-settings', 'check-updates');
    await expect(app.id('dialog')).toContainText('up to date');

    await publishBank(database.url, next);
    await app.tap('confirm', 'check-updates');
    await expect(app.id('dialog')).toContainText(
      'Updated to version 2Added: 1 Changed: 1 Retired: 1',
    );
    await expect(app.id('dialog')).toContainText('Your unfinished quiz was closed');
    await app.tap('confirm', 'back');
    await expect(app.id('switch-category')).toContainText('Bank version 2');
    await expect(app.id('banner')).toContainText('1 mistake left');
    await app.tap('tile-questions');
    await app.id('search').fill('ружье');
    await app.expectRows('question', ['a5']);
  } finally {
    await server.stop();
    await database.drop();
  }
});

for (const address of [{ update: 'error' }, { offline: '1' }]) {
  test(`a check with ${JSON.stringify(address)} says to try later`, async ({ app }) => {
    await app.install({ bank: smallBank(), ...address });
    await app.tap('open-settings', 'check-updates');
    await expect(app.text(FAILED)).toBeVisible();
  });
}

test('a slow check starts once, only on a tap, and can be cancelled or time out', async ({
  app,
  page,
}) => {
  await app.install({ bank: smallBank(), update: 'timeout' });
  await page.evaluate(() => {
    const { getLatest } = window.services.bankApi;
    window.checks = 0;
    window.services.bankApi.getLatest = signal => {
      window.checks++;
      return getLatest(signal);
    };
  });
  await app.tap('open-settings');
  await app.id('check-updates').evaluate(row => [row.click(), row.click()]);
  await app.tap('cancel-update');
  await expect(app.id('dialog')).toBeHidden();
  expect(await page.evaluate(() => window.checks)).toBe(1);

  await app.tap('check-updates');
  await expect(app.id('cancel-update')).toBeVisible();
  await app.pass(15 * SECOND);
  await expect(app.text(FAILED)).toBeVisible();
});

test('an update that cannot be stored offers a retry', async ({ app }) => {
  await app.install({ bank: smallBank(), update: 'newer' });
  await app.setDiskFull(true);
  await app.tap('open-settings', 'check-updates');
  await expect(app.id('dialog')).toContainText("Couldn't save the update");
  await app.setDiskFull(false);
  await app.tap('confirm');
  await expect(app.text('Updated to version 2')).toBeVisible();
});

test('a bank without the chosen category asks for another', async ({ app }) => {
  const bank = smallBank();
  await app.install({ bank });
  await app.train('shotguns', '-');
  const rest = { categories: bank.categories.slice(1), topics: bank.topics.toSpliced(2, 1) };
  await app.launch({ bank: edited(bank, { s1: null, s2: null }, rest) });
  await expect(app.page.getByText('Your category is no longer')).toBeVisible();
  await app.tap('category-rifled', 'tile-questions', 'filter-archived');
  await app.expectRows('question', ['s1']);
});
