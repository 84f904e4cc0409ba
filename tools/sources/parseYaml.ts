import { isNode, LineCounter, parseDocument, Scalar, visit, type YAMLError } from 'yaml';
import type { Path } from './source';

export type ParsedYaml =
  | { kind: 'parsed'; value: unknown; lineOf(path: Path): number | undefined }
  | { kind: 'malformed'; line: number; cause: string };

// In a folded block, YAML keeps the breaks around a line that is indented a space too far.
const BREAK_BY_INDENTED_LINE = /\n(?=[ \t])|(?<=^[ \t].*)\n/gm;
// A lone no-break space beside a digit is meant, as in "10 000". Any other came with pasted text.
const STRAY_SPACE = /\s{2,}|\t|(?<!\d)\s(?!\d)/g;
const ITEM_ID = /^ *- +id: +(\S+)/gm;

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

function describeSyntaxError({ code, message, pos }: YAMLError, text: string): string {
  const id = [...text.slice(0, pos[0]).matchAll(ITEM_ID)].at(-1)?.[1];
  const advice = code === 'BLOCK_AS_IMPLICIT_KEY' ? '; text that holds ": " needs quotes' : '';
  return `bad YAML${id ? ` near "${id}"` : ''}: ${message}${advice}`;
}

/** Reads every scalar as text, so that the label 1.10 does not become the number 1.1. */
export function parseYaml(rawText: string): ParsedYaml {
  const text = rawText.replace(/[ \t]+$/gm, '');
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', prettyErrors: false, lineCounter });

  // Past its first error, the parser mostly reports echoes of it.
  const [error] = document.errors;
  if (error) {
    const { line } = lineCounter.linePos(error.pos[0]);
    return { kind: 'malformed', line, cause: describeSyntaxError(error, text) };
  }

  visit(document, {
    Scalar(_key, scalar) {
      scalar.value = tidy(scalar);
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
