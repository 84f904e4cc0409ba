import { edited, smallBank } from '../support/banks';
import { HOUR, MINUTE, SECOND } from '../support/time';
import { expect, test } from './app';

const storedPicks = app =>
  app.query('SELECT questionId, chosenIndex FROM attemptAnswers ORDER BY 1');

test.describe(() => {
  test.beforeEach(({ app }) => app.install({ bank: smallBank() }));

  test('a test reveals no verdict, law or note, and lets a pick be changed', async ({ app }) => {
    await app.tap('tile-topics', 'topic-law', 'start');
    await app.writeNote('The first is right');
    await app.play('-');
    await app.tap('map-1');
    await expect(app.option('Wrong for a1')).toBeChecked();
    await expect(app.id(/explanation|law-reference|note-text|verdict/)).toHaveCount(0);
    await expect(app.id('map-1')).toHaveAccessibleName('Question 1, answered');

    await app.play('++');
    await app.tap('finish');
    await expect(app.id('dialog')).toContainText('2 questions are unanswered.');
    await app.tap('confirm');
    await expect(app.id('result-headline')).toHaveText('50%');
    await expect(app.id('result-details')).toContainText('answered 2 of 4');
    await app.tap('retry');
    await expect(app.text('Question 1 of 4')).toBeVisible();
  });

  test('study mode shows the verdict at once, and the pick is final', async ({ app }) => {
    await app.page.setViewportSize({ width: 320, height: 480 });
    await app.tap('tile-training', 'stage-law');
    await app.play('-');
    await expect(app.id('verdict')).toBeInViewport();
    await expect(app.option('Right for a1')).toContainText('Correct answer');
    await app.pass(MINUTE);
    await app.option('Right for a1').click();
    await app.play('+');
    expect(await storedPicks(app)).toMatchObject([{ chosenIndex: 1 }, { chosenIndex: 0 }]);
    await app.tap('back', 'confirm');
    await expect(app.id('stage-law')).toContainText('1/4 answered correctly');
  });

  test('Resume restores the category, picks, position and time after a kill', async ({ app }) => {
    await app.tap('tile-exam', 'start');
    const [first] = await app.play('-++');
    const current = await app.currentQuestion();
    await app.pass(5 * MINUTE);
    await expect
      .poll(() => app.query('SELECT 1 FROM attempts WHERE elapsedMs > 300000'))
      .toHaveLength(1);
    await app.page.reload();
    await app.tap('switch-category', 'category-rifled');
    await app.pass(3 * HOUR);
    await expect(app.id('banner')).toContainText('Exam · Smoothbore');

    await app.tap('resume');
    await expect(app.id('question-text')).toHaveText(current.text);
    await expect(app.id('timer')).toHaveText(/^14:/);
    await expect(app.id('toast')).toContainText('“Smoothbore”, which is now chosen');
    await app.tap('map-1');
    await expect(app.option(`Wrong for ${first}`)).toBeChecked();
    await app.tap('back', 'confirm');
    await expect(app.id('switch-category')).toContainText('Smoothbore');
  });

  test('a look into a stage leaves nothing to resume', async ({ app }) => {
    await app.tap('tile-training', 'stage-law');
    await expect(app.id('question-text')).toBeVisible();
    await app.tap('back', 'back');
    await expect(app.id('take-step')).toHaveText('Start learning');
    expect(await app.query('SELECT state FROM attempts')).toEqual([{ state: 'abandoned' }]);
  });

  test('starting over a paused quiz asks first', async ({ app }) => {
    await app.tap('tile-exam', 'start');
    await app.play('-');
    await app.tap('back', 'confirm', 'tile-exam', 'start', 'dismiss');
    expect(await app.query('SELECT state FROM attempts')).toEqual([{ state: 'inProgress' }]);
    await app.tap('start', 'confirm');
    await expect(app.text('Question 1 of 10')).toBeVisible();
    await app.tap('back');
    await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
  });

  test('an exam left in the background for over a day is abandoned', async ({ app }) => {
    await app.tap('tile-exam', 'start');
    await app.play('-');
    await app.setVisible(false);
    await app.pass(25 * HOUR);
    await app.setVisible(true);
    await expect(app.id('tile-mistakes')).toHaveText('My Mistakes1');
    await expect(app.id('resume')).toBeHidden();
    expect(await app.query('SELECT state FROM attempts')).toEqual([{ state: 'abandoned' }]);
  });

  test('a quiz that expired while the app was closed is told of', async ({ app, page }) => {
    await app.tap('take-step');
    await app.play('-');
    await app.write([{ sql: "UPDATE attempts SET lastActionAt = '2027-03-08T09:00:00.000Z'" }]);
    await page.reload();
    await expect(app.id('toast')).toContainText('more than 24 hours have passed');
  });

  test('setting the clock back and right again leaves an exam running', async ({ app, page }) => {
    await app.tap('tile-exam', 'start');
    for (const time of ['08:00', '09:01']) {
      await app.play('+');
      await page.clock.setSystemTime(new Date(`2027-03-10T${time}Z`));
      await app.pass(SECOND);
    }
    await app.play('+');
    await expect(app.id('timer')).toHaveText(/^19:/);
  });

  test("Marathon's plus at the ceiling changes no hidden number", async ({ app }) => {
    await app.tap('tile-marathon');
    await expect(app.id('all-topics')).toBeVisible();
    await expect(app.id('count')).toBeHidden();
    await app.tap('topic-handling', 'count-more', 'topic-law');
    await expect(app.id('count')).toHaveText('10');
  });

  test('the review walks through wrong and blank answers, and changes nothing', async ({ app }) => {
    await app.tap('tile-exam', 'start');
    const [missed] = await app.play('-++++++++');
    await app.tap('back', 'alternative', `review-${missed}`);
    const before = await app.query('SELECT * FROM questionProgress');
    await expect(app.option(`Wrong for ${missed}`)).toContainText('Your answer');
    await app.option(`Right for ${missed}`).click();
    await app.tap('next');
    await expect(app.text('Left blank')).toBeVisible();
    await app.tap('to-result');
    await expect(app.id('result-headline')).toHaveText('Failed, 80%');
    expect(await app.query('SELECT * FROM questionProgress')).toEqual(before);
  });

  test('a time-out takes away the question about finishing', async ({ app }) => {
    await app.tap('tile-exam', 'start', 'finish');
    await expect(app.id('dialog')).toContainText('10 questions are unanswered.');
    await app.pass(20 * MINUTE);
    await expect(app.id('result-reason')).toHaveText('Time ran out');
    await expect(app.id('dialog')).toBeHidden();
  });
});

test('an image that is missing or broken shows a placeholder', async ({ app }) => {
  const images = { broken: 'data:image/png;base64,AAAA' };
  await app.install({
    bank: edited(
      smallBank(),
      { a1: { imageUrl: 'absent' }, a2: { imageUrl: 'broken' } },
      { images },
    ),
  });
  await app.tap('tile-topics', 'topic-law', 'start');
  await expect(app.id('image-placeholder')).toBeVisible();
  await app.play('+');
  await expect(app.id('image-placeholder')).toBeVisible();
});

test('the map of a long quiz draws few cells, and follows the question after a Resume', async ({
  app,
}) => {
  await app.install();
  await app.tap('tile-topics', 'all-topics', 'start');
  await expect(app.id('map-1')).toBeVisible();
  await app.write([{ sql: 'UPDATE attempts SET position = total - 3' }]);
  await app.page.reload();
  await app.tap('resume');
  await expect(
    app.id(`map-${(await app.query('SELECT total FROM attempts'))[0].total - 2}`),
  ).toBeInViewport();
  await app.play('+++');
  await expect(app.id('map-1')).toBeInViewport();
  expect(await app.id(/^map-/).count()).toBeLessThan(40);
});
