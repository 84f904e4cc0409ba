import type { BankFile } from '../../src/domain/bank/schema';

/** An update that retires the first question, adds one in its place and rewords the second. */
export function nextVersionOf(bank: BankFile): BankFile {
  const questions = bank.questions.map((question, index) => ({
    ...question,
    id: index === 0 ? `${question.id}-successor` : question.id,
    text: index < 2 ? `Новая редакция. ${question.text}` : question.text,
  }));
  return { ...bank, version: bank.version + 1, questions };
}
