import type { ListedQuestion } from '../domain/bank/question';
import type { Instant } from '../domain/time';
import type { Database, Write } from './database';
import { IS_OFFERED, LISTED_COLUMNS } from './questions';
import { putRows, queryIds, write } from './sql';

/** The one source of the tile, the list and the quiz. */
export const FAVOURITES = `FROM favourites f CROSS JOIN questions q ON q.id = f.questionId WHERE ${IS_OFFERED}`;

export function readFavourites(db: Database, categoryId: string): Promise<ListedQuestion[]> {
  return db.query(`SELECT ${LISTED_COLUMNS} ${FAVOURITES} ORDER BY q.position`, [categoryId]);
}

/** Of every category, and retired questions too. */
export async function readStarredIds(db: Database): Promise<Set<string>> {
  return new Set(await queryIds(db, 'SELECT questionId AS id FROM favourites'));
}

export function setStar(questionId: string, isStarred: boolean, addedAt: Instant): Write[] {
  return isStarred
    ? putRows('favourites', [{ questionId, addedAt }])
    : [write('marks', 'DELETE FROM favourites WHERE questionId = ?', [questionId])];
}
