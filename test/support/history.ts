import { putAttempt, putPicks, putPlan } from '../../src/db/attempts';
import { insertions, putRows } from '../../src/db/sql';
import { idsOf } from '../../src/domain/lists';
import { UNSEEN } from '../../src/domain/progress/progress';
import { endAttempt, openAttempt, withPick } from '../../src/domain/quiz/attempt';
import { shuffled } from '../../src/domain/random';
import { toInstant } from '../../src/domain/time';
import { HOUR } from './time';

/** The statements that give an installed bank a long-time user's history. */
export function seedHistory(bank, { exams, marathons = 0, mistakes = 0, favourites = 0 }, random) {
  const categoryId = bank.categories[0].id;
  const pool = bank.questions.filter(
    question => (question.categoryId ?? categoryId) === categoryId,
  );
  const sample = count => shuffled(pool, random).slice(0, count);

  const progressById = new Map(
    sample(pool.length).map(({ id, options }, index) => [
      id,
      {
        ...UNSEEN,
        timesSeen: 10,
        timesCorrect: 5 + (index % 5),
        lastResult: index < mistakes && index % 2 === 0 ? 'wrong' : 'correct',
        lastWording: 'plain',
        isInMistakes: index < mistakes,
        correctStreak: index < mistakes ? index % 2 : 2,
        lastWrongText: options[0],
      },
    ]),
  );

  function pastAttempt(index) {
    const isExam = index < exams;
    const questions = sample(isExam ? bank.examQuestionCount : 100);
    const request = isExam
      ? { kind: 'exam' }
      : { kind: 'marathon', topicIds: [], count: 100, shuffle: true };
    const now = toInstant(Date.now() - (exams + marathons - index) * HOUR);
    const questionIds = idsOf(questions);
    let attempt = openAttempt(
      { id: crypto.randomUUID(), bank, categoryId, request, questionIds, wordings: [], seed: 0 },
      now,
    );
    for (const question of questions) {
      attempt = withPick(attempt, question, random() < 0.7 ? question.correctIndex : 0, now);
    }
    const picks = [...attempt.answers.values()].map(answer => ({
      answer: { ...answer, effect: 'none' },
    }));
    return [
      ...putAttempt(endAttempt(attempt, 'finished', now)),
      ...putPlan(attempt),
      ...putPicks(attempt, picks),
    ];
  }

  const addedAt = toInstant(Date.now());
  return [
    ...Array.from({ length: exams + marathons }, (_, index) => pastAttempt(index)).flat(),
    ...insertions(
      'REPLACE INTO questionProgress',
      [...progressById].map(([questionId, progress]) => ({ questionId, ...progress })),
    ),
    ...putRows(
      'favourites',
      sample(favourites).map(({ id }) => ({ questionId: id, addedAt })),
    ),
  ];
}
