import { smallBank } from '../support/banks';
import { expect, test } from './app';

test.beforeEach(({ app }) => app.install({ bank: smallBank() }));

/** The second tap comes once the first has shown its effect, with no time passed for the app. */
async function doubleTap(app, target, expectEffect) {
  const { clock, mouse } = app.page;
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await clock.pauseAt(new Date('2027-03-10T09:10:00Z'));
  await mouse.click(x + width / 2, y + height / 2);
  await expectEffect();
  await mouse.click(x + width / 2, y + height / 2);
  await clock.resume();
  await app.page.waitForTimeout(500);
  await expectEffect();
}

test('on a stage, it answers no question', async ({ app }) => {
  await app.tap('tile-training');
  await doubleTap(app, app.id('stage-shotguns'), () => expect(app.id('next')).toBeDisabled());
});

test('on Finish, it does not skip the Result', async ({ app }) => {
  await app.tap('tile-training', 'stage-law');
  await app.play('++++');
  await doubleTap(app, app.id('finish'), () => expect(app.id('result-headline')).toBeVisible());
});

test("on a note's Save, it does not finish the exam", async ({ app }) => {
  await app.tap('tile-exam', 'start');
  await app.play('++++++++++');
  await app.tap('note');
  await app.id('note-input').fill('Check again');
  await doubleTap(app, app.id('note-save'), () => expect(app.id('sheet')).toBeHidden());
  await expect(app.id('timer')).toBeVisible();
});

test('on a star in Favourites, it removes one question', async ({ app }) => {
  await app.write([{ sql: "INSERT INTO favourites VALUES ('a1', ''), ('a2', '')" }]);
  await app.page.reload();
  await app.tap('tile-favourites');
  await doubleTap(app, app.id('star').first(), () => app.expectRows('question', ['a2']));
});

test.describe('with the clock held', () => {
  const hold = app => app.page.clock.pauseAt(new Date('2027-03-10T09:10:00Z'));
  const storedPicks = app => app.query('SELECT questionId FROM attemptAnswers');

  test('two stars tapped 150 ms apart are both kept', async ({ app }) => {
    await app.tap('tile-questions');
    await expect(app.id('question-a2')).toBeVisible();
    await hold(app);
    await app.id('question-a1').getByTestId('star').click();
    await app.pass(150);
    await app.id('question-a2').getByTestId('star').click();
    await expect.poll(() => app.query('SELECT * FROM favourites')).toHaveLength(2);
  });

  test('a second touch that lands early and lifts late answers nothing', async ({ app, page }) => {
    await app.tap('tile-topics', 'topic-law', 'start');
    await hold(app);
    await app.option('Right for a1').click();
    await expect(app.id('question-text')).toHaveText('Text of a2?');
    await app.pass(80);
    await page.mouse.down();
    await app.pass(180);
    await page.mouse.up();
    await app.id('finish').click();
    await expect(app.id('dialog')).toContainText('3 questions are unanswered.');
  });

  test('a press stays with the question that it began on', async ({ app, page }) => {
    await app.tap('tile-topics', 'topic-law', 'start');
    await app.option('Wrong for a1').hover();
    await hold(app);
    await page.mouse.down();
    await app.id('map-3').dispatchEvent('click');
    await expect(app.id('question-text')).toHaveText('Text of a3?');
    await page.mouse.up();
    await app.id('finish').click();
    await expect(app.id('dialog')).toContainText('4 questions are unanswered.');
  });

  test('a keyboard answers as fast as it likes', async ({ app }) => {
    await app.tap('tile-topics', 'topic-law', 'start');
    await hold(app);
    await app.option('Right for a1').press('Enter');
    await app.option('Right for a2').press('Enter');
    await expect.poll(() => storedPicks(app)).toHaveLength(2);
  });

  test('a double tap on a law link opens it once', async ({ app }) => {
    const opened = await app.catchLinks();
    await app.tap('tile-legislation');
    await expect(app.id('law-link')).toBeVisible();
    await hold(app);
    await app.id('law-link').dblclick();
    expect(await opened()).toHaveLength(1);
  });
});
