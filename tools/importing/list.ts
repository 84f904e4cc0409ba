import { isDeepStrictEqual } from 'node:util';
import type { Wording } from '../../src/domain/bank/schema';

const EXCERPT_LENGTH = 120;

/** A line of a list's file. Its place is for a person to find it by: "page 3". */
export interface Line {
  text: string;
  place: string;
}

/** Its `correctIndex` is -1 while it has no key. */
export interface Item extends Wording {
  number: string;
  place: string;
  ticket?: number;
  /** What a person has to look at before the item is applied. */
  flags: string[];
}

export interface Ticket {
  number: number;
  /** The numbers of its items. */
  items: string[];
}

export function isSameWording(one: Wording, other: Wording): boolean {
  return (
    one.text === other.text &&
    one.correctIndex === other.correctIndex &&
    isDeepStrictEqual(one.options, other.options)
  );
}

/** As much of a text as it takes to recognise it in a report. */
export function excerpt(text: string): string {
  return text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH).trimEnd()}…` : text;
}
