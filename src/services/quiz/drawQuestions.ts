import type { Database } from '../../db/database';
import { readFavourites } from '../../db/favourites';
import { readDueRechecks, readMistakeIds, readMistakes } from '../../db/mistakes';
import { readStageQuestions } from '../../db/progress';
import { readExamPool, readOfferedQuestions } from '../../db/questions';
import type { BankHeader } from '../../domain/bank/schema';
import { inScope } from '../../domain/progress/mistakes';
import {
  clampMarathonCount,
  type QuizRequest,
  type RoundScope,
} from '../../domain/quiz/quizRequest';
import { shuffled, type Random } from '../../domain/random';
import type { Instant } from '../../domain/time';

interface Draw {
  db: Database;
  bank: BankHeader;
  categoryId: string;
  random: Random;
  now: Instant;
}

function idsOf(questions: { id: string }[]): string[] {
  return questions.map(({ id }) => id);
}

async function readTopicPool({ db, categoryId }: Draw, topicIds: string[]): Promise<string[]> {
  const offered = await readOfferedQuestions(db, categoryId);
  return idsOf(offered.filter(({ topicId }) => topicIds.includes(topicId)));
}

async function readRound({ db, categoryId }: Draw, scope: RoundScope): Promise<string[]> {
  // The usual round needs no sifting, so it skips reading every mistake's text.
  return scope.by === 'all'
    ? readMistakeIds(db, categoryId)
    : idsOf(inScope(await readMistakes(db, categoryId), scope));
}

/** The ids of a new attempt's questions, in the order to ask them. */
export async function drawQuestions(request: QuizRequest, draw: Draw): Promise<string[]> {
  const { db, bank, categoryId, random, now } = draw;
  switch (request.kind) {
    case 'exam':
      return shuffled(await readExamPool(db, categoryId), random).slice(0, bank.examQuestionCount);
    case 'stage': {
      const stage = await readStageQuestions(db, categoryId, request.topicId);
      const unlearned = stage.filter(({ lastResult }) => lastResult !== 'correct');
      return idsOf(unlearned.length > 0 ? unlearned : stage);
    }
    case 'marathon': {
      const pool = await readTopicPool(draw, request.topicIds);
      const count = clampMarathonCount(request.count, pool.length);
      return (request.shuffle ? shuffled(pool, random) : pool).slice(0, count);
    }
    case 'topics':
      return readTopicPool(draw, request.topicIds);
    case 'favourites':
      return idsOf(await readFavourites(db, categoryId));
    case 'round':
      return shuffled(await readRound(draw, request.scope), random);
    case 'recheck':
      return shuffled(await readDueRechecks(db, categoryId, now), random);
    case 'set': {
      const offered = new Set(idsOf(await readOfferedQuestions(db, categoryId)));
      return request.questionIds.filter(id => offered.has(id));
    }
  }
}
