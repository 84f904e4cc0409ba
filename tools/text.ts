const READABLE_LIST_LENGTH = 20;

/** `1 question`, `2 questions`. */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** A heading with its lines indented below it. */
export function outline(heading: string, lines: string[]): string {
  return [heading, ...lines.map(line => line.replace(/^/gm, '  '))].join('\n');
}

/** An outline that counts its entries, and is left out when it has none. */
export function section(title: string, entries: string[]): string[] {
  return entries.length > 0 ? [outline(`${title} (${entries.length}):`, entries)] : [];
}

/** The head of a list that may be too long to read, and how much of it is left out. */
export function capped(entries: string[]): string[] {
  const excess = entries.length - READABLE_LIST_LENGTH;
  return excess > 0 ? [...entries.slice(0, READABLE_LIST_LENGTH), `…and ${excess} more`] : entries;
}

/** `The sources have 2 problems:`, and those problems. */
export function listProblems(opening: string, problems: string[]): string {
  return outline(`${opening} ${counted(problems.length, 'problem')}:`, capped(problems));
}

/** Drops a byte order mark, and throws on another encoding instead of garbling it. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}
