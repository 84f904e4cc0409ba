import { nextVersionOf } from '../../dev/banks/nextVersion';
import { edited, fullBank } from '../../test/support/banks';
import { Phone } from '../../test/support/phone';
import { ENGINES } from '../../test/support/sqlite';
import { HOUR, MINUTE } from '../../test/support/time';
import realBank from '../assets/bank.json';
import { deleteEndedAttempts } from '../db/attempts';
import { setReadMark } from '../db/law';
import { resetMistakes } from '../db/mistakes';
import { readStatistics } from '../db/statistics';
import { nextStepOf } from '../domain/progress/nextStep';
import { readinessOf } from '../domain/progress/readiness';
import { retryRequest } from '../domain/quiz/attempt';
import { seededRandom } from '../domain/random';
import { attemptInProgress } from './quiz';

const stepOf = async phone =>
  nextStepOf(await phone.overview(), attemptInProgress(phone.quiz.getState()));
const readinessIn = async (phone, categoryId) => readinessOf(await phone.overview(categoryId));
const marksOf = async phone => (await phone.overview()).tickets.map(({ passed }) => passed);

async function sitTicket(phone, number, pattern) {
  await phone.begin({ kind: 'ticket', number });
  await phone.play(pattern);
  await phone.quiz.finish();
}

describe.each(ENGINES)('on %s', (_, open) => {
  let phone;
  beforeEach(async () => {
    phone = await Phone.start({ open, bank: fullBank() });
    for (const number of [1, 2, 1]) {
      expect((await readinessIn(phone)).isReady).toBe(false);
      await sitTicket(phone, number, '+++++');
    }
  });

  test('three passes with every question known make the user ready, in any category', async () => {
    for (const categoryId of ['smoothbore', 'rifled']) {
      expect(await readinessIn(phone, categoryId)).toMatchObject({
        total: 10,
        known: 10,
        isReady: true,
      });
    }
  });

  test('passes do not carry over to a category whose exam is different', async () => {
    const topics = fullBank().topics.map(topic => ({ ...topic, extra: topic.id === 'shotguns' }));
    await phone.relaunch(edited(fullBank(), {}, { topics }));
    expect(await readinessIn(phone, 'rifled')).toMatchObject({
      total: 12,
      unseen: 2,
      conditions: { passed: false },
    });
    expect((await readinessIn(phone)).isReady).toBe(true);
  });

  test("a ticket's mark is its latest result, and Retry repeats the ticket", async () => {
    await sitTicket(phone, 2, '--+++');
    await phone.begin(retryRequest(phone.attempt));
    expect(phone.attempt).toMatchObject({
      mode: 'exam',
      questionIds: fullBank().tickets[1].questionIds,
    });
    await phone.leave();
    expect(await marksOf(phone)).toEqual([true, false]);
    expect((await readStatistics(phone.db, 'smoothbore', null)).exams).toHaveLength(4);
  });

  test('after Reset mistakes a missed question is still shaky, and its stage is the next step', async () => {
    await sitTicket(phone, 2, '++++-');
    expect(await stepOf(phone)).toMatchObject({ kind: 'mistakes', count: 1 });
    await phone.db.batch(resetMistakes());
    expect(await readinessIn(phone)).toMatchObject({ known: 9, shaky: 1, isReady: false });
    expect(await stepOf(phone)).toMatchObject({ kind: 'stage', number: 2 });
  });

  test('after Reset statistics the questions stay known, and the tickets are to be sat again', async () => {
    await phone.db.batch(deleteEndedAttempts());
    expect((await readinessIn(phone)).conditions).toEqual({
      seen: true,
      firm: true,
      passed: false,
    });
    expect(await stepOf(phone)).toMatchObject({ kind: 'ticket', number: 1 });
  });

  test('an update that replaces a question makes it new, and unmarks its ticket', async () => {
    await phone.relaunch(nextVersionOf(fullBank()));
    expect(await readinessIn(phone)).toMatchObject({ total: 10, unseen: 1, isReady: false });
    expect(await marksOf(phone)).toEqual([null, true]);
  });
});

test.each([0, 10, 20, 30, 40])(
  'a candidate who misses %i%% at first and only takes the next step becomes ready',
  async missPercent => {
    const phone = await Phone.start({ bank: realBank });
    const random = seededRandom(missPercent);
    const timesAsked = {};

    /** Each time a question is asked, the chance of missing it halves. */
    function signFor(id) {
      timesAsked[id] = (timesAsked[id] ?? 0) + 1;
      return random() < missPercent / 100 / 2 ** (timesAsked[id] - 1) ? '-' : '+';
    }

    async function take(step) {
      if (step.kind === 'reading') {
        const provision = realBank.provisions.find(({ id }) => id === step.provisionId);
        return phone.db.batch(setReadMark(provision, true, phone.now));
      }
      await (step.kind === 'resume' ? phone.resume() : phone.begin(step.request));
      expect(phone.attempt.state).toBe('inProgress');
      const blanks = phone.attempt.questionIds.slice(phone.attempt.answers.size);
      const isInterrupted = random() < 0.1;
      await phone.play(blanks.slice(0, isInterrupted ? 1 : undefined).map(signFor));
      await (isInterrupted ? phone.relaunch() : phone.quiz.finish());
    }

    let steps = 0;
    while (!(await readinessIn(phone)).isReady) {
      expect(++steps).toBeLessThan(3 * realBank.questions.length);
      await take(await stepOf(phone));
      // An evening is eight steps.
      phone.time += steps % 8 === 0 ? 23 * HOUR : 7 * MINUTE;
    }
    expect(Object.keys(timesAsked)).toHaveLength((await readinessIn(phone)).total);
  },
);
