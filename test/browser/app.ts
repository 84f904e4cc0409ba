import { test as base, expect } from '@playwright/test';
import realBank from '../../src/assets/bank.json';

const AFTER_DOUBLE_TAP_MS = 300;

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

  /** Waits until the rows whose test ids start with the prefix are exactly these, in this order. */
  async expectRows(prefix, ids) {
    const rows = this.id(new RegExp(`^${prefix}-`));
    await expect
      .poll(() => rows.evaluateAll(nodes => nodes.map(node => node.dataset.testid)))
      .toEqual(ids.map(id => `${prefix}-${id}`));
  }

  pass(ms) {
    return this.page.clock.fastForward(ms);
  }

  async tap(...testIds) {
    for (const testId of testIds) {
      await this.pass(AFTER_DOUBLE_TAP_MS);
      await this.id(testId).click();
    }
  }

  async currentQuestion() {
    const text = await this.id('question-text').textContent();
    const [option] = await this.optionTexts();
    return this.bank.questions.find(
      question => question.text === text && question.options.includes(option),
    );
  }

  /** Answers the question on screen, waits until the app shows it as stored, and gives it. */
  async answer(isRight) {
    const question = await this.currentQuestion();
    const text = question.options.find((_, index) => (index === question.correctIndex) === isRight);
    await this.pass(AFTER_DOUBLE_TAP_MS);
    const title = this.page.getByRole('heading');
    const position = await title.textContent();
    await this.option(text).click();
    const picked = this.page.getByRole('radio', { name: text, exact: true, checked: true });
    await expect(picked.or(title.filter({ hasNotText: position }))).toBeVisible();
    return question;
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
    await this.tap('finish', 'go-home');
  }

  async writeNote(text) {
    await this.tap('note');
    await this.id('note-input').fill(text);
    await this.tap('note-save');
    await expect(this.id('sheet')).toBeHidden();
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
