import { smallBank } from '../support/banks';
import { MINUTE } from '../support/time';
import { expect, test } from './app';

test.beforeEach(({ app }) => app.install({ bank: smallBank() }));

test('a note comes back exactly as typed', async ({ app }) => {
  const note = ` "Ёж" 'x'); DROP TABLE notes; 🎯\n\n<b>{{count}}</b> $t(app.name) \\ `;
  await app.tap('tile-questions', 'question-a1');
  await app.writeNote(note);
  await app.page.reload();
  await app.tap('tile-questions', 'question-a1');
  expect(await app.id('note-text').textContent()).toBe(note);
  await app.tap('note');
  await expect(app.id('note-input')).toHaveValue(note);
  await app.tap('note-delete');
  await expect(app.id('note-text')).toBeHidden();
});

test('a paste of 5,000 characters stops at 2,000', async ({ app }) => {
  await app.tap('tile-questions', 'question-a1', 'note');
  await app.id('note-input').fill('я'.repeat(5000));
  await expect(app.id('note-input')).toHaveValue('я'.repeat(2000));
  await expect(app.id('note-counter')).toHaveText('2000/2000');
});

test('an edit survives the exam timing out, and is not dropped unasked', async ({ app }) => {
  await app.tap('tile-exam', 'start', 'note');
  await app.id('note-input').fill('Half a thought');
  await app.pass(20 * MINUTE);
  await expect(app.id('result-headline')).toBeVisible();
  await app.page.keyboard.press('Escape');
  await app.tap('dismiss');
  await expect(app.id('note-input')).toHaveValue('Half a thought');
  await app.tap('close-sheet', 'confirm');
  await expect(app.id('sheet')).toBeHidden();
  expect(await app.query('SELECT text FROM notes')).toEqual([{ text: 'Half a thought' }]);
});
