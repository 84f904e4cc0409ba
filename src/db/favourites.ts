import type { ListedQuestion } from '../domain/bank/question';
import type { Instant } from '../domain/time';
import type { Database, Statement } from './database';
import { IS_OFFERED, LISTED_COLUMNS } from './questions';
import { putRows, queryCount, queryIds } from './sql';

/** The one source of the tile, the list and the quiz. */
const FAVOURITES = `FROM favourites f CROSS JOIN questions q ON q.id = f.questionId WHERE ${IS_OFFERED}`;

export function readFavourites(db: Database, categoryId: string): Promise<ListedQuestion[]> {
  return db.query(`SELECT ${LISTED_COLUMNS} ${FAVOURITES} ORDER BY q.position`, [categoryId]);
}

export function countFavourites(db: Database, categoryId: string): Promise<number> {
  return queryCount(db, FAVOURITES, [categoryId]);
}

/** Of every category, and retired questions too. */
export async function readStarredIds(db: Database): Promise<Set<string>> {
  return new Set(await queryIds(db, 'SELECT questionId AS id FROM favourites'));
}

export function setStar(questionId: string, isStarred: boolean, addedAt: Instant): Statement[] {
  return isStarred
    ? putRows('favourites', [{ questionId, addedAt }])
    : [{ sql: 'DELETE FROM favourites WHERE questionId = ?', params: [questionId] }];
}
