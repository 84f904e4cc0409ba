import type { Question, Wording } from '../../../src/domain/bank/schema';
import { rightTextOf, wordingsOf } from '../../../src/domain/bank/wording';
import { areAlike } from '../../characters';
import { tally } from '../tally';
import { isFigure, likeness, rootsOf, termsOf, vectorOf, type Vector } from './terms';

/** By how much a pairing of the options that joins the right ones must beat any other. */
const CLEAR_LEAD = 0.1;

/** Options are nearly alike, so a term counts for less the more of them have it. */
function optionVectors({ options, correctIndex }: Wording): { right: Vector; wrong: Vector[] } {
  const terms = options.map(termsOf);
  const counts = tally(terms.flatMap(each => [...new Set(each)]));
  const wrong = terms.map(each => vectorOf(each, term => 1 / (counts.get(term) ?? 1)));
  const [right = new Map()] = wrong.splice(correctIndex, 1);
  return { right, wrong };
}

/** The most likeness that pairing the options off can add up to. */
function bestPairing(some: Vector[], others: Vector[]): number {
  const [first, ...rest] = some;
  if (some.length > others.length) {
    return bestPairing(others, some);
  }
  return first ? Math.max(...pairingsOf(first, rest, others)) : 0;
}

/** For each of the others, the best pairing that gives it to the first. */
function pairingsOf(first: Vector, rest: Vector[], others: Vector[]): number[] {
  return others.map(
    (other, at) => likeness(first, other) + bestPairing(rest, others.toSpliced(at, 1)),
  );
}

function leadOfRightOptions(one: Wording, other: Wording): number {
  const [a, b] = [optionVectors(one), optionVectors(other)];
  const [withRight = 0, ...withWrong] = pairingsOf(a.right, a.wrong, [b.right, ...b.wrong]);
  return withRight - Math.max(...withWrong);
}

function haveOtherFigures(one: Wording, other: Wording): boolean {
  const [a = [], b = []] = [one, other].map(each => rootsOf(rightTextOf(each)).filter(isFigure));
  return a.some(figure => !b.includes(figure)) && b.some(figure => !a.includes(figure));
}

/** Whether one marks as right an option that the other has, word for word, as wrong. */
export function keysAnotherOption(one: Wording, other: Wording): boolean {
  const hasAsWrong = ({ options, correctIndex }: Wording, text: string): boolean =>
    options.some((option, index) => index !== correctIndex && areAlike(option, text));
  return hasAsWrong(one, rightTextOf(other)) || hasAsWrong(other, rightTextOf(one));
}

/** Where the law has changed the answer, the exam wording may key the former one. */
export function wordingsOfToday(question: Question): Wording[] {
  return question.formerAnswer ? [question] : wordingsOf(question);
}

/** Whether an item's answer plainly goes against that of these wordings. */
export function contradicts(item: Wording, wordings: Wording[]): boolean {
  return wordings.some(ours => keysAnotherOption(item, ours) || haveOtherFigures(item, ours));
}

export function seemsToDisagree(item: Wording, wordings: Wording[]): boolean {
  const lead = wordings.reduce((sum, ours) => sum + leadOfRightOptions(item, ours), 0);
  return lead < CLEAR_LEAD || contradicts(item, wordings);
}
