// What a line looks like by itself. What it is depends on its neighbours, which roles.ts weighs.
import { withoutInvisibles } from '../../characters';
import type { Line } from '../list';

export interface Token extends Line {
  /** "1. Всегда" is numbered, "1 Всегда" undotted, "1" a figure, and "Ответ: 1" a key. */
  kind: 'ticket' | 'section' | 'key' | 'figure' | 'numbered' | 'undotted' | 'text';
  number: string;
  /** The text after the number. */
  rest: string;
}

const NUMBER = String.raw`(?<number>\d{1,5}(?:\.\d{1,5})?)`;
const ANSWER = String.raw`(?:правильный |верный )?ответ[ :№–—-]*`;

const SHAPES: [Token['kind'], RegExp][] = [
  ['ticket', /^(?:Билет|БИЛЕТ|Экзаменационный билет) ?[№N]? ?(?<number>\d+)/],
  ['section', /^(?:\d+\. )?(?:Раздел|РАЗДЕЛ|Тема|ТЕМА) [№ ]*[\dIVX]/],
  ['key', new RegExp(String.raw`^${ANSWER}(?:(?<number>\d.*?)[.;)]*|(?<=[:-] ?).*)$`, 'i')],
  ['figure', /^(?<number>\d{1,3}(?:\.\d+)?)\.?$/],
  ['numbered', new RegExp(String.raw`^${NUMBER} ?(?:\.(?!\d)|\)) ?(?<rest>[^ .,:;)].*)$`)],
  ['undotted', new RegExp(`^${NUMBER} (?<rest>.+)$`)],
];

export const FULL_STOP = /(?<!(?:^| )(?:ст|ч|п))[.;]$/;
export const KEY_IN_STEM = new RegExp(String.raw` ?\( ?${ANSWER}(\d[^)]*?)? ?\)`, 'i');
const OPEN_KEY = new RegExp(String.raw`\( ?${ANSWER}$`, 'i');

/** Where a line break was lost. */
const RUN_TOGETHER = new RegExp(
  [
    // Before an option, but not in «п. 2. Правил».
    /(?=[1-6][.)](?:\s*[\p{L}«"]|\s+[+–-]? ?\d))(?<=\s|\p{L}[.;:?])(?<!\s(?:ст\.|ч\.|п\.|№)\s?)/u,
    /\s(?=Ответ[\s:–—-]+\d[.;]?$)/u,
    // Before a key that follows a full stop, or stands in a column of its own.
    /(?:(?<=\p{L}{3}\.)\s|(?<!^\d[.)])\t)(?=\d$)/u,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'u',
);

const OTHER_HYPHENS = /[\u2010\u2011]|\u00ad\s*$/g;
// Word's bullets and ticks are private-use characters.
const BLANKS = /[\s\p{Cc}\p{Co}]+/gu;

function tokenOf(line: Line): Token {
  for (const [kind, shape] of SHAPES) {
    const match = shape.exec(line.text);
    if (match) {
      return { ...line, kind, number: match.groups?.number ?? '', rest: match.groups?.rest ?? '' };
    }
  }
  return { ...line, kind: 'text', number: '', rest: '' };
}

export function isStructure(text: string): boolean {
  return ['ticket', 'key', 'numbered'].includes(tokenOf({ text, place: '' }).kind);
}

function piecesOf({ text, place }: Line): Line[] {
  const visible = withoutInvisibles(text.replace(OTHER_HYPHENS, '-')).normalize().trim();
  const evenSpaces = (piece: string): string => piece.replace(BLANKS, ' ').trim();
  const isHeading = ['ticket', 'section'].includes(
    tokenOf({ text: evenSpaces(visible), place }).kind,
  );
  return (isHeading ? [visible] : visible.split(RUN_TOGETHER))
    .map(piece => ({ text: evenSpaces(piece), place }))
    .filter(piece => piece.text);
}

/** Whether a wrap has parted a key from its bracket, or an option from its number. */
function isCutShort(text: string, next: Line): boolean {
  const goesOn = ['text', 'undotted'].includes(tokenOf(next).kind) || /^\d\d+$/.test(next.text);
  return OPEN_KEY.test(text) || (goesOn && /(^| )[1-6]\.$/.test(text));
}

export function tokenise(lines: Line[]): Token[] {
  const pieces: Line[] = [];
  for (const piece of lines.flatMap(piecesOf)) {
    const last = pieces.at(-1);
    if (last && isCutShort(last.text, piece)) {
      pieces.splice(-1, 1, ...piecesOf({ ...last, text: `${last.text} ${piece.text}` }));
    } else {
      pieces.push(piece);
    }
  }
  return pieces.map(tokenOf);
}
