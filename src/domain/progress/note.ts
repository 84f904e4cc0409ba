export const NOTE_LIMIT = 2000;

// What reads as one character: a flag, or a sign with its accents, skin tone and joined parts.
const CHARACTER = /\p{Regional_Indicator}{2}|[^](?:\p{Mark}|\p{Emoji_Modifier}|\u200d[^]?)*/gu;

export function noteLength(text: string): number {
  return [...text].length;
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

function cutTo(text: string, limit: number): string {
  let kept = '';
  let length = 0;
  for (const [character] of text.matchAll(CHARACTER)) {
    length += noteLength(character);
    if (length > limit) {
      break;
    }
    kept += character;
  }
  return kept;
}

function commonEnding(before: string, after: string): string {
  const characters = before.match(CHARACTER) ?? [];
  let ending = '';
  for (const character of characters.reverse()) {
    if (!after.endsWith(character + ending)) {
      break;
    }
    ending = character + ending;
  }
  return ending;
}

/** Holds an edit to the limit by cutting what was put in, never the text that follows it. */
export function limitEdit(before: string, after: string): string {
  if (noteLength(after) <= NOTE_LIMIT) {
    return after;
  }
  const ending = after.startsWith(before) ? '' : commonEnding(before, after);
  const opening = after.slice(0, after.length - ending.length);
  return cutTo(opening, NOTE_LIMIT - noteLength(ending)) + ending;
}
