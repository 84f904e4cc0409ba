import { smallBank } from '../support/banks';
import { DAY, HOUR } from '../support/time';
import { expect, test } from './app';

test.beforeEach(({ app }) => app.install({ bank: smallBank() }));

async function playRound(app, pattern) {
  await app.tap('take-step');
  const ids = await app.play(pattern);
  await app.tap('finish', 'go-home');
  return ids;
}

test('missed in an exam, then right in Training and in the next exam, it is gone', async ({
  app,
}) => {
  const [missed] = await app.sitExam('-+++++++++');
  await app.tap('go-home');
  await expect(app.id('banner')).toContainText('1 mistake left to clear');
  await app.tap('tile-training', missed.startsWith('a') ? 'stage-law' : 'stage-handling');
  expect(await app.play('+')).toEqual([missed]);
  await expect(app.id('verdict')).toContainText('one more to clear');
  await app.tap('finish', 'go-home');
  await app.sitExam('++++++++++');
  await app.tap('go-home');
  await expect(app.id('tile-mistakes')).toBeDisabled();
});

test('right, wrong, right leaves it at 1 of 2, in the list and in Question Detail', async ({
  app,
}) => {
  await app.train('law', '-');
  await app.tap('take-step');
  for (const [sign, effect] of [
    ['+', 'one more to clear'],
    ['-', 'Back to 0 of 2'],
  ]) {
    await app.play(sign);
    await expect(app.page.getByRole('alert')).toContainText(effect);
    await app.tap('finish', 'next-round');
  }
  await app.play('+');
  await app.tap('finish', 'go-home', 'tile-mistakes', 'reveal');
  await expect(app.id('mistake-a1')).toContainText(
    'You answered: Wrong for a1Correct answer: Right for a11 of 2Missed 2 times',
  );
  await app.tap('mistake-a1');
  await expect(app.id('streak')).toContainText('1 of 2');
});

test('a round killed at question 4 resumes as it was, and an early Finish spares the rest', async ({
  app,
}) => {
  await app.tap('tile-exam', 'start', 'finish', 'confirm', 'go-home');
  await playRound(app, '++++++++++');
  await app.tap('take-step');
  const [cleared, missed, alsoCleared] = await app.play('+-+');
  await app.next();
  const options = await app.optionTexts();

  await app.page.reload();
  await app.tap('resume');
  await expect(app.text('Question 4 of 10')).toBeVisible();
  expect(await app.optionTexts()).toEqual(options);
  await app.tap('map-1');
  await expect(app.id('verdict')).toContainText('Cleared');
  await expect(app.id('explanation')).toContainText(`Explanation of ${cleared}.`);

  await app.finishEarly();
  await expect(app.id('next-round')).toHaveText('Next round (8 left)');
  await expect(app.id(/^figure-/)).toHaveText(['2', '0', '1']);
  const moved = { [cleared]: [3, 2], [alsoCleared]: [3, 2], [missed]: [3, 0] };
  for (const row of await app.query('SELECT * FROM questionProgress')) {
    expect([row.timesSeen, row.correctStreak]).toEqual(moved[row.questionId] ?? [2, 1]);
  }
});

test('a shuffled option is graded and shown as the text that was tapped', async ({ app }) => {
  await app.tap('tile-exam', 'start', 'finish', 'confirm', 'work-on-mistakes');
  const places = new Set();
  for (let turn = 0; turn < 10; turn++) {
    const [id] = await app.play('-');
    await expect(app.option(`Wrong for ${id}`)).toContainText('Your answer');
    await expect(app.option(`Right for ${id}`)).toContainText('Correct answer');
    places.add((await app.optionTexts()).map(text => text[0]).join());
  }
  expect(places.size).toBeGreaterThan(1);
  for (const { questionId, lastWrongText } of await app.query('SELECT * FROM questionProgress')) {
    expect(lastWrongText).toBe(`Wrong for ${questionId}`);
  }
});

test("a Result offers exactly its own mistakes, and a round's names the law to reread", async ({
  app,
}) => {
  await app.train('handling', '--');
  await app.tap('tile-topics', 'topic-law', 'start');
  await app.play('-+++');
  await app.tap('finish', 'work-on-mistakes');
  await expect(app.text('Question 1 of 1')).toBeVisible();
  await app.play('-');
  await app.tap('finish');
  await expect(app.id('law-reference')).toContainText('Reread: The Act, ст. 24');
  for (const outcome of ['halfway', 'cleared']) {
    await app.tap('next-round');
    await app.play('+');
    await app.tap('finish');
    await expect(app.id(`figure-${outcome}`)).toHaveText('1');
  }
  await app.tap('other-mistakes');
  expect((await app.play('++')).sort()).toEqual(['b1', 'b2']);
});

test('a Result no longer offers a mistake that was cleared from its review', async ({ app }) => {
  await app.tap('tile-training', 'stage-law');
  await app.play('-');
  await app.tap('finish', 'confirm', 'review-a1', 'law-reference', 'start');
  await app.play('+');
  await app.tap('finish', 'confirm', 'retry');
  await app.play('+');
  await app.finishEarly();
  await expect(app.id('result-headline')).toHaveText('50%');
  await app.tap('back', 'back', 'back');
  await expect(app.id('review-a1')).toBeVisible();
  await expect(app.id('work-on-mistakes')).toBeHidden();
});

test('the three views order and group the list, and each group starts its own round', async ({
  app,
}) => {
  await app.train('law', '-+-');
  for (let miss = 0; miss < 3; miss++) {
    await app.train('handling', '-');
  }
  await app.tap('tile-mistakes');
  await app.expectRows('mistake', ['b1', 'a1', 'a3']);
  await expect(app.text('Hard')).toHaveCount(1);
  await app.tap('view-topic');
  await app.expectTexts('group', ['Law topicPractise 2', 'Handling topicPractise 1']);
  await app.tap('view-law');
  await app.expectTexts('group', ['ст. 22Storage', 'ст. 24Use', 'Not tied to a provision']);
  const storage = app.id('group').filter({ hasText: 'Storage' });
  await app.press(storage.getByTestId('law-reference'));
  await expect(app.id('provision')).toContainText('Lock it.');
  await app.tap('back');
  await app.press(storage.getByTestId('start-group'));
  await expect(app.text('Question 1 of 1')).toBeVisible();
  await expect(app.id('question-text')).toHaveText('Text of a3?');
});

test('Undo restores a removed mistake with its streak, until the user leaves', async ({ app }) => {
  await app.train('law', '-');
  await playRound(app, '+');
  await app.tap('tile-mistakes', 'remove');
  await app.expectRows('mistake', []);
  await app.pass(HOUR);
  await app.tap('undo');
  await expect(app.id('mistake-a1')).toContainText('1 of 2');
  await app.tap('remove', 'back');
  await app.pass(2 * DAY);
  await expect(app.id('tile-mistakes')).toBeDisabled();
  await expect(app.id('recheck')).toBeHidden();
});

test('a re-check falls due after a day, and outlives a reset of statistics', async ({ app }) => {
  await app.train('law', '--');
  await playRound(app, '++');
  await playRound(app, '++');
  await app.train('handling', '-');
  await expect(app.id('recheck')).toBeHidden();
  await app.pass(DAY);
  await expect(app.id('banner')).toContainText('2 cleared questions');

  await app.tap('open-settings', 'reset-statistics', 'confirm', 'back');
  expect(await app.query('SELECT * FROM attemptAnswers')).toEqual([]);
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
  await app.tap('recheck');
  await app.play('+-');
  await app.tap('finish');
  await expect(app.id('figure-settled')).toHaveText('1');
  await app.tap('go-home');
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes2');
  await expect(app.id('recheck')).toBeHidden();
});

test('a common question missed under one category shows once under another', async ({ app }) => {
  await app.train('law', '-');
  await app.train('shotguns', '-');
  await app.tap('switch-category', 'category-rifled', 'tile-mistakes');
  await app.expectRows('mistake', ['a1']);
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the streak's mark moves with ${reducedMotion} motion: ${isAnimated}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.tap('tile-training', 'stage-law');
    await expect(app.id('question-text')).toBeVisible();
    await page.clock.pauseAt(new Date('2027-03-10T10:00:00Z'));
    await app.play('-');
    await page.clock.runFor(100);
    const transform = await app.id('verdict-mark').evaluate(mark => mark.style.transform);
    expect(transform !== 'scale(1)').toBe(isAnimated);
  });
}

test('Undo names its question, stays in sight and outlives opening another', async ({ app }) => {
  await app.train('handling', '------');
  await app.tap('tile-mistakes');
  await app.press(app.id('mistake-b1').getByTestId('remove'));
  await app.tap('mistake-b4', 'back');
  await expect(app.id('removed-b1')).toContainText('Text of b1?');
  await expect(app.id('undo')).toBeInViewport({ ratio: 1 });
  await app.tap('undo', 'back');
  await expect(app.id('tile-mistakes')).toHaveText('My Mistakes6');
});

test('a paused round resumes from the list, and after a reset shows no old streak', async ({
  app,
}) => {
  await app.train('law', '---');
  await app.tap('tile-mistakes', 'start');
  await app.play('+');
  await app.tap('back', 'confirm', 'resume');
  await expect(app.id('verdict')).toContainText('1 of 2');
  await app.tap(
    'back',
    'confirm',
    'back',
    'open-settings',
    'reset-mistakes',
    'confirm',
    'back',
    'resume',
  );
  await expect(app.text('Question 1 of 1')).toBeVisible();
  await expect(app.id('verdict')).toHaveText('Right');
  await expect(app.page.getByLabel('Right answers in a row')).toBeHidden();
});
