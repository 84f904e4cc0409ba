const OPTIONS = ['Right', 'Wrong', 'Also wrong'];

/** A question whose right option is the first, and says so. */
export function question(id, topicId, fields = {}) {
  return {
    id,
    categoryId: null,
    topicId,
    number: Number(id.slice(1)),
    text: `Text of ${id}?`,
    imageUrl: null,
    options: OPTIONS.map(option => `${option} for ${id}`),
    correctIndex: 0,
    explanation: `Explanation of ${id}.`,
    lawRefId: null,
    ...fields,
  };
}

function series(letter, count, topicId, fieldsOf = _number => ({})) {
  return Array.from({ length: count }, (_, index) =>
    question(`${letter}${index + 1}`, topicId, fieldsOf(index + 1)),
  );
}

/**
 * Common topics "law" (a1–a4, on two provisions) and "handling" (b1–b6), and an extra topic for
 * each category (s1–s2, r1–r2). An exam asks all ten common questions and allows one error.
 */
export function smallBank(fields = {}) {
  return {
    id: 'small',
    version: 1,
    publishedAt: '2027-01-05',
    examQuestionCount: 10,
    examMaxErrors: 1,
    examTimeLimitSec: 1200,
    categories: [
      { id: 'smoothbore', title: 'Smoothbore', sortOrder: 1 },
      { id: 'rifled', title: 'Rifled', sortOrder: 2 },
    ],
    topics: [
      { id: 'law', categoryId: null, title: 'Law topic', sortOrder: 1 },
      { id: 'handling', categoryId: null, title: 'Handling topic', sortOrder: 2 },
      { id: 'shotguns', categoryId: 'smoothbore', title: 'Shotguns', sortOrder: 3, extra: true },
      { id: 'rifles', categoryId: 'rifled', title: 'Rifles', sortOrder: 4, extra: true },
    ],
    questions: [
      ...series('a', 4, 'law', number => ({
        lawRefId: 'act',
        provisionId: number < 3 ? 'use' : 'storage',
      })),
      ...series('b', 6, 'handling'),
      ...series('s', 2, 'shotguns', () => ({ categoryId: 'smoothbore' })),
      ...series('r', 2, 'rifles', () => ({ categoryId: 'rifled' })),
    ],
    lawDocs: [
      { id: 'act', title: 'The Act', description: 'On weapons.', url: 'https://www.law.test/act' },
    ],
    provisions: [
      { id: 'storage', lawDocId: 'act', citation: 'ст. 22', title: 'Storage', summary: 'Lock it.' },
      {
        id: 'use',
        lawDocId: 'act',
        citation: 'ст. 24',
        title: 'Use',
        summary: 'Warn first.',
        url: 'https://www.law.test/act/24',
        mustRead: true,
      },
    ],
    images: {},
    ...fields,
  };
}

/** The bank's next version. Each edit is a question's new fields, or null to retire it. */
export function edited(bank, edits = {}, fields = {}) {
  const questions = bank.questions
    .filter(({ id }) => edits[id] !== null)
    .map(before => ({ ...before, ...edits[before.id] }));
  return { ...bank, version: bank.version + 1, questions, ...fields };
}

/** The small bank with all that a bank may add: second wordings, tickets, terms and a guide. */
export function fullBank(fields = {}) {
  const bank = smallBank({ examQuestionCount: 5 });
  const [storage, use] = bank.provisions;
  const examWordingOf = ({ id }) => ({
    text: `Ticket text of ${id}:`,
    options: [`False for ${id}`, `True for ${id}`, `Also false for ${id}`],
    correctIndex: 1,
  });
  return {
    ...bank,
    questions: bank.questions.map(each =>
      each.categoryId
        ? each
        : { ...each, examWording: examWordingOf(each), termIds: each.id === 'a1' ? ['safe'] : [] },
    ),
    provisions: [storage, { ...use, relatedIds: ['storage'] }],
    tickets: [
      { number: 1, questionIds: ['a1', 'a2', 'b1', 'b2', 'b3'] },
      { number: 2, questionIds: ['a3', 'a4', 'b4', 'b5', 'b6'] },
    ],
    glossary: [{ id: 'safe', term: 'Strongbox', meaning: 'A safe.', provisionId: 'storage' }],
    guide: [{ title: 'Commands', text: 'Wait for each.', topicId: 'handling' }],
    examNote: 'Read every option.',
    ...fields,
  };
}
