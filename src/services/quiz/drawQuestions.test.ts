import { fullBank } from '../../../test/support/banks';
import { Phone } from '../../../test/support/phone';
import { ENGINES } from '../../../test/support/sqlite';
import { DAY } from '../../../test/support/time';
import realBank from '../../assets/bank.json';
import { setStar } from '../../db/favourites';
import { readMistakes } from '../../db/mistakes';
import { idsOf } from '../../domain/lists';
import { retryRequest } from '../../domain/quiz/attempt';

describe.each(ENGINES)('on %s', (_, open) => {
  let phone;
  beforeEach(async () => {
    phone = await Phone.start({ open });
  });

  const draw = async (...args) =>
    (await phone.begin(...args)) ? [...phone.attempt.questionIds] : [];
  const drawRound = async scope => (await draw({ kind: 'round', scope })).sort();

  test('exams of the real bank reach all of the list, and nothing beyond it', async () => {
    phone = await Phone.start({ open, bank: realBank });
    const seen = new Set();
    for (let exam = 0; exam < 150; exam++) {
      const ids = await draw({ kind: 'exam' }, 'rifled');
      expect(new Set(ids).size).toBe(10);
      ids.forEach(id => seen.add(id));
    }
    const isExtra = ({ topicId }) => realBank.topics.find(({ id }) => id === topicId).extra;
    expect(seen).toEqual(new Set(idsOf(realBank.questions.filter(each => !isExtra(each)))));
  });

  test('exams ask the exam wording, and other modes the one not answered last', async () => {
    phone = await Phone.start({ open, bank: fullBank() });
    const asked = [];
    for (const mode of ['training', 'topics', 'exam', 'mistakes', 'exam']) {
      await phone.sit(['a1', 's1'], '--', mode);
      asked.push(phone.attempt.wordings.join());
    }
    expect(asked).toEqual(['plain', 'exam', 'exam', 'plain', 'exam'].map(kind => `${kind},plain`));
    await phone.sit(['a1'], '+');
    expect((await readMistakes(phone.db, 'smoothbore'))[0]).toMatchObject({
      text: 'Ticket text of a1:',
      lastWrongText: 'Also false for a1',
    });
  });

  test('a stage holds what is not yet correct, or everything once all is', async () => {
    await phone.sit(['a1', 'a2', 'a3'], '+-+');
    expect(await draw({ kind: 'stage', topicId: 'law' })).toEqual(['a2', 'a4']);
    await phone.play('++');
    expect(await draw(retryRequest(phone.attempt))).toEqual(['a2', 'a4']);
    expect(await draw({ kind: 'stage', topicId: 'law' })).toEqual(['a1', 'a2', 'a3', 'a4']);
  });

  test.each([
    [['shotguns', 'law'], 99, ['a1', 'a2', 'a3', 'a4', 's1', 's2']],
    [['handling'], 1, Array(5).fill(expect.stringMatching(/^b/))],
    [['shotguns'], 1, ['s1', 's2']],
  ])('an unshuffled marathon over %j clamps a count of %i', async (topicIds, count, ids) => {
    expect(await draw({ kind: 'marathon', topicIds, count, shuffle: false })).toEqual(ids);
  });

  test('an unshuffled marathon draws at random from every topic, and asks in list order', async () => {
    const draws = new Set();
    for (let turn = 0; turn < 20; turn++) {
      const ids = await draw({
        kind: 'marathon',
        topicIds: ['law', 'handling', 'shotguns'],
        count: 5,
        shuffle: false,
      });
      expect(ids).toEqual([...ids].sort());
      expect(ids.join('')).toMatch(/^a.*b.*s.$/);
      draws.add(ids.join());
    }
    expect(draws.size).toBeGreaterThan(15);
  });

  test('Retry draws a shuffled marathon afresh', async () => {
    const first = await draw({
      kind: 'marathon',
      topicIds: ['law', 'handling'],
      count: 5,
      shuffle: true,
    });
    const second = await draw(retryRequest(phone.attempt));
    expect(second).toHaveLength(5);
    expect(second.sort()).not.toEqual(first.sort());
  });

  test("favourites are the category's own and the common ones", async () => {
    await phone.db.batch(['s1', 'r1', 'b2'].flatMap(id => setStar(id, true, phone.now)));
    expect(await draw({ kind: 'favourites' }, 'rifled')).toEqual(['b2', 'r1']);
  });

  test('a round covers the mistakes in its scope', async () => {
    await phone.sit(['a1', 'a3', 'b1', 'b2'], '---+');
    expect(await drawRound({ by: 'all' })).toEqual(['a1', 'a3', 'b1']);
    expect(await drawRound({ by: 'topic', topicId: 'law' })).toEqual(['a1', 'a3']);
    expect(await drawRound({ by: 'provision', provisionId: 'use' })).toEqual(['a1']);
    expect(await drawRound({ by: 'provision', provisionId: null })).toEqual(['b1']);
    expect(await drawRound({ by: 'questions', questionIds: ['a3', 'b2'] })).toEqual(['a3']);
  });

  test('a re-check asks at most twenty questions', async () => {
    phone = await Phone.start({ open, bank: realBank });
    const ids = idsOf(realBank.questions.slice(0, 25));
    for (const sign of '-++') {
      await phone.sit(ids, sign.repeat(25));
    }
    phone.time += 2 * DAY;
    expect(await draw({ kind: 'recheck' })).toHaveLength(20);
  });

  test.each([
    ['10T09:00', '11T00:00'],
    ['10T21:00', '11T03:00'],
  ])(
    'cleared at %s, a question is due at %s, and no earlier answer settles it',
    async (cleared, due) => {
      phone.time = Date.parse(`2027-03-${cleared}`);
      for (const pattern of ['--', '++', '++']) {
        await phone.sit(['a1', 'a2'], pattern);
      }
      phone.time = Date.parse(`2027-03-${due}`) - 1;
      await phone.sit(['a1'], '+');
      expect(await draw({ kind: 'recheck' })).toEqual([]);
      phone.time += 1;
      await phone.sit(['a2'], '+', 'topics');
      expect(await draw({ kind: 'recheck' })).toEqual(['a1']);
      await phone.play('-');
      expect(await phone.streaks()).toEqual({ a1: 0 });
    },
  );
});
