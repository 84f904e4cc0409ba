import { expect, test as base } from '@playwright/test';
import realBank from '../../src/assets/bank.json';
import { idsOf } from '../../src/domain/lists';

const AFTER_DOUBLE_TAP_MS = 300;
/** A fingertip, and the way that a sliding sheet may still have to go. */
const SAME_PLACE = 90;
/** Below this a target may be scrolled before it is clicked, so its place is not known. */
const FOOTER_HEIGHT = 180;

/** Text without the no-break spaces and soft hyphens that the app sets. */
const asWritten = text => text.replaceAll('\u00a0', ' ').replaceAll('\u00ad', '');

/** The app in a page, driven as a user drives it. */
export class App {
  constructor(page) {
    this.page = page;
    this.bank = realBank;
    this.expectedProblems = [];
  }

  /** `bank` is a bank to bundle, or the name of one of the preview's own. */
  async launch({ bank, ...address } = {}) {
    const parameters = new URLSearchParams({ lang: 'en', ...address });
    if (typeof bank === 'object') {
      this.bank = bank;
      await this.page.route('**/test-bank.json', route => route.fulfill({ json: bank }));
    }
    if (bank) {
      parameters.set('bank', typeof bank === 'object' ? '/test-bank.json' : bank);
    }
    await this.page.goto(`${process.env.PREVIEW_URL}/?${parameters}`);
  }

  async install(options) {
    await this.launch(options);
    await this.tap('category-smoothbore');
    await expect(this.id('tile-exam')).toBeVisible();
  }

  /** Screens under the top one stay in the page, so only what is visible counts. */
  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  option(name) {
    return this.page.getByRole('radio', { name, exact: true });
  }

  optionTexts() {
    return this.page
      .getByRole('radio')
      .evaluateAll(options => options.map(option => option.ariaLabel));
  }

  /** A list reuses its rows, so their order on screen is not their order in the page. */
  fromTop(testId) {
    return this.id(testId).evaluateAll(nodes =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(node => ({
          id: node.dataset.testid,
          text: node.textContent.replaceAll('\u00a0', ' '),
        })),
    );
  }

  /** Waits until the rows whose test ids start with the prefix are exactly these, in this order. */
  async expectRows(prefix, ids) {
    await expect
      .poll(async () => idsOf(await this.fromTop(new RegExp(`^${prefix}-`))))
      .toEqual(ids.map(id => `${prefix}-${id}`));
  }

  /** Waits until the topmost rows hold these texts. */
  async expectTexts(testId, texts) {
    await expect
      .poll(async () => (await this.fromTop(testId)).slice(0, texts.length))
      .toMatchObject(texts.map(text => ({ text: expect.stringContaining(text) })));
  }

  pass(ms) {
    return this.page.clock.fastForward(ms);
  }

  /** A deliberate tap. Like a person, it waits only before tapping the same place again. */
  async press(target) {
    // The last tap may still be storing what will change the screen.
    await this.query('SELECT 1').catch(() => {});
    const { x, y, width, height } = (await target.boundingBox()) ?? {};
    const [last, place] = [this.lastPlace, { x: x + width / 2, y: y + height / 2 }];
    const screen = this.page.viewportSize();
    const isInSight =
      Math.min(x, y, screen.width - x - width, screen.height - FOOTER_HEIGHT - y - height) >= 0;
    this.lastPlace = isInSight ? place : undefined;
    if (!last || !isInSight || Math.hypot(place.x - last.x, place.y - last.y) < SAME_PLACE) {
      await this.pass(AFTER_DOUBLE_TAP_MS);
    }
    await target.click();
  }

  async tap(...testIds) {
    for (const testId of testIds) {
      await this.press(this.id(testId));
    }
  }

  /** The question on screen, in the wording that is shown. */
  async currentQuestion() {
    const text = asWritten(await this.id('question-text').textContent());
    const [option] = await this.optionTexts();
    return this.bank.questions
      .flatMap(question => [question, { ...question, ...question.examWording }])
      .find(question => asWritten(question.text) === text && question.options.includes(option));
  }

  /** Answers the question on screen, waits until the app shows it as stored, and gives it. */
  async answer(isRight) {
    const question = await this.currentQuestion();
    const text = question.options.find((_, index) => (index === question.correctIndex) === isRight);
    await this.press(this.option(text));
    const picked = this.page.getByRole('radio', { name: text, exact: true, checked: true });
    const another = this.id('question-text').filter({ hasNotText: question.text });
    await expect(picked.or(another).first()).toBeVisible();
    return question;
  }

  /** Finish, and yes to the question about blanks. */
  finishEarly() {
    return this.tap('finish', 'confirm');
  }

  async next() {
    await this.tap('next');
    await expect(this.id('explanation')).toBeHidden();
  }

  /** Answers in a row, in any mode: "+" rightly and "-" wrongly. Gives the questions' ids. */
  async play(pattern) {
    const ids = [];
    for (const sign of pattern) {
      if (await this.id('explanation').isVisible()) {
        await this.next();
      }
      ids.push((await this.answer(sign === '+')).id);
    }
    return ids;
  }

  /** From Home to the Result of a whole exam. */
  async sitExam(pattern) {
    await this.tap('tile-exam', 'start');
    const ids = await this.play(pattern);
    await this.tap('finish');
    await expect(this.id('result-headline')).toBeVisible();
    return ids;
  }

  /** From Home through a Training stage, and back. */
  async train(topicId, pattern) {
    await this.tap('tile-training', `stage-${topicId}`);
    await this.play(pattern);
    await ((await this.id('all-answered').isVisible()) ? this.tap('finish') : this.finishEarly());
    await this.tap('go-home');
  }

  async writeNote(text) {
    await this.tap('note');
    await this.id('note-input').fill(text);
    await this.tap('note-save');
    await expect(this.id('sheet')).toBeHidden();
  }

  /** Catches links on their way to the browser, which must never request them. */
  async catchLinks() {
    await this.page.evaluate(() => {
      window.opened = [];
      window.open = url => window.opened.push(url);
    });
    return () => this.page.evaluate(() => window.opened);
  }

  async catchReports() {
    await this.page.evaluate(() => {
      window.reported = [];
      window.services.crashReporter.report = (_, area) => window.reported.push(area);
    });
    return () => this.page.evaluate(() => window.reported);
  }

  query(sql) {
    return this.page.evaluate(
      async text => (await window.services.openDatabase()).query(text),
      sql,
    );
  }

  write(statements) {
    return this.page.evaluate(
      async all => (await window.services.openDatabase()).batch(all),
      statements,
    );
  }

  setDiskFull(isFull) {
    return this.page.evaluate(shouldFail => {
      window.addToStore ??= IDBObjectStore.prototype.add;
      IDBObjectStore.prototype.add = shouldFail
        ? () => {
            throw new DOMException('The disk is full', 'QuotaExceededError');
          }
        : window.addToStore;
    }, isFull);
  }

  /** Sends the app to the background, or brings it back. */
  setVisible(isVisible) {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isVisible ? 'visible' : 'hidden',
    );
  }
}

export const test = base.extend({
  /** Any error or warning in the page's console fails the test. */
  app: async ({ page }, provide) => {
    const problems = [];
    page.on('pageerror', error => problems.push(String(error)));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await page.clock.install({ time: new Date('2027-03-10T09:00:00Z') });
    const app = new App(page);
    await provide(app);
    expect(problems.filter(text => !app.expectedProblems.some(known => known.test(text)))).toEqual(
      [],
    );
  },
});

export { expect };
