import type { Change } from '../../src/domain/bank/diff';
import type { Question, Wording } from '../../src/domain/bank/schema';
import { areAlike } from '../characters';

interface Answers {
  right: string;
  wrong: string[];
}

/** A wording whose right option now reads differently. */
interface ChangedAnswer extends Change<Answers> {
  kind: 'answer' | 'exam answer';
}

export function nameOf({ id, label }: Question): string {
  return label ? `${id} (${label})` : id;
}

function answersOf({ options, correctIndex }: Wording): Answers {
  const wrong = [...options];
  const [right = ''] = wrong.splice(correctIndex, 1);
  return { right, wrong };
}

function compare(
  kind: ChangedAnswer['kind'],
  older: Wording | null,
  newer: Wording | null,
): ChangedAnswer[] {
  // A wording that comes or goes changes nothing that a user has learned.
  if (!older || !newer) {
    return [];
  }
  const change = { kind, before: answersOf(older), after: answersOf(newer) };
  return areAlike(change.before.right, change.after.right) ? [] : [change];
}

/** By text, so that reordered options are not taken for a new answer. */
export function changedAnswers({ before, after }: Change<Question>): ChangedAnswer[] {
  return [
    ...compare('answer', before, after),
    ...compare('exam answer', before.examWording, after.examWording),
  ];
}

/** What was wrong is now right, or the other way round. */
export function hasKeyMoved({ before, after }: ChangedAnswer): boolean {
  return (
    before.wrong.some(option => areAlike(option, after.right)) ||
    after.wrong.some(option => areAlike(option, before.right))
  );
}

export function describeAnswer({ kind, before, after }: ChangedAnswer): string[] {
  return [`old ${kind}: ${before.right}`, `new ${kind}: ${after.right}`];
}
