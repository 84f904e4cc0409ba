import { isDamage, type Database, type SqlDriver, type SqlValue, type Write } from './database';
import { fromJson, insertions, queryCount, queryIds, write } from './sql';

const PAGE_ROWS = 200;
const LAST_ROWID = 2 ** 32;
/** Slow enough not to leap over a sound page that lies between two broken ones. */
const STRIDE_GROWTH = 1.05;

const JSON_COLUMNS = [
  'aliases',
  'change',
  'examWording',
  'keywords',
  'options',
  'questionIds',
  'relatedIds',
  'request',
  'termIds',
  'wordings',
];

type StoredRow = Record<string, SqlValue>;
type NumberedRow = StoredRow & { place: number };

export interface SalvagedTable {
  /** In the order they were stored. */
  rows: StoredRow[];
  isWhole: boolean;
}

/** Any other failure, such as a full disk, must not pass for lost rows. */
export function nullIfDamage(error: unknown): null {
  if (!isDamage(error)) {
    throw error;
  }
  return null;
}

/** Strides past a broken place, then bisects back to the first from which rows can be read. */
async function findSoundPlace(
  from: number,
  isSound: (place: number) => Promise<boolean>,
): Promise<number> {
  let [broken, sound] = [from, from + 1];
  while (sound < LAST_ROWID && !(await isSound(sound))) {
    [broken, sound] = [sound, from + Math.ceil((sound - from) * STRIDE_GROWTH)];
  }
  while (sound < LAST_ROWID && sound - broken > 1) {
    const middle = Math.floor((broken + sound) / 2);
    [broken, sound] = (await isSound(middle)) ? [broken, middle] : [middle, sound];
  }
  return sound;
}

/** Reads every row that can be read. It goes by rowid, so it needs none of the indexes. */
export async function salvageTable(damaged: SqlDriver, table: string): Promise<SalvagedTable> {
  const readFrom = (place: number, limit: number): Promise<NumberedRow[] | null> =>
    damaged
      .query<NumberedRow>(
        `SELECT rowid AS place, * FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ${limit}`,
        [String(place)],
      )
      // A garbled page can give rows out of their order, which would be read for ever.
      .then(rows => (rows.every(row => row.place >= place) ? rows : null), nullIfDamage);

  const salvaged: SalvagedTable = { rows: [], isWhole: true };
  for (let from = 0; from < LAST_ROWID;) {
    const page = (await readFrom(from, PAGE_ROWS)) ?? (await readFrom(from, 1));
    if (page) {
      salvaged.rows.push(...page.map(({ place, ...row }) => row));
      from = (page.at(-1)?.place ?? LAST_ROWID) + 1;
    } else {
      salvaged.isWhole = false;
      from = await findSoundPlace(from, async place => (await readFrom(place, 1)) !== null);
    }
  }
  return salvaged;
}

/** Null when even the list of tables is lost. */
export async function readTableNames(damaged: SqlDriver): Promise<string[] | null> {
  return queryIds(damaged, "SELECT name AS id FROM sqlite_master WHERE type = 'table'").catch(
    nullIfDamage,
  );
}

function isLegible(row: StoredRow): boolean {
  try {
    JSON_COLUMNS.forEach(column => fromJson(String(row[column] ?? null)));
    return true;
  } catch {
    return false;
  }
}

/** Gives whether every row went in: a garbled one is left out. */
export async function fillTable(
  fresh: SqlDriver,
  table: string,
  rows: StoredRow[],
): Promise<boolean> {
  await fresh.batch(insertions(`INSERT OR IGNORE INTO ${table}`, rows.filter(isLegible)));
  return (await queryCount(fresh, `FROM ${table}`, [])) === rows.length;
}

/** An attempt cannot go on without its plan. */
export function abandonPlanless(): Write[] {
  const sql = `UPDATE attempts SET state = 'abandoned'
    WHERE state = 'inProgress' AND id NOT IN (SELECT attemptId FROM attemptPlans)`;
  return [write('attempts', sql)];
}

/** Stars and notes whose question is gone, so that no screen can show them. */
export function countOrphanedMarks(db: Database): Promise<number> {
  return queryCount(
    db,
    `FROM (SELECT questionId FROM favourites UNION SELECT questionId FROM notes)
     WHERE questionId NOT IN (SELECT id FROM questions)`,
    [],
  );
}
