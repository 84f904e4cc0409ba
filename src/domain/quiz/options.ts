import type { Question } from '../bank/schema';
import { seededRandom, shuffled } from '../random';
import type { Answer, Attempt } from './attempt';

export interface ShownOption {
  /** Its index in the question's own options, whatever the order on screen. */
  index: number;
  text: string;
  isChosen: boolean;
  isCorrect: boolean;
}

type Options = Pick<Question, 'options' | 'correctIndex' | 'fixedOrder'>;

/** The options in the bank's order. A pick is found by its text, which outlives an update. */
export function optionsOf({ options, correctIndex }: Options, answer?: Answer): ShownOption[] {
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
export function optionsInAttempt(
  question: Options & Pick<Question, 'id'>,
  { answers, optionSeed, questionIds }: Attempt,
): ShownOption[] {
  const options = optionsOf(question, answers.get(question.id));
  return optionSeed === null || question.fixedOrder
    ? options
    : shuffled(options, seededRandom(optionSeed + questionIds.indexOf(question.id)));
}
