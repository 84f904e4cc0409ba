import { edited, fullBank } from '../support/banks';
import { SMALL_PHONE } from '../support/chromium';
import { DAY } from '../support/time';
import { expect, test } from './app';

test.use({ viewport: SMALL_PHONE });
test.beforeEach(({ app }) => app.install({ bank: fullBank() }));

test('the next step alone leads from first launch to ready', async ({ app }) => {
  async function take(testId, label, pattern) {
    await expect(app.id(testId)).toHaveText(label);
    await expect(app.id(testId)).toBeInViewport({ ratio: 1 });
    await expect(app.id('readiness-bar')).toBeInViewport({ ratio: 1 });
    await expect(app.text('You are ready')).toBeHidden();
    await app.tap(testId);
    await app.play(pattern);
    await app.tap('finish');
  }

  await take('take-step', 'Start learning', '+-++');
  await take('work-on-mistakes', 'Work on 1 mistake', '+');
  await take('next-round', 'Next round (1 left)', '+');
  await take('take-step', 'Study stage 2', '++++++');
  await take('take-step', 'Take ticket 1', '+++++');
  await app.tap('go-home');
  await app.pass(DAY);
  await expect(app.id('readiness-figure')).toHaveText('9 of 10');
  await take('recheck', 'Re-check 1 question', '+');
  await take('take-step', 'Take ticket 2', '+++++');
  await app.tap('take-step');
  await expect(app.id('provision')).toContainText('Warn first.');
  await app.tap('next');
  await take('take-step', 'Take an exam', '+++++');

  for (const testId of ['go-home', 'open-readiness', 'back']) {
    await expect(app.text('You are ready')).toBeVisible();
    await expect(app.id('readiness-figure')).toHaveText('10 of 10');
    await app.tap(testId);
  }
});

test('each condition leads to the work that it lacks, and a ticket shows its result', async ({
  app,
}) => {
  await app.tap('tile-exam', 'condition-passed');
  expect(await app.play('--+++')).toEqual(['a1', 'a2', 'b1', 'b2', 'b3']);
  await expect(app.id('all-answered')).toContainText('Press Finish before the time runs out');
  await app.tap('finish');
  await expect(app.text('Ticket 1')).toBeVisible();
  await app.tap('back');
  await expect(app.id('ticket-1')).toHaveAccessibleName('Ticket 1, failed');
  await expect(app.id(/^condition-/)).toContainText(['5 left', '2 in the list', '0 of 3']);
  await app.tap('condition-firm');
  await expect(app.id('mistake-a1')).toBeVisible();
  await app.tap('back', 'condition-seen');
  await expect(app.id('stage-law')).toBeVisible();
});

test('an exam opened by mistake is left with no trace, by Back or by Finish', async ({ app }) => {
  for (const way of [['back'], ['finish', 'alternative']]) {
    await app.tap('tile-exam', 'start');
    await expect(app.id('timer')).toBeVisible();
    await app.tap(...way);
    await expect(app.id('take-step')).toHaveText('Start learning');
  }
});

for (const [tile, start] of [
  ['tile-exam', 'ticket-1'],
  ['tile-training', 'stage-law'],
]) {
  test(`what was paused resumes from its own screen: ${start}`, async ({ app }) => {
    await app.tap(tile, start);
    await app.play('+');
    for (const way of [['resume'], [start, 'alternative']]) {
      await app.tap('back', 'confirm', ...way);
      await expect(app.id('map-1')).toHaveAccessibleName(/answered|right/);
    }
  });
}

test('a stage cut short leads with what was answered, and opens every question', async ({
  app,
}) => {
  await app.tap('tile-training', 'stage-handling');
  await app.play('+-+');
  await app.tap('finish');
  await expect(app.id('dialog')).toContainText('3 questions are unanswered.');
  await app.tap('confirm');
  await expect(app.id(/^result-(lead|left|headline)/)).toHaveText([
    '2 of 3 correct',
    '3 questions are left unanswered',
    '33%',
  ]);
  await app.tap('show-all', 'review-b1');
  await expect(app.option('Right for b1')).toContainText('Your answer is correct');
  await app.tap('next', 'next');
  await expect(app.option('Right for b4')).toContainText('Correct answer');
});

test('the guide opens from the exam screen and the law search, and leads on', async ({ app }) => {
  await app.launch({ bank: edited(fullBank(), { a1: { formerAnswer: 'Old' } }) });
  await app.tap('tile-exam');
  await expect(app.text('Read every option.')).toBeVisible();
  await app.tap('open-guide', 'open-changes');
  await expect(app.id('overtaken-a1')).toBeVisible();
  await app.id('search').fill('как проходит проверка');
  await app.tap('guide-0', 'stage-handling');
  await expect(app.id('question-text')).toHaveText('Text of b1?');
});

test('Training opens at the current stage', async ({ app }) => {
  await app.launch();
  await app.tap('category-rifled');
  const [{ id }] = await app.query('SELECT id FROM topics WHERE position = 9');
  const sql = `INSERT INTO questionProgress (questionId, timesSeen, timesCorrect, lastResult, isInMistakes, correctStreak)
    SELECT q.id, 1, 1, 'correct', 0, 1 FROM questions q JOIN topics t ON t.id = topicId WHERE t.position < 9`;
  await app.write([{ sql }]);
  await app.page.reload();
  await app.tap('tile-training');
  await expect(app.id(`stage-${id}`)).toBeInViewport({ ratio: 1 });
});
