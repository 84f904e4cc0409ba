import { BANK_LIMITS } from '../../../src/domain/bank/limits';
import { counted } from '../../text';
import { needFixedOrder } from '../fixedOrder';
import { excerpt, type Item, type Line } from '../list';
import { splitIntoBlocks } from './blocks';
import { follows } from './numbering';
import type { Block } from './roles';
import { FULL_STOP, KEY_IN_STEM, tokenise } from './tokens';
import { unwrapperOf, type Unwrap } from './unwrap';

export interface ParsedList {
  items: Item[];
  /** What could not be read, each with its place. */
  problems: string[];
}

// Options get shuffled, so the ";" or "." that closes one goes too, unless it shortens a word.
const STRAY_MARKS = /(?<=[\p{L}\d)»"”%°!?])(?<! (?:др|пр|т\. ?[дп]))[^\p{L}\d)»"”%°!?]+$/u;

function doubtsAbout({ number, stem, options, keys }: Block, usualCount: number): string[] {
  const numbers = options.map(option => option.number);
  const lastLines = options.at(-1)?.lines ?? [];
  return [
    !number && 'It has no number: check where its text begins.',
    numbers.some((each, index) => Number(each) !== index + 1) &&
      `Its options are numbered ${numbers.join(', ')}.`,
    options.length !== usualCount &&
      `It has ${options.length} options, and most have ${usualCount}.`,
    options.some(
      ({ isUndotted }, at) =>
        isUndotted && !/[.;:?]$/.test((options[at - 1]?.lines ?? stem).join(' ')),
    ) && 'An option lacks its dot: check where it begins.',
    keys.length === 0 &&
      lastLines.some(
        (line, at) => /^\P{Ll}/u.test(line) && FULL_STOP.test(lastLines[at - 1] ?? ''),
      ) &&
      'Its last option may have run on into the text below it.',
  ].filter(doubt => doubt !== false);
}

function toItem(block: Block, usualCount: number, unwrap: Unwrap): Item {
  const { number = '?', place, ticket } = block;
  const stem = unwrap(block.stem);
  const options = block.options.map(({ lines }) => unwrap(lines).replace(STRAY_MARKS, ''));
  const keys = [...new Set([KEY_IN_STEM.exec(stem)?.[1], ...block.keys].filter(Boolean))];
  const correctIndex = options.findIndex((_, index) => keys.join() === String(index + 1));
  const flags = doubtsAbout(block, usualCount);
  if (correctIndex < 0) {
    const fault = keys.length > 0 ? `Its key reads "${keys.join('" and "')}"` : 'It has no key';
    flags.unshift(`${fault}: mark the right option.`);
  }
  return {
    number: ticket === undefined ? number : `${ticket}.${number}`,
    place,
    ticket,
    text: stem.replace(KEY_IN_STEM, '').replace(/([?:.])? ?;$/, (_, mark = ':') => mark),
    options,
    correctIndex,
    fixedOrder: needFixedOrder(options),
    flags,
  };
}

function isReadable({ options }: Block): boolean {
  return options.length >= BANK_LIMITS.minOptions;
}

function gapBetween(noun: string, previous?: string | number, number?: string | number): string[] {
  if (number === undefined || follows(previous?.toString(), String(number))) {
    return [];
  }
  const position = previous === undefined ? 'first' : `after ${previous}`;
  return [`a gap in the numbering: ${noun} ${number} comes ${position}`];
}

function problemsOf(blocks: Block[]): string[] {
  let ticket: number | undefined;
  let number: string | undefined;
  return blocks.flatMap(block => {
    const faults =
      block.ticket === ticket
        ? gapBetween('item', number, block.number)
        : [
            ...gapBetween('ticket', ticket, block.ticket),
            ...gapBetween('item', undefined, block.number),
          ];
    if (!isReadable(block)) {
      const opening = excerpt(
        [block.number, ...block.stem].join(' ').trim() || block.keys.join(' '),
      );
      faults.push(`"${opening}" has ${counted(block.options.length, 'numbered option')}`);
    }
    ticket = block.ticket;
    number = block.number ?? number;
    const place = ticket === undefined ? block.place : `${block.place}, ticket ${ticket}`;
    return faults.map(fault => `${place}: ${fault}`);
  });
}

/** The familiar text is any on the same subject, and helps to mend hyphenated words. */
export function parseList(lines: Line[], familiarText = ''): ParsedList {
  const tokens = tokenise(lines);
  const unwrap = unwrapperOf([familiarText, ...tokens.map(token => token.text)].join('\n'));
  const blocks = splitIntoBlocks(tokens);
  const readable = blocks.filter(isReadable);
  const counts = readable.map(block => block.options.length).sort((a, b) => a - b);
  const usualCount = counts[Math.floor(counts.length / 2)] ?? 0;
  return {
    items: readable.map(block => toItem(block, usualCount, unwrap)),
    problems: problemsOf(blocks),
  };
}
