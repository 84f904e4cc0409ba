import { fullBank } from '../support/banks';
import { expect, test } from './app';

test.beforeEach(({ app }) => app.install({ bank: fullBank(), update: 'newer' }));

test('rows show their state and answers, filters narrow them, and one button studies them', async ({
  app,
}) => {
  await app.train('handling', '-+-+++');
  await app.tap('open-settings', 'reset-mistakes', 'confirm', 'back', 'tile-questions');
  await app.tap('filter-topic-handling', 'filter-new');
  await expect(app.id('found')).toHaveText('0 questions');
  await app.tap('filter-missed', 'show-answers');
  await app.expectRows('question', ['b1', 'b3']);
  await expect(app.id('question-b1')).toContainText('Correct answer: Right for b1');
  await expect(app.id('question-b1').getByLabel('Last answered wrongly')).toBeVisible();
  await app.tap('start');
  expect(await app.play('++')).toEqual(['b1', 'b3']);
});

test('search finds a note and the other wording, and Question Detail steps through the finds', async ({
  app,
}) => {
  await app.tap('tile-questions', 'question-a2');
  await app.writeNote('Спросить инструктора');
  await app.tap('back', 'filter-noted');
  await app.expectRows('question', ['a2']);
  await app.tap('filter-noted');
  for (const [query, ids] of [
    ['инструктором', ['a2']],
    ['also false b4', ['b4']],
    ['«2».', ['a2', 'b2', 's2']],
  ]) {
    await app.id('search').fill(query);
    await app.expectRows('question', ids);
  }
  await app.tap('question-b2', 'next');
  await expect(app.id('question-text')).toHaveText('Text of s2?');
  await expect(app.id('next')).toBeDisabled();
  await app.tap('previous', 'previous');
  await expect(app.id('question-text')).toHaveText('Text of a2?');
});

test('a deleted note and the last star of an archived question can be undone', async ({ app }) => {
  await app.tap('tile-questions', 'question-a1', 'star');
  await app.writeNote('Keep me');
  await app.tap('note', 'note-delete', 'undo');
  await expect(app.id('note-text')).toHaveText('Keep me');
  await app.tap('note', 'note-delete', 'back', 'tab-home', 'open-settings', 'check-updates');
  await app.tap('confirm', 'back', 'tab-questions', 'filter-archived', 'star');
  await app.expectRows('question', []);
  await app.tap('undo');
  await app.expectRows('question', ['a1']);
});

test('an archived question claims no place in My Mistakes', async ({ app }) => {
  await app.train('law', '-');
  await app.tap(
    'open-settings',
    'check-updates',
    'confirm',
    'back',
    'tile-questions',
    'filter-archived',
  );
  await expect(app.id('question-a1').getByLabel('Last answered wrongly')).toBeVisible();
  await app.tap('question-a1');
  await expect(app.text('This question has left the list, and no quiz asks it.')).toBeVisible();
  await expect(app.id('streak')).toBeHidden();
});
