import AxeBuilder from '@axe-core/playwright';
import realBank from '../../src/assets/bank.json';
import { edited, smallBank } from '../support/banks';
import { SMALL_PHONE } from '../support/chromium';
import { DAY } from '../support/time';
import { expect, test } from './app';

const LOOKS = {
  light: { colorScheme: 'light', viewport: SMALL_PHONE, address: { lang: 'ru' } },
  dark: { colorScheme: 'dark', viewport: SMALL_PHONE, address: { lang: 'ru', offline: '1' } },
  narrow: { colorScheme: 'light', viewport: { width: 320, height: 640 }, address: { lang: 'ru' } },
  'large-text': {
    colorScheme: 'light',
    viewport: { width: 320, height: 700 },
    address: { lang: 'ru', font: '2' },
  },
  tablet: { colorScheme: 'dark', viewport: { width: 820, height: 1100 }, address: { lang: 'en' } },
};

/** Axe is slow, so a look gets only the rules that it can break and the light one cannot. */
const AUDITS = {
  light: axe => axe,
  dark: axe => axe.withRules('color-contrast'),
  'large-text': axe => axe.withTags(['cat.aria', 'cat.keyboard', 'cat.name-role-value']),
};

/** Text that runs out of its box or off the screen, and targets too small for a thumb. */
function findLayoutFaults() {
  const isShown = node => node.checkVisibility() && !node.closest('[role=figure]');
  const scrollsSideways = node =>
    node !== null &&
    (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  const clipped = [...document.querySelectorAll('div[dir=auto], h1')]
    .filter(isShown)
    .filter(node => {
      const box = node.getBoundingClientRect();
      const parent = node.parentElement.getBoundingClientRect();
      const edge = scrollsSideways(node) ? parent.right : Math.min(parent.right, window.innerWidth);
      return (
        node.scrollWidth > node.clientWidth + 1 ||
        box.right > edge + 1 ||
        box.bottom > parent.bottom + 1
      );
    });
  const small = [
    ...document.querySelectorAll(
      'button, input, [role=radio], [role=checkbox], [role=tab], [role=link]',
    ),
  ]
    .filter(isShown)
    .filter(node => {
      const { width, height } = node.getBoundingClientRect();
      return Math.min(width, height) < 43.5;
    });
  return [
    ...clipped.map(node => `clipped: ${node.textContent}`),
    ...small.map(node => `too small: ${node.ariaLabel ?? node.textContent}`),
  ];
}

for (const [look, { address, ...device }] of Object.entries(LOOKS)) {
  test.describe(`every screen is accessible and fits: ${look}`, () => {
    test.use({ ...device, contextOptions: { reducedMotion: 'reduce' } });
    test.slow();

    /** Also leaves a picture in test-results/screens, for a person to look at. */
    async function inspect({ page }, name, landmark) {
      await expect(landmark.first()).toBeVisible();
      const audit = AUDITS[look]?.(new AxeBuilder({ page }).setLegacyMode());
      const { violations = [] } = (await audit?.analyze()) ?? {};
      await page.screenshot({ path: `test-results/screens/${look}/${name}.png` });
      const grave = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
      expect.soft([...grave, ...(await page.evaluate(findLayoutFaults))], name).toEqual([]);
    }

    test('from first launch through an exam', async ({ app }) => {
      await app.launch(address);
      await inspect(app, 'core-category', app.id('category-rifled'));
      await app.tap('category-smoothbore');
      await inspect(app, 'core-home', app.id('tile-exam'));
      await app.tap('switch-category');
      await inspect(app, 'core-switcher', app.id('sheet'));
      await app.tap('close-sheet', 'tile-exam');
      await inspect(app, 'core-exam-setup', app.id('start'));
      await app.tap('open-guide');
      await inspect(app, 'core-guide', app.id('guide-section'));
      await app.tap('back', 'ticket-1');
      await app.play('+-+');
      await inspect(app, 'core-exam', app.id('timer'));
      await app.tap('note');
      await app.id('note-input').fill('Сообщить и в полицию, и в Росгвардию');
      await inspect(app, 'core-note', app.id('sheet'));
      await app.tap('note-save', 'back');
      await app.pass(5000);
      await inspect(app, 'core-leave', app.id('dialog'));
      await app.tap('confirm', 'ticket-2');
      await inspect(app, 'core-replace', app.id('dialog'));
      await app.tap('dismiss');
      await inspect(app, 'core-exam-paused', app.id('resume'));
      await app.tap('back');
      await inspect(app, 'core-resume', app.id('resume'));
      await app.tap('resume');
      await app.play('++-++-+');
      await inspect(app, 'core-complete', app.id('all-answered'));
      await app.tap('finish');
      await inspect(app, 'core-result', app.id('result-headline'));
      await app.press(app.id(/^review-/).first());
      await inspect(app, 'core-review', app.id('explanation'));
    });

    test('from a mistake to all clear', async ({ app }) => {
      await app.install(address);
      await app.train('types', '+--+-');
      await app.tap('tile-training');
      await inspect(app, 'mistakes-training', app.id('stage-types'));
      await app.tap('back', 'take-step');
      await app.play('+--');
      await inspect(app, 'mistakes-wrong', app.id('verdict'));
      await app.tap('finish', 'next-round');
      await app.play('+');
      await inspect(app, 'mistakes-right', app.id('verdict'));
      await app.play('+-');
      await app.tap('finish');
      await inspect(app, 'mistakes-result', app.id('next-round'));
      await app.tap('go-home');
      await inspect(app, 'mistakes-home', app.id('take-step'));
      await app.tap('tile-mistakes');
      await app.press(app.id('reveal').first());
      await inspect(app, 'mistakes-list', app.id('view-law'));
      await app.tap('view-law');
      await app.press(app.id('remove').first());
      await inspect(app, 'mistakes-by-law', app.id('undo'));
      await app.tap('undo', 'view-topic');
      await inspect(app, 'mistakes-by-topic', app.id('group'));
      await app.tap('start');
      for (let hasMore = true; hasMore;) {
        await expect(app.id('map-1')).toBeVisible();
        await app.play('+'.repeat(await app.id(/^map-/).count()));
        await app.tap('finish');
        await expect(app.id('go-home')).toBeVisible();
        hasMore = await app.id('next-round').isVisible();
        await app.tap(hasMore ? 'next-round' : 'back');
      }
      await inspect(app, 'mistakes-all-clear', app.id('take-step'));
      await app.tap('back');
      await app.pass(2 * DAY);
      await app.id('recheck').scrollIntoViewIfNeeded();
      await inspect(app, 'mistakes-recheck', app.id('recheck'));
    });

    test('the law', async ({ app }) => {
      await app.install(address);
      await app.tap('tile-legislation', 'view-glossary');
      await inspect(app, 'law-glossary', app.id(/^term-/));
      await app.tap('view-changes', 'start');
      await app.play('-');
      await inspect(app, 'law-former-answer', app.id('law-reference'));
      await app.tap('law-reference');
      await inspect(app, 'law-sheet', app.id('provision'));
      await app.tap('close-sheet', 'finish', 'confirm', 'go-home', 'tile-legislation');
      await inspect(app, 'law-documents', app.id('document-fz-150'));
      await app.tap('document-fz-150');
      await inspect(app, 'law-document', app.id(/^provision-/));
      await app.tap('back', 'view-mustRead');
      await app.press(app.id(/^provision-/).first());
      await app.tap('read-mark');
      await inspect(app, 'law-provision', app.id('start'));
      await app.tap('back');
      await inspect(app, 'law-must-read', app.id('banner'));
      await app.tap('view-changes');
      await inspect(app, 'law-changed-answers', app.id('start'));
      await app
        .id(/^change-/)
        .first()
        .evaluate(node => node.scrollIntoView());
      await inspect(app, 'law-changes', app.id(/^change-/));
      await app.id('search').fill('нужен ли сейф для арбалета');
      await inspect(app, 'law-nearest', app.id('match'));
      await app.id('search').fill('п.72');
      await inspect(app, 'law-search', app.id(/^provision-/));
      await app.press(app.id(/^provision-/).first());
      await inspect(app, 'law-caveat', app.id('provision'));
    });

    test('the lists and set-ups', async ({ app }) => {
      await app.install(address);
      await app.tap('tile-marathon');
      await inspect(app, 'lists-marathon-empty', app.id('all-topics'));
      await app.tap('topic-types', 'topic-bans');
      await inspect(app, 'lists-marathon', app.id('count'));
      await app.tap('back', 'tile-topics', 'topic-bans');
      await inspect(app, 'lists-topics', app.id('start'));
      await app.tap('back', 'tile-questions');
      await app.press(app.id('star').first());
      await inspect(app, 'lists-questions', app.id('found'));
      await app.tap('show-answers');
      await inspect(app, 'lists-answers', app.id('found'));
      await app.id('search').fill('мушкет');
      await inspect(app, 'lists-nothing-found', app.id('clear-filter'));
      const pictured = realBank.questions.find(question => question.imageUrl);
      await app.id('search').fill(pictured.text);
      await app.tap(`question-${pictured.id}`);
      await inspect(app, 'lists-detail', app.id('image'));
      await app.tap('image');
      await inspect(app, 'lists-picture', app.id('enlarged-image'));
      await app.tap('close-sheet', 'back', 'filter-archived');
      await inspect(app, 'lists-archive-empty', app.id('clear-filter'));
      await app.tap('tab-home', 'tile-favourites');
      await inspect(app, 'lists-favourites', app.id('start'));
      await app.tap('star');
      await expect(app.id('start')).toBeHidden();
      await inspect(app, 'lists-favourites-empty', app.id('back'));
    });

    test('the longest texts', async ({ app }) => {
      const filled = (start, length) => start.padEnd(length, ' несовершеннолетних с оружием');
      const options = ['Да', 'Нет', 'Иногда'].map(start => filled(start, 830));
      const a1 = { text: filled('Можно ли', 1200), options, explanation: filled('Потому', 900) };
      await app.install({ ...address, bank: edited(smallBank(), { a1 }) });
      await app.tap('tile-training', 'stage-law');
      await inspect(app, 'long-question', app.id('question-text'));
      await app.play('-');
      await expect(app.id('verdict')).toBeInViewport();
      await inspect(app, 'long-verdict', app.id('verdict'));
      await app.next();
      await expect(app.id('question-text')).toBeInViewport();
      await app.finishEarly();
      await inspect(app, 'long-result', app.id('retry'));
      await app.tap('go-home', 'tile-mistakes', 'reveal');
      await inspect(app, 'long-mistake', app.id('reveal'));
    });

    test('statistics, settings and an update', async ({ app }) => {
      await app.install({ ...address, update: 'timeout', offline: '0' });
      await app.tap('tile-statistics');
      await inspect(app, 'more-statistics-empty', app.id('take-exam'));
      await app.tap('tab-home');
      await app.train('types', '+-+');
      await app.tap('tab-statistics');
      await inspect(app, 'more-statistics-practice', app.id('accuracy-chart'));
      await app.tap('tab-home');
      for (const pattern of ['+-+-++-+-+', '+++++++++-']) {
        await app.sitExam(pattern);
        await app.pass(DAY);
        await inspect(app, 'more-passed', app.id('retry'));
        await app.tap('go-home');
      }
      await app.tap('tab-statistics');
      await inspect(app, 'more-statistics', app.id('exam-chart'));
      await app.id('accuracy-chart').evaluate(node => node.scrollIntoView());
      await inspect(app, 'more-statistics-topics', app.id('accuracy-chart'));
      await app.tap('tab-home', 'open-settings');
      await inspect(app, 'more-settings', app.id('about'));
      await app.tap('reset-mistakes');
      await inspect(app, 'more-reset', app.id('dialog'));
      await app.tap('dismiss', 'check-updates');
      await inspect(app, 'more-updating', app.id('cancel-update'));
      await app.launch({ ...address, update: 'newer', offline: '0' });
      await app.tap('open-settings', 'check-updates');
      await inspect(app, 'more-updated', app.id('confirm'));
      await app.write([{ sql: 'PRAGMA user_version = 99' }]);
      await app.page.reload();
      await inspect(app, 'more-newer-database', app.id('try-again'));
    });
  });
}
