import type { Database } from '../../db/database';
import { readFavourites } from '../../db/favourites';
import { readDueRechecks, readMistakeIds, readMistakes } from '../../db/mistakes';
import { readLastWordings, readProgress, readStageQuestions } from '../../db/progress';
import { readExamPool, readOfferedQuestions } from '../../db/questions';
import { readTicketQuestions } from '../../db/tickets';
import type { BankHeader, Question } from '../../domain/bank/schema';
import { wordingToAsk } from '../../domain/bank/wording';
import { idsOf } from '../../domain/lists';
import { inScope, SHORT_ROUND } from '../../domain/progress/mistakes';
import { withoutQuestions, type Attempt } from '../../domain/quiz/attempt';
import { drawMarathon } from '../../domain/quiz/marathon';
import { modeOf, type QuizRequest, type RoundScope } from '../../domain/quiz/quizRequest';
import { shuffled, type Random } from '../../domain/random';
import type { Instant } from '../../domain/time';

interface Draw {
  db: Database;
  bank: BankHeader;
  categoryId: string;
  random: Random;
  now: Instant;
}

async function readTopicPool(
  { db, categoryId }: Draw,
  topicIds: string[],
): Promise<Pick<Question, 'id' | 'topicId'>[]> {
  const offered = await readOfferedQuestions(db, categoryId);
  return offered.filter(({ topicId }) => topicIds.includes(topicId));
}

async function readRound({ db, categoryId }: Draw, scope: RoundScope): Promise<string[]> {
  // The usual round needs no sifting, so it skips reading every mistake's text.
  return scope.by === 'all'
    ? readMistakeIds(db, categoryId)
    : idsOf(inScope(await readMistakes(db, categoryId), scope));
}

async function drawIds(request: QuizRequest, draw: Draw): Promise<string[]> {
  const { db, bank, categoryId, random, now } = draw;
  switch (request.kind) {
    case 'exam':
      return shuffled(await readExamPool(db, categoryId), random).slice(0, bank.examQuestionCount);
    case 'ticket':
      return readTicketQuestions(db, request.number);
    case 'stage': {
      const stage = await readStageQuestions(db, categoryId, request.topicId);
      const unlearned = stage.filter(({ lastResult }) => lastResult !== 'correct');
      return idsOf(unlearned.length > 0 ? unlearned : stage);
    }
    case 'marathon':
      return drawMarathon(await readTopicPool(draw, request.topicIds), request, random);
    case 'topics':
      return idsOf(await readTopicPool(draw, request.topicIds));
    case 'favourites':
      return idsOf(await readFavourites(db, categoryId));
    case 'round':
      return shuffled(await readRound(draw, request.scope), random);
    case 'recheck':
      return shuffled((await readDueRechecks(db, categoryId, now)).slice(0, SHORT_ROUND), random);
    case 'set': {
      const offered = new Set(idsOf(await readOfferedQuestions(db, categoryId)));
      return request.questionIds.filter(id => offered.has(id));
    }
  }
}

/** A new attempt's questions in the order to ask them, and the wording of each. */
export async function drawQuestions(
  request: QuizRequest,
  draw: Draw,
): Promise<Pick<Attempt, 'questionIds' | 'wordings'>> {
  const questionIds = await drawIds(request, draw);
  const lastWordings = await readLastWordings(draw.db, questionIds);
  const wordings = questionIds.map(id => {
    const last = lastWordings.get(id);
    return last === undefined ? 'plain' : wordingToAsk(modeOf(request) === 'exam', last);
  });
  return { questionIds, wordings };
}

/** A paused round or re-check does not ask what was removed or reset while it waited. */
export async function withoutDropped(db: Database, attempt: Attempt): Promise<Attempt> {
  if (attempt.request.kind !== 'round' && attempt.request.kind !== 'recheck') {
    return attempt;
  }
  const questions = await readProgress(db, attempt.questionIds);
  const dropped = questions.filter(({ progress }) => !progress.isInMistakes && !progress.clearedAt);
  return withoutQuestions(attempt, new Set(idsOf(dropped)));
}
