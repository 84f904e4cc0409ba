import { readAttemptInProgress } from '../../db/attempts';
import { readInstalledBank, type InstalledBank } from '../../db/bank';
import { replaceContent } from '../../db/bankContent';
import type { Database, Statement } from '../../db/database';
import { clearOutdatedReadMarks } from '../../db/law';
import { learnAfresh } from '../../db/progress';
import { readStoredQuestions } from '../../db/questions';
import { diffQuestions, isRevised } from '../../domain/bank/diff';
import type { Bank, Question } from '../../domain/bank/schema';
import { endAttempt } from '../../domain/quiz/attempt';
import type { Instant } from '../../domain/time';
import { prepareAttemptWrite } from '../quiz/attemptWrite';

export interface InstallReport {
  bank: InstalledBank;
  added: number;
  changed: number;
  retired: number;
  hasAbandonedAttempt: boolean;
}

interface InstallOptions {
  /** Null for the bundled bank, which the app's own signature vouches for. */
  checksum: string | null;
  now: Instant;
  onProgress(share: number): void;
}

/** The paused attempt cannot go on without its category, or if a question of its has changed. */
async function abandonIfAffected(
  db: Database,
  bank: Bank,
  affected: Question[],
  now: Instant,
): Promise<Statement[]> {
  const paused = await readAttemptInProgress(db);
  const asked = new Set(paused?.questionIds);
  const canGoOn =
    bank.categories.some(({ id }) => id === paused?.categoryId) &&
    !affected.some(({ id }) => asked.has(id));
  if (!paused || canGoOn) {
    return [];
  }
  const { statements } = await prepareAttemptWrite(
    db,
    paused,
    endAttempt(paused, 'abandoned', now),
  );
  return statements;
}

/** Installs a validated bank in one transaction, so that any failure leaves the old state. */
export function installBank(
  db: Database,
  bank: Bank,
  { checksum, now, onProgress }: InstallOptions,
): Promise<InstallReport> {
  return db.exclusively(async () => {
    const stored = await readStoredQuestions(db);
    const current = stored.filter(question => !question.retired);
    const { added, changed, removed } = diffQuestions(current, bank.questions);
    const affected = [...removed, ...changed.map(change => change.after)];
    const abandonment = await abandonIfAffected(db, bank, affected, now);
    // Retired questions count too: one may return with a new meaning.
    const storedById = new Map(stored.map(question => [question.id, question]));
    const revised = bank.questions.filter(after => {
      const before = storedById.get(after.id);
      return before && isRevised({ before, after });
    });

    await db.batch(
      [
        ...abandonment,
        ...replaceContent(bank, { checksum, installedAt: now }),
        ...learnAfresh(revised.map(({ id }) => id)),
        ...clearOutdatedReadMarks(),
      ],
      onProgress,
    );
    return {
      bank: (await readInstalledBank(db)) ?? bank,
      added: added.length,
      changed: changed.length,
      retired: removed.length,
      hasAbandonedAttempt: abandonment.length > 0,
    };
  });
}
