import type { BankFile, Wording } from '../../src/domain/bank/schema';
import { seededRandom } from '../../src/domain/random';

const QUESTION_COUNT = 5_000;
const LONGEST_EVERY = 100;
// The longest that real question lists have.
const LONGEST_QUESTION = 1_200;
const LONGEST_OPTION = 830;

/** The real bank's topics and law, with questions of the real shapes made of its words at random. */
export function generateLargeBank(real: BankFile, seed: number): BankFile {
  const random = seededRandom(seed);
  const words = real.questions.flatMap(
    ({ text, options }) => [text, ...options].join(' ').match(/[а-яё]+/g) ?? [],
  );

  function phrase(length: number): string {
    let text = '';
    while (text.length < length) {
      text += `${words[Math.floor(random() * words.length)]} `;
    }
    return text.charAt(0).toUpperCase() + text.slice(1, -1);
  }

  function reword(
    { text, options }: Pick<Wording, 'text' | 'options'>,
    isLongest = false,
  ): Pick<Wording, 'text' | 'options'> {
    return {
      text: `${phrase(isLongest ? LONGEST_QUESTION : text.length)}?`,
      options: options.map(option => phrase(isLongest ? LONGEST_OPTION : option.length + 10)),
    };
  }

  const models = Array<BankFile['questions']>(
    Math.ceil(QUESTION_COUNT / real.questions.length),
  ).fill(real.questions);
  const questions = models
    .flat()
    .slice(0, QUESTION_COUNT)
    .map((model, index) => {
      const isLongest = index % LONGEST_EVERY === LONGEST_EVERY - 1;
      return {
        ...model,
        id: `generated-${index + 1}`,
        number: index + 1,
        label: null,
        ...reword(model, isLongest),
        examWording: model.examWording && { ...model.examWording, ...reword(model.examWording) },
        explanation: `${phrase(model.explanation.length)}.`,
        formerAnswer: index < real.questions.length ? model.formerAnswer : null,
      };
    });
  const generatedId = (id: string): string =>
    `generated-${real.questions.findIndex(question => question.id === id) + 1}`;
  const tickets = real.tickets?.map(ticket => ({
    ...ticket,
    questionIds: ticket.questionIds.map(generatedId),
  }));
  return { ...real, id: 'large', questions, tickets };
}
