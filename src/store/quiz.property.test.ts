import fc from 'fast-check';
import { edited, fullBank } from '../../test/support/banks';
import { Phone } from '../../test/support/phone';
import { DAY, HOUR, MINUTE, SECOND } from '../../test/support/time';
import { readDueRechecks, removeMistake, resetMistakes, restoreMistake } from '../db/mistakes';

const IDS = ['a1', 'a2', 'a3'];
const MODES = ['exam', 'training', 'marathon', 'topics', 'mistakes', 'favourites'];
const LIMIT = 20 * MINUTE;

const dayOf = time => Math.floor((time - new Date(time).getTimezoneOffset() * MINUTE) / DAY);
const KEYS = { plain: 0, exam: 1 };
const NO_WAIT = { clearedAt: null, recheckedAt: null };

/** The rules as plainly as they can be put, with no database, queue or stopwatch. */
class Model {
  standing = Object.fromEntries(
    IDS.map(id => [
      id,
      { seen: 0, right: 0, misses: 0, streak: 0, isMistake: false, wording: null, ...NO_WAIT },
    ]),
  );
  attempts = [];

  get live() {
    return this.attempts.find(({ state }) => state === 'inProgress');
  }

  isDue(id, now) {
    const { clearedAt, recheckedAt } = this.standing[id];
    if (recheckedAt) {
      return dayOf(now) - dayOf(recheckedAt) >= 3;
    }
    return clearedAt !== null && dayOf(now) > dayOf(clearedAt) && now - clearedAt >= 6 * HOUR;
  }

  count(id, { index, at }, wording) {
    const it = this.standing[id];
    Object.assign(it, { seen: it.seen + 1, wording });
    if (index !== KEYS[wording]) {
      Object.assign(it, { streak: 0, misses: it.misses + 1, isMistake: true }, NO_WAIT);
      return;
    }
    it.right++;
    it.streak++;
    if (it.isMistake && it.streak === 2) {
      Object.assign(it, { isMistake: false, clearedAt: at });
    } else if (this.isDue(id, at)) {
      Object.assign(it, it.misses >= 3 && !it.recheckedAt ? { recheckedAt: at } : NO_WAIT);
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
        Object.entries(live.picks).forEach(([id, pick]) => this.count(id, pick, live.wordings[id]));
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
    const wordingFor = id =>
      mode === 'exam' || model.standing[id].wording === 'plain' ? 'exam' : 'plain';
    model.attempts.push({
      wordings: Object.fromEntries(IDS.map(id => [id, wordingFor(id)])),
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
    await phone.resume();
  },
  async pick(phone, model, { mode, position, slip }) {
    await STEPS[model.live ? 'resume' : 'start'](phone, model, { mode });
    const { picks, isStudy, wordings } = model.live;
    const id = IDS[position];
    const index = (KEYS[wordings[id]] + slip) % 3;
    if (!(isStudy && picks[id])) {
      picks[id] = { index, at: phone.time };
      if (isStudy) {
        model.count(id, picks[id], wordings[id]);
      }
    }
    await phone.quiz.goTo(position);
    await phone.pick(index);
  },
  async finish(phone, model) {
    const { mode, picks = {} } = model.live ?? {};
    model.end(mode === 'exam' || Object.keys(picks).length > 0 ? 'finished' : 'abandoned');
    await Promise.all([phone.quiz.finish(), phone.quiz.finish()]);
  },
  async leave(phone, model) {
    Object.assign(model.live ?? {}, { isOpen: false });
    if (model.live && Object.keys(model.live.picks).length === 0) {
      model.end('abandoned');
    }
    await phone.leave();
  },
  async kill(phone, model) {
    Object.assign(model.live ?? {}, { isOpen: false });
    await phone.relaunch();
  },
  /** One that changes an answer's meaning, or else only an explanation. */
  async update(phone, model, { position, slip }) {
    const { id, revision = 0, explanation } = phone.bundled.questions[position];
    Object.assign(model.live ?? {}, { isOpen: false });
    if (slip > 0) {
      model.end('abandoned');
      model.standing[id].streak = 0;
    }
    const edit = slip > 0 ? { revision: revision + 1 } : { explanation: `${explanation}.` };
    await phone.relaunch(edited(phone.bundled, { [id]: edit }));
  },
  async wait(phone, model, { duration }) {
    phone.time += duration;
    if (model.live?.isOpen) {
      model.live.elapsed += duration;
    }
    model.checkTime(phone.time);
    await phone.quiz.tick();
  },
  async remove(phone, model, { position, slip }) {
    const id = IDS[position];
    const correctStreak = (await phone.streaks())[id];
    if (correctStreak !== undefined) {
      await phone.db.batch(removeMistake({ id }));
      if (slip === 0) {
        await phone.db.batch(restoreMistake({ id, correctStreak }));
      } else {
        Object.assign(model.standing[id], { isMistake: false, streak: 0 });
      }
    }
  },
  async reset(phone, model) {
    IDS.forEach(id =>
      Object.assign(model.standing[id], { isMistake: false, streak: 0, misses: 0 }, NO_WAIT),
    );
    await phone.db.batch(resetMistakes());
  },
};

async function expectAgreement(phone, model) {
  for (const id of IDS) {
    const { seen, right, streak, isMistake, wording } = model.standing[id];
    expect(await phone.progressOf(id)).toMatchObject({
      lastWording: wording,
      timesSeen: seen,
      timesCorrect: right,
      correctStreak: streak,
      isInMistakes: isMistake,
    });
  }
  const due = IDS.filter(id => model.isDue(id, phone.time));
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
    slip: fc.constantFrom(0, 0, 0, 0, 1, 2),
    duration: fc.constantFrom(
      5 * SECOND,
      11 * MINUTE,
      LIMIT,
      5 * HOUR,
      13 * HOUR,
      DAY,
      25 * HOUR,
      2 * DAY,
    ),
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
  [
    'wordings alternate and re-checks fall due across kills, updates and midnights',
    ['start', 'finish', 'finish', 'finish', 'wait', 'wait', 'wait', 'kill', 'update'],
  ],
])('%s', async (_, kinds) => {
  const property = fc.asyncProperty(historiesOf(kinds), async history => {
    const phone = await Phone.start({ bank: fullBank({ examTimeLimitSec: LIMIT / SECOND }) });
    const model = new Model();
    for (const step of history) {
      await STEPS[step.kind](phone, model, step);
      await expectAgreement(phone, model);
    }
  });
  await fc.assert(property, { seed: 20270107, numRuns: 40 });
});
