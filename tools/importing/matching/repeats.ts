import { rightTextOf } from '../../../src/domain/bank/wording';
import { wordsOf } from '../../../src/domain/search/words';
import { type Item, type Ticket } from '../list';
import { isFigure, rootsOf } from './terms';

const NEGATIONS = ['не', 'ни', 'нет', 'без'];
const MAX_WORDS_ADDED = 2;

/** An item as it reads whatever its case, its punctuation and the order of its options. */
interface Reading {
  item: Item;
  words: string;
  roots: Set<string>;
  /** Its figures and negations, in which no difference is small. */
  facts: string;
}

function plain(text: string): string {
  return wordsOf(text).join(' ');
}

function readingOf(item: Item): Reading {
  const words = [plain(item.text), ...item.options.map(plain).sort()].join(' | ');
  const roots = rootsOf(words);
  const facts = roots.filter(root => isFigure(root) || NEGATIONS.includes(root));
  return { item, words, roots: new Set(roots), facts: facts.sort().join() };
}

/** Endings may differ, and one of the two may have a couple of words more. */
function areNearlySame(one: Reading, other: Reading): boolean {
  if (one.roots.size > other.roots.size) {
    return areNearlySame(other, one);
  }
  return (
    other.roots.size - one.roots.size <= MAX_WORDS_ADDED &&
    [...one.roots].every(root => other.roots.has(root)) &&
    haveSameKey(one.item, other.item)
  );
}

function haveSameKey(one: Item, other: Item): boolean {
  const at = other.options.map(plain).indexOf(plain(rightTextOf(one)));
  return other.correctIndex === (at < 0 ? one.correctIndex : at);
}

function doubtsAboutRepeat(first: Reading, { item, words }: Reading): string[] {
  const quoted = `«${item.text} ${item.options.join(' / ')}»`;
  return [
    words !== first.words && `Item ${item.number} is merged into it, but reads ${quoted}.`,
    !haveSameKey(first.item, item) &&
      `Item ${item.number} repeats it with ${rightTextOf(item) ? `the key «${rightTextOf(item)}»` : 'no key'}.`,
  ].filter(doubt => doubt !== false);
}

interface MergedList {
  items: Item[];
  tickets: Ticket[];
  /** Such as "4.2 = 1.7". */
  repeats: string[];
}

/** Only in tickets may a repeat differ a little. In a list, a word's difference is meant. */
export function mergeRepeats(all: Item[]): MergedList {
  const groups = new Map<string, Reading[]>();
  const { items, tickets, repeats }: MergedList = { items: [], tickets: [], repeats: [] };
  for (const item of all) {
    const reading = readingOf({ ...item, flags: [...item.flags] });
    const group = item.ticket === undefined ? reading.words : reading.facts;
    const alike = groups.get(group) ?? [];
    const first =
      alike.find(each => each.words === reading.words) ??
      alike.find(each => areNearlySame(each, reading));
    if (first) {
      first.item.flags.push(...doubtsAboutRepeat(first, reading));
      repeats.push(`${item.number} = ${first.item.number}`);
    } else {
      alike.push(reading);
      groups.set(group, alike);
      items.push(reading.item);
    }
    if (item.ticket !== undefined && item.ticket !== tickets.at(-1)?.number) {
      tickets.push({ number: item.ticket, items: [] });
    }
    tickets.at(-1)?.items.push((first ?? reading).item.number);
  }
  return { items, tickets, repeats };
}
