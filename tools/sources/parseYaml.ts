import {
  isNode,
  LineCounter,
  parseDocument,
  Scalar,
  visit,
  type ErrorCode,
  type YAMLError,
} from 'yaml';
import { describeBadCharacter, withoutInvisibles } from '../characters';
import type { Path } from './source';
import { findSwallowedKey, findTraps, type Trap } from './yamlTraps';

interface Fault {
  line: number;
  cause: string;
}

type ParsedYaml =
  | { kind: 'parsed'; value: unknown; lineOf(path: Path): number | undefined }
  | { kind: 'malformed'; faults: Fault[] };

// In a folded block, YAML keeps the breaks around a line that is indented a space too far.
const BREAK_BY_INDENTED_LINE = /\n(?=[ \t])|(?<=^[ \t].*)\n/gm;
// A lone no-break space beside a digit is meant, as in "10 000". Any other came with pasted text.
const STRAY_SPACE = /\s{2,}|\t|(?<!\d)\s(?!\d)/g;
const NULL = /^(~|null)$/i;
const UP_TO_COLON = /^[^]*?:(?=\s|$)/;
const CURED_BY_QUOTES: ErrorCode[] = [
  'BAD_SCALAR_START',
  'BLOCK_AS_IMPLICIT_KEY',
  'MISSING_CHAR',
  'UNEXPECTED_TOKEN',
];
const LINE_OPENING = /^[\p{Zs}-]*([a-z]+:\p{Zs}*)?/gimu;
const ITEM_ID = /^ *- +id: +(\S+)/gm;

/** The file as its writer sees it: a no-break space in an indent or after a key looks like any other. */
function asSeen(rawText: string): string {
  return withoutInvisibles(rawText)
    .replace(/\r\n?/g, '\n')
    .replace(LINE_OPENING, opening => opening.replace(/\p{Zs}/gu, ' '))
    .replace(/[\p{Zs}\t]+$/gmu, '');
}

/** Evens out what an editor does not show, so that it never counts as a change to the bank. */
function tidy({ type, value }: Scalar): string {
  const text = String(value);
  return (type === Scalar.BLOCK_FOLDED ? text.replace(BREAK_BY_INDENTED_LINE, ' ') : text)
    .split('\n')
    .map(line => line.trim().replace(STRAY_SPACE, ' '))
    .join('\n')
    .trim()
    .normalize();
}

function describeSyntaxError({ code, message, pos: [start] }: YAMLError, text: string): Trap {
  const id = [...text.slice(0, start).matchAll(ITEM_ID)].at(-1)?.[1];
  const isStrayColon = code === 'BLOCK_AS_IMPLICIT_KEY';
  // The parser points at the unquoted text, though the colon may be that of a key below it.
  const [swallowed] = isStrayColon
    ? findSwallowedKey(UP_TO_COLON.exec(text.slice(start))?.[0] ?? '', start)
    : [];
  const advice = CURED_BY_QUOTES.includes(code)
    ? '; text that starts with a sign or holds ": " needs quotes'
    : '';
  return (
    swallowed ?? {
      offset: start,
      cause: `bad YAML${id ? ` near "${id}"` : ''}: ${message}${advice}`,
    }
  );
}

/** Only the first, since a file in another encoding has one on every line. */
function findBadCharacter(text: string): Fault | undefined {
  const causes = text.split('\n').map(describeBadCharacter);
  const index = causes.findIndex(Boolean);
  const cause = causes[index];
  return cause ? { line: index + 1, cause } : undefined;
}

/**
 * Reads every scalar as text, so that the label 1.10 does not become the number 1.1. Only null
 * and ~ keep their meaning, which is that of a key left out.
 */
export function parseYaml(rawText: string): ParsedYaml {
  const text = asSeen(rawText);
  const badCharacter = findBadCharacter(text);
  if (badCharacter) {
    return { kind: 'malformed', faults: [badCharacter] };
  }
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', prettyErrors: false, lineCounter });

  // Past its first error, the parser mostly reports echoes of it.
  const [error] = document.errors;
  const traps = error ? [describeSyntaxError(error, text)] : findTraps(document, text);
  if (traps.length > 0) {
    const faults = traps.map(({ offset, cause }) => ({
      line: lineCounter.linePos(offset).line,
      cause,
    }));
    return { kind: 'malformed', faults };
  }

  visit(document, {
    Scalar(role, scalar) {
      const isNull = role !== 'key' && scalar.type === Scalar.PLAIN && NULL.test(tidy(scalar));
      scalar.value = isNull ? undefined : tidy(scalar);
    },
  });

  /** A missing key gets the line of the item that lacks it. */
  function lineOf(path: Path): number | undefined {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) {
      return lineCounter.linePos(node.range[0]).line;
    }
    return path.length > 0 ? lineOf(path.slice(0, -1)) : undefined;
  }

  return { kind: 'parsed', value: document.toJS(), lineOf };
}
