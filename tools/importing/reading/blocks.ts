// One pass serves every layout: they differ only in where the key stands and how numbers look.
import { roleOf, type Block } from './roles';
import type { Token } from './tokens';

/** More lines than a stem and its first option take. */
const LOOKAHEAD = 100;

/** Text outside every item, such as a cover or a heading, is left out. */
export function splitIntoBlocks(tokens: Token[]): Block[] {
  const blocks: Block[] = [];
  let ticket: number | undefined;
  let current: Block | undefined;
  let looseLines: string[] = [];

  function begin({ place }: Token, stem: string[], number?: string): Block {
    const block = { number, place, ticket, stem, options: [], keys: [] };
    blocks.push(block);
    looseLines = [];
    return block;
  }

  tokens.forEach((token, index) => {
    if (token.kind === 'ticket' || token.kind === 'section') {
      ticket = token.kind === 'ticket' ? Number(token.number) : ticket;
      current = undefined;
      looseLines = [];
      return;
    }
    const open = current?.keys.length === 0 ? current : undefined;
    const last = blocks.at(-1);
    const previous = last?.ticket === ticket ? last?.number : undefined;
    const ahead = tokens.slice(index + 1, index + LOOKAHEAD);
    switch (roleOf(token, { ahead, open, previous })) {
      case 'stem':
        current = begin(token, [token.rest], token.number);
        break;
      case 'option':
        current = open ?? begin(token, looseLines);
        current.options.push({
          number: token.number,
          isUndotted: token.kind === 'undotted',
          lines: [token.rest],
        });
        break;
      case 'key':
        current ??= begin(token, looseLines);
        current.keys.push(token.number);
        break;
      case 'text':
        current = open;
        (open?.options.at(-1)?.lines ?? open?.stem ?? looseLines).push(token.text);
    }
  });
  return blocks;
}
