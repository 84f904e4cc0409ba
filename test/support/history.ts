import { insertions } from '../../src/db/sql';
import { idsOf } from '../../src/domain/lists';
import { shuffled } from '../../src/domain/random';
import { toInstant } from '../../src/domain/time';
import { HOUR } from './time';

const MARATHON = { kind: 'marathon', topicIds: [], count: 100, shuffle: true };

/**
 * The statements that give an installed bank a long-time user's history. They name only the
 * columns of the first format, so that the benchmark can seed any release.
 */
export function seedHistory(bank, { exams, marathons = 0, mistakes = 0, favourites = 0 }, random) {
  const categoryId = bank.categories[0].id;
  const pool = bank.questions.filter(
    question => (question.categoryId ?? categoryId) === categoryId,
  );
  const sample = count => shuffled(pool, random).slice(0, count);
  const insert = (table, rows) => insertions(`INSERT INTO ${table}`, rows);

  function pastAttempt(index) {
    const isExam = index >= marathons;
    const request = isExam ? { kind: 'exam' } : MARATHON;
    const questions = sample(isExam ? bank.examQuestionCount : MARATHON.count);
    const [attemptId, at] = [
      crypto.randomUUID(),
      toInstant(Date.now() - (exams + marathons - index) * HOUR),
    ];
    const answers = questions.map(({ id, topicId, options, correctIndex }) => {
      const chosenIndex = random() < 0.7 ? correctIndex : 0;
      const pick = {
        chosenIndex,
        chosenText: options[chosenIndex],
        isCorrect: chosenIndex === correctIndex,
      };
      return { ...pick, attemptId, questionId: id, topicId, answeredAt: at, effect: 'none' };
    });
    const [total, correct] = [answers.length, answers.filter(answer => answer.isCorrect).length];
    const attempt = {
      id: attemptId,
      mode: request.kind,
      categoryId,
      bankVersion: bank.version,
      startedAt: at,
      finishedAt: at,
      lastActionAt: at,
      state: 'finished',
      total,
      correct,
      passed: isExam ? total - correct <= bank.examMaxErrors : null,
      position: 0,
      elapsedMs: 0,
    };
    return [
      ...insert('attempts', [attempt]),
      ...insert('attemptPlans', [{ attemptId, request, questionIds: idsOf(questions) }]),
      ...insert('attemptAnswers', answers),
    ];
  }

  const progress = sample(pool.length).map(({ id, options }, index) => ({
    questionId: id,
    timesSeen: 10,
    timesCorrect: 5 + (index % 5),
    lastResult: index < mistakes && index % 2 === 0 ? 'wrong' : 'correct',
    isInMistakes: index < mistakes,
    correctStreak: index < mistakes ? index % 2 : 2,
    lastWrongText: options[0],
  }));
  const addedAt = toInstant(Date.now());
  return [
    ...Array.from({ length: exams + marathons }, (_, index) => pastAttempt(index)).flat(),
    ...insert('questionProgress', progress),
    ...insert(
      'favourites',
      sample(favourites).map(({ id }) => ({ questionId: id, addedAt })),
    ),
  ];
}
