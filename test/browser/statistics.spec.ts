import realBank from '../../src/assets/bank.json';
import { seededRandom } from '../../src/domain/random';
import { smallBank } from '../support/banks';
import { seedHistory } from '../support/history';
import { expect, test } from './app';

for (const [timezoneId, offset] of [
  ['Europe/Kaliningrad', '+02:00'],
  ['Asia/Kamchatka', '+12:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the 7-day range begins at local midnight', async ({ app, page }) => {
      await app.install({ bank: smallBank({ examQuestionCount: 2, examMaxErrors: 0 }) });
      for (const [time, pattern] of [
        ['03-20T23:59', '+-'],
        ['03-21T00:01', '++'],
      ]) {
        await page.clock.setSystemTime(new Date(`2027-${time}:00${offset}`));
        await app.sitExam(pattern);
        await app.tap('go-home');
      }
      await page.clock.setSystemTime(new Date(`2027-03-27T23:30:00${offset}`));
      await app.tap('tile-statistics', 'range-week');
      await expect(app.id(/^figure-/)).toHaveText(['1', '100%', '2']);
      await app.tap('range-month');
      await expect(app.id(/^figure-/)).toHaveText(['2', '50%', '4']);
    });
  });
}

test('statistics are empty, then show practice with a dash, and keep to their category', async ({
  app,
}) => {
  await app.install({ bank: smallBank() });
  await app.tap('tab-statistics');
  await expect(app.text('Take a test to see your progress')).toBeVisible();
  await app.tap('tab-home');
  await app.train('law', '+-+');
  await app.tap('tab-statistics');
  await expect(app.id(/^figure-/)).toHaveText(['1', '—', '3']);
  await expect(app.id('accuracy-law')).toContainText('67%');
  await app.tap('tab-home', 'switch-category', 'category-rifled', 'tab-statistics');
  await expect(app.text('Take a test to see your progress')).toBeVisible();
});

for (const exams of [1, 3, 300]) {
  test(`the line of ${exams} exams fits a 320 dp screen`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 900 });
    await app.install({ lang: 'ru' });
    await app.write(seedHistory(realBank, { exams }, seededRandom(exams)));
    await app.tap('tab-statistics');
    const chart = app.id('exam-chart');
    expect((await chart.getAttribute('aria-label')).match(/%/g)).toHaveLength(exams);
    const line = await chart
      .locator(exams === 1 ? 'circle' : 'path')
      .last()
      .boundingBox();
    const frame = await chart.boundingBox();
    expect(line.x + line.width).toBeLessThan(frame.x + frame.width);
    await page.screenshot({ path: `test-results/screens/charts/exams-${exams}.png` });
  });
}

test("statistics name their category, leave out an exam's blanks, and start a stage", async ({
  app,
}) => {
  await app.install({ bank: smallBank() });
  await app.train('law', '+');
  await app.tap('tile-exam', 'start');
  await app.play('--');
  await app.tap('finish', 'confirm', 'go-home', 'tab-statistics');
  await expect(app.id('statistics-category')).toContainText('Smoothbore');
  await expect(app.id(/^figure-/)).toHaveText(['2', '0%', '3']);
  await expect(app.text('Pass rate: 0 of 1 exams')).toBeVisible();
  await expect(app.id('exam-chart').locator('circle')).toBeInViewport({ ratio: 1 });
  await expect(app.id('exam-chart')).toHaveText('100%50%0%');
  await app.tap('accuracy-shotguns');
  await expect(app.id('question-text')).toHaveText('Text of s1?');
});
