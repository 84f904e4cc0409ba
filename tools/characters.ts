// Controls, private-use signs such as Word's bullets, halves of a pair, and foreign line breaks.
const UNREADABLE = /(?![\t\n\r])[\p{Cc}\p{Co}\p{Cs}\p{Zl}\p{Zp}\ufffc-\uffff]/u;

/** Says what is wrong with the text's first character that no reader should meet, if it has one. */
export function describeBadCharacter(text: string): string | undefined {
  const code = UNREADABLE.exec(text)?.[0].codePointAt(0);
  if (code === undefined) {
    return undefined;
  }
  const name = `U+${code.toString(16).toUpperCase().padStart(4, '0')}`;
  return name === 'U+FFFD'
    ? `holds a garbled character (${name}): save the file as UTF-8, and retype what was lost`
    : `holds the unprintable character ${name}: delete it`;
}

/** Drops what an editor does not show: byte order marks, zero-width spaces, soft hyphens. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

function essenceOf(text: string): string {
  return withoutInvisibles(text)
    .normalize()
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\p{Quotation_Mark}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[ .,;!]+$/, '');
}

/** Whether two texts differ in nothing but typography. */
export function areAlike(one: string, other: string): boolean {
  return one === other || essenceOf(one) === essenceOf(other);
}
