import fc from 'fast-check';
import { smallBank } from '../../test/support/banks';
import { Phone } from '../../test/support/phone';
import { DAY, HOUR, MINUTE, SECOND } from '../../test/support/time';
import { readDueRechecks, removeMistake, resetMistakes, restoreMistake } from '../db/mistakes';

const IDS = ['a1', 'a2', 'a3'];
const MODES = ['exam', 'training', 'marathon', 'topics', 'mistakes', 'favourites'];
const LIMIT = 20 * MINUTE;

/** The rules as plainly as they can be put, with no database, queue or stopwatch. */
class Model {
  standing = Object.fromEntries(
    IDS.map(id => [id, { seen: 0, right: 0, streak: 0, isMistake: false, clearedAt: null }]),
  );
  attempts = [];

  get live() {
    return this.attempts.find(({ state }) => state === 'inProgress');
  }

  count(id, { index, at }) {
    const it = this.standing[id];
    it.seen++;
    if (index !== 0) {
      Object.assign(it, { streak: 0, isMistake: true, clearedAt: null });
      return;
    }
    it.right++;
    it.streak++;
    if (it.isMistake && it.streak === 2) {
      Object.assign(it, { isMistake: false, clearedAt: at });
    } else if (at - it.clearedAt >= DAY) {
      it.clearedAt = null;
    }
  }

  end(state) {
    const { live } = this;
    if (live) {
      live.state = state;
      if (live.mode === 'exam' && state !== 'abandoned') {
        IDS.forEach(id => (live.picks[id] ??= { index: null }));
      }
      if (!live.isStudy) {
        Object.entries(live.picks).forEach(([id, pick]) => this.count(id, pick));
      }
    }
  }

  checkTime(now) {
    if (now - this.live?.actedAt > DAY) {
      this.end('abandoned');
    } else if (this.live?.mode === 'exam' && this.live.elapsed >= LIMIT) {
      this.end('timedOut');
    }
  }
}

/** Each step acts on the app and on the model alike. */
const STEPS = {
  async start(phone, model, { mode }) {
    model.end('abandoned');
    const isStudy = mode === 'training' || mode === 'mistakes';
    model.attempts.push({
      mode,
      isStudy,
      state: 'inProgress',
      picks: {},
      elapsed: 0,
      actedAt: phone.time,
      isOpen: true,
    });
    await phone.begin({ kind: 'set', mode, questionIds: IDS });
  },
  async resume(phone, model) {
    Object.assign(model.live ?? {}, { isOpen: true, actedAt: phone.time });
    await phone.quiz.resume();
    await phone.quiz.setPresence('onScreen');
  },
  async pick(phone, model, { mode, position, index }) {
    await STEPS[model.live ? 'resume' : 'start'](phone, model, { mode });
    const { picks, isStudy } = model.live;
    const id = IDS[position];
    if (!(isStudy && picks[id])) {
      picks[id] = { index, at: phone.time };
      if (isStudy) {
        model.count(id, picks[id]);
      }
    }
    await phone.quiz.goTo(position);
    await phone.quiz.pick(phone.question, index);
  },
  async finish(phone, model) {
    model.end('finished');
    await Promise.all([phone.quiz.finish(), phone.quiz.finish()]);
  },
  async leave(phone, model) {
    Object.assign(model.live ?? {}, { isOpen: false });
    if (model.live?.isStudy && Object.keys(model.live.picks).length === 0) {
      model.end('abandoned');
    }
    await phone.quiz.setPresence('closed');
  },
  async kill(phone, model) {
    Object.assign(model.live ?? {}, { isOpen: false });
    await phone.relaunch();
  },
  async wait(phone, model, { duration }) {
    phone.time += duration;
    if (model.live?.isOpen) {
      model.live.elapsed += Math.max(0, duration);
    }
    model.checkTime(phone.time);
    await phone.quiz.tick();
  },
  async remove(phone, model, { position, index }) {
    const id = IDS[position];
    const correctStreak = (await phone.streaks())[id];
    if (correctStreak !== undefined) {
      await phone.db.batch(removeMistake({ id }));
      if (index === 0) {
        await phone.db.batch(restoreMistake({ id, correctStreak }));
      } else {
        Object.assign(model.standing[id], { isMistake: false, streak: 0 });
      }
    }
  },
  async reset(phone, model) {
    IDS.forEach(id =>
      Object.assign(model.standing[id], { isMistake: false, streak: 0, clearedAt: null }),
    );
    await phone.db.batch(resetMistakes());
  },
};

async function expectAgreement(phone, model) {
  for (const id of IDS) {
    const { seen, right, streak, isMistake } = model.standing[id];
    expect(await phone.progressOf(id)).toMatchObject({
      timesSeen: seen,
      timesCorrect: right,
      correctStreak: streak,
      isInMistakes: isMistake,
    });
  }
  const due = IDS.filter(id => phone.time - (model.standing[id].clearedAt ?? Infinity) >= DAY);
  expect((await readDueRechecks(phone.db, 'smoothbore', phone.now)).sort()).toEqual(due);

  const attempts = await phone.db.query('SELECT id, state FROM attempts ORDER BY length(id), id');
  const answers = await phone.db.query('SELECT * FROM attemptAnswers');
  const pickIn = (attemptId, id) =>
    answers.find(row => row.attemptId === attemptId && row.questionId === id)?.chosenIndex;
  expect(attempts.map(attempt => [attempt.state, IDS.map(id => pickIn(attempt.id, id))])).toEqual(
    model.attempts.map(({ state, picks }) => [state, IDS.map(id => picks[id]?.index)]),
  );
}

function historiesOf(kinds) {
  const step = fc.record({
    kind: fc.constantFrom(...kinds, ...kinds.map(() => 'pick')),
    mode: fc.constantFrom('exam', ...MODES),
    position: fc.nat(IDS.length - 1),
    index: fc.constantFrom(0, 0, 0, 0, 1, 2),
    duration: fc.constantFrom(5 * SECOND, 11 * MINUTE, LIMIT, 13 * HOUR, DAY, 25 * HOUR, -HOUR),
  });
  return fc.array(step, { minLength: 30, maxLength: 70 });
}

test.each([
  [
    'no pick is lost or counted twice',
    ['start', 'resume', 'finish', 'leave', 'kill', 'wait', 'wait'],
  ],
  [
    'the streak rule holds in every mode',
    ['start', 'finish', 'finish', 'finish', 'wait', 'remove', 'remove', 'reset'],
  ],
])('%s', async (_, kinds) => {
  const property = fc.asyncProperty(historiesOf(kinds), async history => {
    const phone = await Phone.start({ bank: smallBank({ examTimeLimitSec: LIMIT / SECOND }) });
    const model = new Model();
    for (const step of history) {
      await STEPS[step.kind](phone, model, step);
      await expectAgreement(phone, model);
    }
  });
  await fc.assert(property, { seed: 20270107, numRuns: 60 });
});
