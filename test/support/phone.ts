import { readMistakes } from '../../src/db/mistakes';
import { readStandings } from '../../src/db/progress';
import { seededRandom } from '../../src/domain/random';
import { toInstant } from '../../src/domain/time';
import { launchRuntime } from '../../src/store/runtime';
import { createSettingsStore } from '../../src/store/settings';
import { smallBank } from './banks';
import { openCurrentSqlite } from './sqlite';

/** The app below its screens, on real SQLite, with a clock that the test moves. */
export class Phone {
  time = Date.parse('2027-03-10T09:00:00Z');
  stored = new Map();
  reports = [];

  static async start({ open = openCurrentSqlite, bank = smallBank(), file, ...services } = {}) {
    const phone = new Phone();
    let ids = 0;
    phone.driver = await open(file);
    phone.services = {
      openDatabase: async () => phone.driver,
      keyValues: {
        getItem: async key => phone.stored.get(key) ?? null,
        setItem: async (key, value) => phone.stored.set(key, value),
        removeItem: async key => phone.stored.delete(key),
      },
      crashReporter: { report: (error, area) => phone.reports.push({ error, area }) },
      clock: { now: () => phone.time },
      random: seededRandom(7),
      newId: () => `attempt-${++ids}`,
      ...services,
    };
    await phone.relaunch(bank);
    return phone;
  }

  /** A kill and a new launch, of an app that may now bundle another bank. */
  async relaunch(bank = this.bundled) {
    this.bundled = bank;
    const services = { ...this.services, bundledBank: { version: bank.version, read: () => bank } };
    Object.assign(
      this,
      await launchRuntime(services, createSettingsStore(services.keyValues), () => {}),
    );
    await this.db.exclusively(async () => {});
  }

  get now() {
    return toInstant(this.time);
  }

  get attempt() {
    return this.quiz.getState().sitting?.attempt;
  }

  get question() {
    return this.quiz.getState().sitting.question;
  }

  async begin(request, categoryId = 'smoothbore') {
    const hasBegun = await this.quiz.start(request, categoryId, this.bank.getState());
    await this.quiz.setPresence('onScreen');
    return hasBegun;
  }

  /** Answers in a row: "+" rightly and "-" wrongly. Gives the questions' ids. */
  async play(pattern) {
    const ids = [];
    for (const sign of pattern) {
      if (this.attempt.answers.has(this.question.id)) {
        await this.quiz.next();
      }
      const { question } = this;
      await this.quiz.pick(
        question,
        (question.correctIndex + Number(sign === '-')) % question.options.length,
      );
      ids.push(question.id);
    }
    return ids;
  }

  /** A whole attempt over the given questions. */
  async sit(questionIds, pattern, mode = 'training') {
    await this.begin({ kind: 'set', mode, questionIds });
    await this.play(pattern);
    await this.quiz.finish();
  }

  async progressOf(questionId) {
    return (await readStandings(this.db, [questionId]))[0].progress;
  }

  /** The streak of each mistake, by its id. */
  async streaks(categoryId = 'smoothbore') {
    const mistakes = await readMistakes(this.db, categoryId);
    return Object.fromEntries(mistakes.map(({ id, correctStreak }) => [id, correctStreak]));
  }
}
