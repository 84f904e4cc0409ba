import { Scalar, visit, type Document } from 'yaml';
import type { Wording } from '../../src/domain/bank/schema';

const LINE_WIDTH = 100;
/** What fits on a line after the deepest key. */
const LONGEST_PLAIN = 82;

/** Prints in the manner of the sources, for text that is to stand `indent` columns in. */
export function yamlText(document: Document, indent = 0): string {
  visit(document, {
    Scalar(_key, scalar) {
      const { value } = scalar;
      if (typeof value === 'string' && value.length > LONGEST_PLAIN && !value.includes('\n')) {
        scalar.type = Scalar.BLOCK_FOLDED;
      }
    },
  });
  return document
    .toString({ lineWidth: LINE_WIDTH - indent, nullStr: '', singleQuote: true })
    .replace(/^(?=.)/gm, ' '.repeat(indent));
}

export function optionsAsSource({ options, correctIndex }: Wording): Record<string, string>[] {
  return options.map((text, index) => ({ [index === correctIndex ? 'right' : 'wrong']: text }));
}
