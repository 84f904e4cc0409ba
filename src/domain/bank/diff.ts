import type { Question } from './schema';

export interface Change<Item> {
  before: Item;
  after: Item;
}

interface Diff<Item> {
  added: Item[];
  changed: Change<Item>[];
  removed: Item[];
}

/** Matches items by id, and calls one changed when any field but the ignored ones differs. */
export function diffById<Item extends { id: string }>(
  older: Item[],
  newer: Item[],
  ignoredFields: (keyof Item)[] = [],
): Diff<Item> {
  const unmatched = new Map(older.map(item => [item.id, item]));
  const added: Item[] = [];
  const changed: Change<Item>[] = [];
  for (const after of newer) {
    const before = unmatched.get(after.id);
    unmatched.delete(after.id);
    if (!before) {
      added.push(after);
    } else if (changedFields({ before, after }).some(field => !ignoredFields.includes(field))) {
      changed.push({ before, after });
    }
  }
  return { added, changed, removed: [...unmatched.values()] };
}

export function changedFields<Item extends object>({
  before,
  after,
}: Change<Item>): (keyof Item)[] {
  const fields = Object.keys(after) as (keyof Item)[];
  return fields.filter(
    field =>
      before[field] !== after[field] &&
      JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
}

export function diffQuestions(older: Question[], newer: Question[]): Diff<Question> {
  // Inserting one question renumbers its neighbours without changing them.
  return diffById(older, newer, ['number']);
}

export function isRevised({ before, after }: Change<Question>): boolean {
  return after.revision > before.revision;
}
