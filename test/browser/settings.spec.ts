import { smallBank } from '../support/banks';
import { expect, test } from './app';

test("the language is the device's until one is chosen, which applies at once and stays", async ({
  app,
}) => {
  await app.install({ bank: smallBank(), lang: 'de' });
  await expect(app.id('tile-exam')).toHaveText('Экзамен');
  await app.tap('open-settings', 'language-en');
  await expect(app.id('about')).toContainText('The app is unofficial. It has no advertising');
  await app.tap('back');
  await expect(app.id('switch-category')).toContainText('5 January 2027');
  await app.page.reload();
  await expect(app.id('tile-exam')).toHaveText('Exam');
});

test('Home shows a change of category or a reset as soon as it is back', async ({ app }) => {
  await app.install({ bank: smallBank() });
  await app.train('law', '-');
  await app.train('shotguns', '-');
  await app.tap('open-settings', 'category-rifled', 'reset-mistakes', 'dismiss', 'back');
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
  await app.tap('open-settings', 'reset-mistakes', 'confirm', 'back');
  await expect(app.id('tile-mistakes')).toBeDisabled();
});

test("a filter by a category's own topic goes with the category", async ({ app }) => {
  await app.install({ bank: smallBank() });
  await app.tap('tab-questions', 'filter-topic-shotguns', 'tab-home', 'switch-category');
  await app.tap('category-rifled', 'tab-questions');
  await expect(app.id('filter-all')).toBeChecked();
});

test('Home offers an exam once everything is learnt', async ({ app }) => {
  await app.install({ bank: smallBank() });
  await app.train('shotguns', '++');
  await expect(app.id('banner')).toContainText('0/4 answered correctly');
  await app.sitExam('++++++++++');
  await app.tap('go-home', 'take-step', 'next');
  await expect(app.id('take-step')).toHaveText('Take an exam');
});
