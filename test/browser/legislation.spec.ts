import realBank from '../../src/assets/bank.json';
import { edited, fullBank, smallBank } from '../support/banks';
import { expect, test } from './app';

test.describe(() => {
  test.beforeEach(({ app }) =>
    app.install({ bank: edited(smallBank(), { a2: { provisionId: null } }) }),
  );

  test('a wrong answer leads to its provision and its source, and back to the same place', async ({
    app,
  }) => {
    const opened = await app.catchLinks();
    await app.tap('tile-training', 'stage-law');
    await expect(app.id('question-text')).toBeVisible();
    await expect(app.id('law-reference')).toBeHidden();
    await app.play('-');
    await app.tap('law-reference', 'law-link');
    await expect(app.id('sheet')).toContainText(
      'Warn first.A short summary, not the official textOpen on law.test',
    );
    await expect(app.id('sheet').getByTestId('start')).toHaveCount(0);
    await app.tap('close-sheet');
    await expect(app.id('explanation')).toContainText('Explanation of a1.');

    await app.play('+');
    await app.tap('law-reference', 'law-link');
    expect(await opened()).toEqual(['https://www.law.test/act/24', 'https://www.law.test/act']);
  });

  test('a question on handling shows no link', async ({ app }) => {
    await app.tap('tile-questions', 'question-b1');
    await expect(app.id('explanation')).toHaveText('Explanation of b1.');
  });

  test('a link follows the connection', async ({ app, context }) => {
    const opened = await app.catchLinks();
    await app.tap('tile-legislation');
    await context.setOffline(true);
    await expect(app.id('law-link')).toHaveText("Opens when you're online");
    await app.tap('law-link');
    await context.setOffline(false);
    await expect(app.id('law-link')).toHaveText('Open on law.test');
    expect(await opened()).toEqual([]);
  });

  test('a link that fails shows its address', async ({ app, page }) => {
    await page.evaluate(() => {
      window.services.openLink = () => Promise.reject(new Error('No browser'));
    });
    await app.tap('tile-legislation', 'law-link');
    await expect(app.text('https://www.law.test/act')).toHaveCSS('user-select', 'text');
  });

  test('nothing but a web link reaches the opener', async ({ app }) => {
    const opened = await app.catchLinks();
    await app.write([{ sql: "UPDATE lawDocs SET url = 'sms:112'" }]);
    await app.tap('tile-legislation', 'law-link');
    await expect(app.text('sms:112')).toBeVisible();
    expect(await opened()).toEqual([]);
  });

  test("a provision's questions are studied, and their state shows on return", async ({ app }) => {
    await app.tap('tile-legislation', 'document-act', 'provision-storage', 'start');
    expect(await app.play('+-')).toEqual(['a3', 'a4']);
    await app.tap('finish');
    await expect(app.id('result-headline')).toHaveText('50%');
    expect(await app.query('SELECT mode FROM attempts')).toEqual([{ mode: 'training' }]);
    await app.tap('back');
    await expect(app.id('question-a3')).toHaveAccessibleName(/Last answered correctly/);
    await expect(app.id('question-a4')).toHaveAccessibleName(/0 of 2/);
    await app.tap('back');
    await expect(app.id('provision-storage')).toContainText('1 mistake');
    await app.tap('back');
    await expect(app.id('document-act')).toContainText('1 mistake');
  });

  test('a read mark survives a reload', async ({ app }) => {
    await app.tap('tile-legislation', 'view-mustRead', 'provision-use', 'read-mark');
    await expect(app.id('read-mark')).toBeChecked();
    await app.page.reload();
    await app.tap('tile-legislation', 'banner');
    await expect(app.id('banner')).toContainText('1 of 1');
    await app.tap('provision-use', 'read-mark', 'back');
    await expect(app.id('banner')).toContainText('0 of 1');
  });
});

test('search finds a citation as people type it', async ({ app }) => {
  await app.install();
  await app.tap('tile-legislation');
  await expect(app.id('list')).toContainText('The app follows the law as of');
  for (const [query, citation] of [
    ['20.8', 'ст. 20.8'],
    ['ст 24', 'ст. 24'],
    ['п.77', 'п. 77'],
  ]) {
    await app.id('search').fill(query);
    await app.expectTexts(/^provision-/, [citation]);
  }
  await app.id('search').fill('мушкет');
  await expect(app.text('Nothing found')).toBeVisible();
});

test('What changed sets old answers beside new, lists changes newest first, and studies them', async ({
  app,
}) => {
  const overtaken = realBank.questions.filter(
    ({ formerAnswer, categoryId }) => formerAnswer && !categoryId,
  );
  const [{ id, options, correctIndex, formerAnswer }] = overtaken;
  const changed = realBank.provisions
    .filter(({ change }) => change)
    .sort((a, b) => b.change.since.localeCompare(a.change.since));
  await app.install();
  await app.tap('tile-legislation', 'view-changes');
  await expect(app.id(`overtaken-${id}`)).toContainText(
    `Today's answer${options[correctIndex]}In an old ticket${formerAnswer}`,
  );
  await app.expectRows(
    'change',
    changed.map(provision => provision.id),
  );

  await app.tap('start');
  await expect(app.text(`Question 1 of ${overtaken.length}`)).toBeVisible();
  await app.play('+');
  await expect(app.id('explanation')).toContainText(
    `An old ticket may still expect: ${formerAnswer}`,
  );
});

test('search finds a rule by its citation or by everyday words, and marks the words', async ({
  app,
}) => {
  await app.install({ lang: 'ru' });
  await app.tap('tile-legislation');
  for (const [query, citation] of [
    ['Закон «Об оружии», ст. 24', /ст\.\u00a024/],
    ['ч. 1 ст. 224 УК РФ', /ст\.\u00a0224/],
    ['сейфы', /п\.\u00a059/],
  ]) {
    await app.id('search').fill(query);
    await expect(
      app
        .id(/^provision-/)
        .filter({ hasText: citation })
        .first(),
    ).toBeVisible();
  }
  const storage = app.id('provision-pp-814-59-home');
  await expect(storage.getByTestId('match').first()).toHaveText(/^сейф/);
  await app.id('search').fill('сейф для мушкета');
  await expect(app.id('list')).toContainText('Нормы со всеми этими словами нет');
  await expect(storage).toBeInViewport();
});

test.describe('with related rules and terms', () => {
  test.beforeEach(({ app }) => app.install({ bank: fullBank() }));

  test('they show only after the answer, and open inside the sheet', async ({ app }) => {
    await app.tap('take-step');
    await expect(app.id('question-text')).toBeVisible();
    await expect(app.id('term')).toBeHidden();
    await app.play('-');
    await expect(app.id('term')).toHaveText('StrongboxA safe.');
    await app.tap('law-reference', 'related-storage');
    await expect(app.id('sheet')).toContainText('Lock it.');
    await app.tap('sheet-back');
    await expect(app.id('sheet')).toContainText('Warn first.');
    await app.tap('close-sheet');
    await expect(app.id('verdict')).toBeVisible();
  });

  test('a related rule opens as a screen, whose link says that it opens the whole act', async ({
    app,
  }) => {
    await app.tap('tile-legislation', 'view-mustRead', 'provision-use', 'related-storage');
    await expect(app.id(/^law-link/)).toHaveText([
      'Open the whole act on law.test',
      'Look in it for: ст. 22',
    ]);
    await app.tap('back');
    await expect(app.id('law-link')).toHaveText('Open on law.test');
  });

  test('the glossary is a view, is found by search, and leads to its rule', async ({ app }) => {
    await app.tap('tile-legislation', 'view-glossary');
    await expect(app.id('term-safe')).toBeVisible();
    await app.id('search').fill('safe');
    await app.tap('term-safe');
    await expect(app.id('provision')).toContainText('Lock it.');
  });
});

test('a heading breaks a word that cannot fit only at a soft hyphen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.install({ lang: 'ru', font: '2' });
  await app.tap('tile-legislation');
  expect(await page.getByRole('heading').first().textContent()).toMatch(/^За\u00adко\u00adно/);
});
