import type { Question, Wording } from '../bank/schema';
import { wordingOf } from '../bank/wording';
import { seededRandom, shuffled } from '../random';
import { wordingIn, type Answer, type Attempt } from './attempt';

export interface ShownOption {
  /** Its index in the question's own options, whatever the order on screen. */
  index: number;
  text: string;
  isChosen: boolean;
  isCorrect: boolean;
}

/** The options in the bank's order. A pick is found by its text, which outlives an update. */
export function optionsOf({ options, correctIndex }: Wording, answer?: Answer): ShownOption[] {
  const { chosenIndex = null, chosenText = '' } = answer ?? {};
  const isReworded = chosenIndex !== null && !options.includes(chosenText);
  const texts = isReworded ? [...options, chosenText] : options;
  const isInPlace = chosenIndex !== null && texts[chosenIndex] === chosenText;
  const chosen = isInPlace ? chosenIndex : texts.indexOf(chosenText);
  return texts.map((text, index) => ({
    index,
    text,
    isChosen: index === chosen,
    isCorrect: index === correctIndex,
  }));
}

/** The options as an attempt shows them, the same on every visit. */
export function optionsInAttempt(question: Question, attempt: Attempt): ShownOption[] {
  const { answers, optionSeed, questionIds } = attempt;
  const wording = wordingOf(question, wordingIn(attempt, question.id));
  const options = optionsOf(wording, answers.get(question.id));
  return optionSeed === null || wording.fixedOrder
    ? options
    : shuffled(options, seededRandom(optionSeed + questionIds.indexOf(question.id)));
}
