import type { BankFile } from '../../src/domain/bank/schema';

/** An update that retires the first question, adds one in its place and rewords the second. */
export function nextVersionOf(bank: BankFile): BankFile {
  const renamed = (id: string): string => (id === bank.questions[0]?.id ? `${id}-successor` : id);
  const questions = bank.questions.map((question, index) => ({
    ...question,
    id: renamed(question.id),
    text: index < 2 ? `Новая редакция. ${question.text}` : question.text,
  }));
  const tickets = bank.tickets?.map(ticket => ({
    ...ticket,
    questionIds: ticket.questionIds.map(renamed),
  }));
  return { ...bank, version: bank.version + 1, questions, tickets };
}
