import type { Question } from '../bank/schema';
import { idsOf } from '../lists';
import { shuffled, type Random } from '../random';

const LEAST_MARATHON = 5;

export function clampMarathonCount(count: number, poolSize: number): number {
  return Math.min(poolSize, Math.max(LEAST_MARATHON, count));
}

/** Draws at random, first one question of each topic so that no ticked topic is left out. */
export function drawMarathon(
  pool: Pick<Question, 'id' | 'topicId'>[],
  { count, shuffle }: { count: number; shuffle: boolean },
  random: Random,
): string[] {
  const mixed = shuffled(pool, random);
  const oneOfEach = new Map(mixed.map(question => [question.topicId, question])).values();
  const inTurn = [...new Set([...oneOfEach, ...mixed])];
  const drawn = new Set(inTurn.slice(0, clampMarathonCount(count, pool.length)));
  const inListOrder = idsOf(pool.filter(question => drawn.has(question)));
  return shuffle ? shuffled(inListOrder, random) : inListOrder;
}
