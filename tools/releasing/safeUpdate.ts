// What bank:build and bank:publish both ask of a bank beside the versions before it.
import { diffQuestions, isRevised, type Change } from '../../src/domain/bank/diff';
import { areAlike } from '../characters';
import { listProblems, outline } from '../text';
import { changedAnswers, describeAnswer, hasKeyMoved, nameOf } from './answers';
import type { ReleaseBank, ReleaseQuestion } from './releaseRules';

const MASS_RETIREMENT_SHARE = 1 / 4;

interface History {
  latest: ReleaseBank;
  /** The versions before it, newest first. They are read only as far as needed. */
  earlier: Iterable<ReleaseBank> | AsyncIterable<ReleaseBank>;
}

export interface UpdateOptions {
  /** The --retire option: how many questions the maintainer means to retire. */
  retire?: string;
  /** Whether the maintainer edits YAML sources, or the bank file itself. */
  hasSources: boolean;
}

/** Takes away one text for each of the others, so that a repeated text counts each time. */
function without(texts: string[], others: string[]): string[] {
  return others.reduce((left, other) => {
    const match = left.findIndex(text => areAlike(text, other));
    return left.filter((_text, index) => index !== match);
  }, texts);
}

function questionProblems(change: Change<ReleaseQuestion>, hasSources: boolean): string[] {
  const { before, after } = change;
  const problem = (cause: string, lines: string[]): string[] => [
    outline(`${nameOf(after)}: ${cause}`, lines),
  ];
  const line = (key: keyof ReleaseQuestion, value: unknown): string =>
    hasSources ? `${key}: ${JSON.stringify(value)}` : `"${key}": ${JSON.stringify(value)},`;

  if (isRevised(change)) {
    return [];
  }
  const answers = changedAnswers(change);
  if (after.revision < before.revision) {
    return problem(`its revision fell from ${before.revision} to ${after.revision}`, [
      `Give the question   ${line('revision', before.revision + Math.sign(answers.length))}`,
    ]);
  }
  const raise = `give the question   ${line('revision', before.revision + 1)}`;
  if (answers.some(hasKeyMoved)) {
    return problem('the key moved to another option, which is never a rewording', [
      ...answers.flatMap(describeAnswer),
      `So that users learn it afresh, ${raise}`,
    ]);
  }
  // An entry that the earlier version already had is spent, and excuses no further change.
  const { rewordedFrom = [] } = after;
  const unexcused = without(
    answers.map(answer => answer.before.right),
    without(rewordedFrom, before.rewordedFrom ?? []),
  );
  return unexcused.length === 0
    ? []
    : problem('the right answer changed, but not the revision', [
        ...answers.flatMap(describeAnswer),
        `If its meaning changed, ${raise}`,
        `If it is only reworded, give it   ${line('rewordedFrom', [...rewordedFrom, ...unexcused])}`,
      ]);
}

/** A retired question comes back with its users' progress, so its last form is still the measure. */
async function findReturning(
  added: ReleaseQuestion[],
  earlier: History['earlier'],
): Promise<Change<ReleaseQuestion>[]> {
  const changes: Change<ReleaseQuestion>[] = [];
  let unseen = added;
  for await (const { questions } of added.length > 0 ? earlier : []) {
    const diff = diffQuestions(questions, unseen);
    changes.push(...diff.changed);
    unseen = diff.added;
    if (unseen.length === 0) {
      break;
    }
  }
  return changes;
}

function retirementProblems(count: number, total: number, confirmed?: string): string[] {
  return count > total * MASS_RETIREMENT_SHARE && confirmed !== String(count)
    ? [
        `${count} of ${total} questions would be retired, which is over a quarter. If no file is ` +
          `lost and no id renamed, confirm it with the option   --retire ${count}   after npm's "--".`,
      ]
    : [];
}

/** Throws if the update would leave users with false progress, or take much of it from them. */
export async function requireSafeUpdate(
  bank: ReleaseBank,
  { latest, earlier }: History,
  { retire, hasSources }: UpdateOptions,
): Promise<void> {
  const { added, changed, removed } = diffQuestions(latest.questions, bank.questions);
  const changes = [...changed, ...(await findReturning(added, earlier))];
  const problems = [
    ...retirementProblems(removed.length, latest.questions.length, retire),
    ...changes.flatMap(change => questionProblems(change, hasSources)),
  ];
  if (problems.length > 0) {
    throw new Error(
      listProblems(`Refused: the update from version ${latest.version} has`, problems),
    );
  }
}
