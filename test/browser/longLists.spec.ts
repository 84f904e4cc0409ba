import { expect, test } from './app';

async function expectScrollKept(app, prefix) {
  const scrollTop = () => app.id('list').evaluate(list => list.scrollTop);
  await app.id('list').hover();
  while ((await scrollTop()) < 4000) {
    await app.page.mouse.wheel(0, 500);
    await app.page.waitForTimeout(150);
  }
  const rowAtCentre = () =>
    app.page.evaluate(start => {
      const rows = [...document.querySelectorAll(`[data-testid^=${start}-]`)];
      return rows.find(row => Math.abs(row.getBoundingClientRect().top - 350) < 250)?.dataset
        .testid;
    }, prefix);
  const row = await rowAtCentre();
  await app.id(row).scrollIntoViewIfNeeded();
  const { y } = await app.id(row).boundingBox();

  await app.tap(row);
  await expect(app.id('explanation')).toBeVisible();
  await app.page.waitForTimeout(500);
  await app.tap('back');
  await app.page.waitForTimeout(500);
  expect((await app.id(row).boundingBox()).y).toBeCloseTo(y, -1);
}

test('2,000 mistakes draw few rows, keep their scroll position and offer a short round', async ({
  app,
}) => {
  await app.install({ bank: 'large' });
  const sql = `INSERT INTO questionProgress
    SELECT id, CASE WHEN position < 20 THEN 5 ELSE 1 END, 0, 'wrong', 1, 0, NULL, '', 0, 'plain', 'plain', NULL
    FROM questions WHERE position < 2000`;
  await app.write([{ sql }]);
  await app.page.reload();
  await app.tap('tile-mistakes');
  await expect(app.id('round-card')).toContainText('2000questions left');
  await expect(app.id(/^mistake-/).first()).toContainText('Left blank');
  await expectScrollKept(app, 'mistake');
  expect(await app.id(/^mistake-/).count()).toBeLessThan(30);

  await app.tap('start-hardest');
  await expect(app.text('Question 1 of 20')).toBeVisible();
  const [{ questionIds }] = await app.query('SELECT questionIds FROM attemptPlans');
  const hardest = await app.query('SELECT id FROM questions WHERE position < 20');
  expect(new Set(JSON.parse(questionIds))).toEqual(new Set(hardest.map(({ id }) => id)));
});

test('the Question List keeps its scroll position', async ({ app }) => {
  await app.install();
  await app.tap('tile-questions');
  await expectScrollKept(app, 'question');
});
