import { readFullQuestion } from '../../src/db/fullQuestion';
import { readMistakes } from '../../src/db/mistakes';
import { readOverview } from '../../src/db/overview';
import { readProgress } from '../../src/db/progress';
import { wordingOf } from '../../src/domain/bank/wording';
import { currentIdOf, wordingIn } from '../../src/domain/quiz/attempt';
import { seededRandom } from '../../src/domain/random';
import { toInstant } from '../../src/domain/time';
import { launchRuntime } from '../../src/store/runtime';
import { createSettingsStore } from '../../src/store/settings';
import { smallBank } from './banks';
import { openCurrentSqlite } from './sqlite';

/** The app below its screens, on real SQLite, with a clock that the test moves. */
export class Phone {
  time = Date.parse('2027-03-10T09:00:00Z');
  /** How far the wall clock has been set from the true time. */
  clockError = 0;
  /** How long the monotonic clock has slept. */
  slept = 0;
  stored = new Map();
  reports = [];

  /** A phone on which the app has not been launched yet. */
  static create({ open = openCurrentSqlite, bank = smallBank(), file, ...services } = {}) {
    const phone = new Phone();
    const drivers = new Map();
    let ids = 0;
    phone.services = {
      async openDatabase(name) {
        drivers.set(name, drivers.get(name) ?? (await open(name ? undefined : file)));
        return (phone.driver = drivers.get(name));
      },
      keyValues: {
        getMany: async keys =>
          Object.fromEntries(keys.map(key => [key, phone.stored.get(key) ?? null])),
        setItem: async (key, value) => phone.stored.set(key, value),
        removeItem: async key => phone.stored.delete(key),
      },
      crashReporter: { report: (error, area) => phone.reports.push({ error, area }) },
      clock: { now: () => phone.time + phone.clockError, uptime: () => phone.time - phone.slept },
      random: seededRandom(7),
      newId: () => `${file ? 'later' : 'attempt'}-${++ids}`,
      ...services,
    };
    phone.bundle(bank);
    return phone;
  }

  static async start(options) {
    const phone = Phone.create(options);
    await phone.relaunch();
    return phone;
  }

  bundle(bank) {
    this.bundled = bank;
    this.services.bundledBank = { version: bank.version, read: () => bank };
  }

  /** A kill and a new launch, of an app that may now bundle another bank. */
  async relaunch(bank = this.bundled) {
    this.bundle(bank);
    const { services } = this;
    Object.assign(
      this,
      await launchRuntime(services, createSettingsStore(services.keyValues), () => {}),
    );
    await this.db.exclusively(async () => {});
  }

  get now() {
    return toInstant(this.services.clock.now());
  }

  get attempt() {
    return this.quiz.getState().attempt;
  }

  get questionId() {
    return currentIdOf(this.attempt);
  }

  /** The question on screen. */
  question() {
    return readFullQuestion(this.db, this.questionId);
  }

  async pick(optionIndex) {
    await this.quiz.pick(await this.question(), optionIndex);
  }

  async resume() {
    await this.quiz.resume();
    this.stopwatch.setPresence('onScreen');
  }

  leave() {
    return this.quiz.leave(this.attempt?.id ?? '');
  }

  async begin(request, categoryId = 'smoothbore') {
    const hasBegun = await this.quiz.start(request, categoryId, this.bank.getState());
    this.stopwatch.setPresence('onScreen');
    return hasBegun;
  }

  /** Answers in a row: "+" rightly and "-" wrongly. Gives the questions' ids. */
  async play(pattern) {
    const ids = [];
    for (const sign of pattern) {
      if (this.attempt.answers.has(this.questionId)) {
        await this.quiz.next();
      }
      const question = await this.question();
      const { correctIndex, options } = wordingOf(question, wordingIn(this.attempt, question.id));
      await this.quiz.pick(question, (correctIndex + Number(sign === '-')) % options.length);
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
    return (await readProgress(this.db, [questionId]))[0].progress;
  }

  overview(categoryId = 'smoothbore') {
    return readOverview(this.db, categoryId, this.now);
  }

  /** The streak of each mistake, by its id. */
  async streaks(categoryId = 'smoothbore') {
    const mistakes = await readMistakes(this.db, categoryId);
    return Object.fromEntries(mistakes.map(({ id, correctStreak }) => [id, correctStreak]));
  }
}
