import { readAttemptInProgress } from '../../db/attempts';
import { readInstalledBank } from '../../db/bank';
import { replaceContent } from '../../db/bankContent';
import type { Database, Write } from '../../db/database';
import { learnAfresh } from '../../db/progress';
import { readStoredQuestions } from '../../db/questions';
import { diffQuestions, isRevised, type Change } from '../../domain/bank/diff';
import { BANK_READER, type InstalledBank } from '../../domain/bank/installed';
import type { Bank, Question } from '../../domain/bank/schema';
import { wordingOf, type WordingKind } from '../../domain/bank/wording';
import { idsOf } from '../../domain/lists';
import { endAttempt, wordingIn, type Attempt } from '../../domain/quiz/attempt';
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

/** Whether picks made before the change still mean the same after it. */
function asksTheSame({ before, after }: Change<Question>, kind: WordingKind): boolean {
  const essenceOf = (question: Question): string => {
    const { options, correctIndex } = wordingOf(question, kind);
    return JSON.stringify([options, correctIndex, question.revision]);
  };
  return essenceOf(before) === essenceOf(after);
}

function canGoOn(paused: Attempt, bank: Bank, pairs: Change<Question>[]): boolean {
  const [asked, offered] = [new Set(paused.questionIds), new Set(idsOf(bank.questions))];
  return (
    bank.categories.some(({ id }) => id === paused.categoryId) &&
    paused.questionIds.every(id => offered.has(id)) &&
    pairs
      .filter(({ after }) => asked.has(after.id))
      .every(pair => asksTheSame(pair, wordingIn(paused, pair.after.id)))
  );
}

async function abandonIfAffected(
  db: Database,
  bank: Bank,
  pairs: Change<Question>[],
  now: Instant,
): Promise<Write[]> {
  const paused = await readAttemptInProgress(db);
  return !paused || canGoOn(paused, bank, pairs)
    ? []
    : (await prepareAttemptWrite(db, paused, endAttempt(paused, 'abandoned', now))).writes;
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
    // Retired questions count too: one may return with a new meaning.
    const storedById = new Map(stored.map(question => [question.id, question]));
    const pairs = bank.questions.flatMap(after => {
      const before = storedById.get(after.id);
      return before ? { before, after } : [];
    });
    const abandonment = await abandonIfAffected(db, bank, pairs, now);

    await db.batch(
      [
        ...abandonment,
        ...replaceContent(bank, { checksum, installedAt: now }),
        ...learnAfresh(pairs.filter(isRevised).map(({ after }) => after.id)),
      ],
      onProgress,
    );
    return {
      bank: (await readInstalledBank(db)) ?? { ...bank, reader: BANK_READER },
      added: added.length,
      changed: changed.length,
      retired: removed.length,
      hasAbandonedAttempt: abandonment.length > 0,
    };
  });
}
