import { expect, test } from './app';

test('first launch shows how far the install has come', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.shares = [];
    new MutationObserver(([change]) =>
      window.shares.push(Number(change.target.ariaValueNow)),
    ).observe(document, { subtree: true, attributeFilter: ['aria-valuenow'] });
  });
  await app.install({ bank: 'large' });
  const shares = await page.evaluate(() => window.shares);
  expect(shares.filter(share => share > 0 && share < 100)).not.toEqual([]);
  expect(shares).toEqual(shares.toSorted((a, b) => a - b));
});

test('a wide window frames the app as a phone, with its choices beside it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.install();
  await page.getByRole('link', { name: 'ru', exact: true }).click();
  await app.tap('switch-category');
  await expect(app.id('sheet')).toContainText('Выберите категорию');
  await expect(app.id('sheet')).toHaveCSS('width', '390px');
  await page.screenshot({ path: 'test-results/screens/desktop.png' });
});
