import { prepareDatabase } from '../../db/open';
import {
  abandonPlanless,
  countOrphanedMarks,
  fillTable,
  nullIfDamage,
  readTableNames,
  salvageTable,
  type SalvagedTable,
} from '../../db/salvage';
import { SUBJECTS_OF } from '../../db/tables';
import type { Services } from '../../platform/services';
import { mapValues } from '../../utils/mapValues';
import { installBundledBank } from '../bank/installBundledBank';

/** The user's tables, by what the user knows them as. */
const USER_TABLES = {
  progress: ['questionProgress'],
  history: ['attempts', 'attemptPlans', 'attemptAnswers'],
  favourites: ['favourites'],
  notes: ['notes'],
  readMarks: ['provisionReads'],
};

/** The only copy of retired questions, and of a bank newer than the bundled one. */
const CONTENT_TABLES = Object.entries(SUBJECTS_OF)
  .filter(([table, subjects]) => subjects.includes('bank') && table !== 'bankVersions')
  .map(([table]) => table);

type Loss = keyof typeof USER_TABLES | 'archive' | 'pausedQuiz';

export interface RepairReport {
  /** What could not be saved, in whole or in part. */
  losses: Loss[];
  /** Whether a downloaded bank may have given way to the older one that ships in the app. */
  needsUpdate: boolean;
}

async function openForSalvage(
  services: Services,
  name: string | undefined,
): Promise<(table: string) => Promise<SalvagedTable>> {
  const damaged = await services.openDatabase(name).catch(nullIfDamage);
  const tables = damaged && (await readTableNames(damaged));
  // A database of an earlier format lacks some tables, which is no loss.
  return async table =>
    damaged && tables?.includes(table)
      ? salvageTable(damaged, table)
      : { rows: [], isWhole: tables !== null };
}

/** Carries all that can be read into a fresh database. It never writes to the damaged one. */
export async function repairDatabase(
  services: Services,
  damagedName: string | undefined,
  freshName: string,
): Promise<RepairReport> {
  const salvage = await openForSalvage(services, damagedName);
  const fresh = await services.openDatabase(freshName);
  const db = await prepareDatabase(fresh);

  const broken = new Set<string>();
  for (const table of [...Object.values(USER_TABLES).flat(), ...CONTENT_TABLES]) {
    const { rows, isWhole } = await salvage(table);
    if (!(await fillTable(fresh, table, rows)) || !isWhole) {
      broken.add(table);
    }
  }
  const areWhole = (tables: string[]): boolean => !tables.some(table => broken.has(table));

  // With no receipt of its own, the fresh database takes the bundled bank.
  const receipts = await salvage('bankVersions');
  const downloads = receipts.rows.filter(row => Number(row.version) > services.bundledBank.version);
  const isBankWhole = receipts.isWhole && areWhole(CONTENT_TABLES);
  await fillTable(fresh, 'bankVersions', isBankWhole ? downloads : []);
  await db.batch(abandonPlanless());

  const { hasAbandonedAttempt } = await installBundledBank(db, services, () => {});

  const isLost: Record<Loss, boolean> = {
    ...mapValues(USER_TABLES, tables => !areWhole(tables)),
    archive: (await countOrphanedMarks(db)) > 0,
    pausedQuiz: hasAbandonedAttempt,
  };
  return {
    losses: (Object.keys(isLost) as Loss[]).filter(loss => isLost[loss]),
    needsUpdate: !isBankWhole && (downloads.length > 0 || !receipts.isWhole),
  };
}
