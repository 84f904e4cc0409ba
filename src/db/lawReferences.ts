import { shortTitleOf, type LawReference } from '../domain/law/law';
import type { Database } from './database';

export const REFERENCE_COLUMNS = `d.id AS docId, d.title AS docTitle, d.shortTitle AS docShortTitle,
  v.id AS citedId, v.citation, v.title AS citedTitle`;

/** Joins a question `q` to its provision `v` and its document `d`, either of which it may lack. */
export const REFERENCE_JOINS = `LEFT JOIN provisions v ON v.id = q.provisionId
  LEFT JOIN lawDocs d ON d.id = COALESCE(v.lawDocId, q.lawRefId)`;

export interface ReferenceRow {
  docId: string | null;
  docTitle: string;
  docShortTitle: string | null;
  citedId: string | null;
  citation: string;
  citedTitle: string;
}

export function toReference(row: ReferenceRow): LawReference | null {
  const { docId, citedId, citation, citedTitle } = row;
  if (docId === null) {
    return null;
  }
  return {
    docId,
    docTitle: shortTitleOf({ title: row.docTitle, shortTitle: row.docShortTitle }),
    provision: citedId === null ? null : { id: citedId, citation, title: citedTitle },
  };
}

/** One for each provision, in the bank's order. */
export async function readReferences(db: Database): Promise<LawReference[]> {
  const rows = await db.query<ReferenceRow>(
    `SELECT ${REFERENCE_COLUMNS} FROM provisions v JOIN lawDocs d ON d.id = v.lawDocId
     ORDER BY v.position`,
  );
  return rows.flatMap(row => toReference(row) ?? []);
}
