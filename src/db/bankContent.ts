import type { Bank } from '../domain/bank/schema';
import { searchTextOf } from '../domain/search/questionSearch';
import type { Instant } from '../domain/time';
import type { Statement } from './database';
import { putRows } from './sql';

/** Topics and questions that the bank no longer has stay, since the user's history names them. */
function replaceQuestions({ topics, questions }: Pick<Bank, 'topics' | 'questions'>): Statement[] {
  const outline = [...topics]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map(topic => ({
      topic,
      own: questions
        .filter(({ topicId }) => topicId === topic.id)
        .sort((a, b) => a.number - b.number),
    }));
  return [
    { sql: 'UPDATE topics SET questionCount = 0' },
    { sql: 'UPDATE questions SET retired = 1' },
    ...putRows(
      'topics',
      outline.map(({ topic, own }, position) => ({
        ...topic,
        position,
        questionCount: own.length,
      })),
    ),
    ...putRows(
      'questions',
      outline
        .flatMap(({ own }) => own)
        .map((question, position) => ({
          ...question,
          position,
          retired: false,
          searchText: searchTextOf(question),
        })),
    ),
  ];
}

function replaceImages(images: Bank['images']): Statement[] {
  return [
    {
      sql: `DELETE FROM images WHERE key NOT IN
        (SELECT imageUrl FROM questions WHERE retired = 1 AND imageUrl IS NOT NULL)`,
    },
    // One statement each, since an image can be a megabyte.
    ...Object.entries(images).flatMap(([key, dataUrl]) => putRows('images', [{ key, dataUrl }])),
  ];
}

function replaceInFileOrder(table: string, records: object[]): Statement[] {
  const rows = records.map((record, position) => ({ ...record, position }));
  return [{ sql: `DELETE FROM ${table}` }, ...putRows(table, rows)];
}

export function replaceContent(
  bank: Bank,
  receipt: { checksum: string | null; installedAt: Instant },
): Statement[] {
  const { categories, topics, questions, images, lawDocs, provisions, ...header } = bank;
  return [
    { sql: 'DELETE FROM categories' },
    ...putRows('categories', categories),
    ...replaceQuestions({ topics, questions }),
    ...replaceImages(images),
    ...replaceInFileOrder('lawDocs', lawDocs),
    ...replaceInFileOrder('provisions', provisions),
    ...putRows('bankVersions', [{ ...header, ...receipt }]),
  ];
}
