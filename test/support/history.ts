import { putAnswers, putAttempt, putPlan } from '../../src/db/attempts';
import { putProgress } from '../../src/db/progress';
import { putRows } from '../../src/db/sql';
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

  function pastAttempt(index) {
    const isExam = index < exams;
    const questions = sample(isExam ? bank.examQuestionCount : 100);
    const request = isExam
      ? { kind: 'exam' }
      : { kind: 'marathon', topicIds: [], count: 100, shuffle: true };
    const now = toInstant(Date.now() - Math.round(random() * 2000 * HOUR));
    const questionIds = questions.map(({ id }) => id);
    let attempt = openAttempt(
      { id: crypto.randomUUID(), bank, categoryId, request, questionIds, seed: 0 },
      now,
    );
    for (const question of questions) {
      attempt = withPick(attempt, question, random() < 0.7 ? question.correctIndex : 0, now);
    }
    const answers = questions.map(({ id, topicId }) => ({
      ...attempt.answers.get(id),
      topicId,
      effect: 'none',
    }));
    return [
      ...putAttempt(endAttempt(attempt, 'finished', now)),
      ...putPlan(attempt),
      ...putAnswers(attempt.id, answers),
    ];
  }

  const standings = sample(pool.length).map(({ id, options }, index) => ({
    questionId: id,
    progress: {
      ...UNSEEN,
      timesSeen: 10,
      timesCorrect: 5 + (index % 5),
      lastResult: index < mistakes && index % 2 === 0 ? 'wrong' : 'correct',
      isInMistakes: index < mistakes,
      correctStreak: index < mistakes ? index % 2 : 2,
      lastWrongText: options[0],
    },
  }));
  const addedAt = toInstant(Date.now());
  return [
    ...Array.from({ length: exams + marathons }, (_, index) => pastAttempt(index)).flat(),
    ...putProgress(standings),
    ...putRows(
      'favourites',
      sample(favourites).map(({ id }) => ({ questionId: id, addedAt })),
    ),
  ];
}
