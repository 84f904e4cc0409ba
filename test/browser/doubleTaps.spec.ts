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
  await app.play('+');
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
