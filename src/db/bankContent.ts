import { BANK_READER } from '../domain/bank/installed';
import type { Bank } from '../domain/bank/schema';
import { searchTextOf } from '../domain/search/questionSearch';
import type { Instant } from '../domain/time';
import type { Write } from './database';
import { putRows, write } from './sql';
import type { Tables } from './tables';

/** Topics and questions that the bank no longer has stay, since the user's history names them. */
function replaceQuestions({ topics, questions }: Pick<Bank, 'topics' | 'questions'>): Write[] {
  const outline = [...topics]
    .sort((a, b) => a.sortOrder - b.sortOrder)
    .map(topic => ({
      topic,
      own: questions
        .filter(({ topicId }) => topicId === topic.id)
        .sort((a, b) => a.number - b.number),
    }));
  return [
    write('bank', 'UPDATE topics SET questionCount = 0'),
    write('bank', 'UPDATE questions SET retired = 1'),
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

function replaceImages(images: Bank['images']): Write[] {
  const ofRetired = 'SELECT imageUrl FROM questions WHERE retired = 1 AND imageUrl IS NOT NULL';
  return [
    write('bank', `DELETE FROM images WHERE key NOT IN (${ofRetired})`),
    // One statement each, since an image can be a megabyte.
    ...Object.entries(images).flatMap(([key, dataUrl]) => putRows('images', [{ key, dataUrl }])),
  ];
}

function replaceAll<Table extends keyof Tables>(table: Table, rows: Tables[Table][]): Write[] {
  return [write('bank', `DELETE FROM ${table}`), ...putRows(table, rows)];
}

function inFileOrder<Item>(items: Item[]): (Item & { position: number })[] {
  return items.map((item, position) => ({ ...item, position }));
}

export function replaceContent(
  bank: Bank,
  receipt: { checksum: string | null; installedAt: Instant },
): Write[] {
  const { categories, topics, questions, images, tickets, ...rest } = bank;
  const { lawDocs, provisions, glossary, guide, ...header } = rest;
  return [
    ...replaceAll('categories', categories),
    ...replaceQuestions({ topics, questions }),
    ...replaceImages(images),
    ...replaceAll('tickets', tickets),
    ...replaceAll('lawDocs', inFileOrder(lawDocs)),
    ...replaceAll('provisions', inFileOrder(provisions)),
    ...replaceAll('glossary', inFileOrder(glossary)),
    ...replaceAll('guide', inFileOrder(guide)),
    ...putRows('bankVersions', [{ ...header, ...receipt, reader: BANK_READER }]),
  ];
}
