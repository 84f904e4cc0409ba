import { randomBytes } from 'node:crypto';
import { bankSchema, type Bank, type Question } from '../../src/domain/bank/schema';

export function sampleQuestion(id: string, fields: Partial<Question> = {}): Question {
  return bankSchema.shape.questions.element.parse({
    id,
    topicId: 'use',
    number: 1,
    text: `Вопрос ${id}`,
    options: ['Сутки', 'Неделя', 'Месяц'],
    correctIndex: 0,
    explanation: 'Пояснение',
    ...fields,
  });
}

/** A small valid bank, with the given fields in place of its own. It holds no links. */
export function sampleBank(fields: Partial<Bank> = {}): Bank {
  return bankSchema.parse({
    id: 'sample',
    version: 1,
    publishedAt: '2027-01-07',
    examQuestionCount: 2,
    examMaxErrors: 0,
    examTimeLimitSec: 60,
    categories: [{ id: 'rifled', title: 'Нарезное оружие', sortOrder: 1 }],
    topics: [{ id: 'use', title: 'Применение оружия', sortOrder: 1 }],
    questions: ['a', 'b', 'c'].map((id, index) => sampleQuestion(id, { number: index + 1 })),
    lawDocs: [],
    ...fields,
  });
}

/** A valid bank file, with padding that compresses as poorly as pictures do. */
export function bulkyBankFile(
  version: number,
  paddingBytes: number,
): { bank: Bank; bytes: Buffer } {
  const bank = sampleBank({ version });
  const padding = randomBytes(paddingBytes * 0.75).toString('base64');
  return { bank, bytes: Buffer.from(JSON.stringify({ ...bank, padding })) };
}
