// What a line is, judged by its neighbours. Stems and options may be numbered alike, and a wrapped
// line may start with any figure; what tells a stem is that options 1 and 2 follow it.
import { follows, hasSection, nextNumber } from './numbering';
import { FULL_STOP, KEY_IN_STEM, type Token } from './tokens';

const USUAL_OPTIONS = 3;
const LOWER_CASE = /^\p{Ll}/u;

/** The lines of one item. */
export interface Block {
  /** Absent where options or a key stand under no numbered stem. */
  number?: string;
  place: string;
  ticket?: number;
  stem: string[];
  options: { number: string; isUndotted: boolean; lines: string[] }[];
  keys: string[];
}

interface Context {
  ahead: Token[];
  /** The item being read, until its key closes it. */
  open?: Block;
  /** The last item's number. */
  previous?: string;
}

type Role = 'stem' | 'option' | 'key' | 'text';

/** In a ticket, a key is followed at once by the next row's number. */
function endsItem({ kind }: Token, index: number, tokens: Token[]): boolean {
  const [before, after] = [tokens[index - 1], tokens[index + 1]];
  return kind === 'figure'
    ? FULL_STOP.test(before?.text ?? '') || after?.kind === 'figure'
    : ['key', 'section', 'ticket'].includes(kind);
}

function upTo(tokens: Token[], isEnd: typeof endsItem): Token[] {
  const end = tokens.findIndex(isEnd);
  return end < 0 ? tokens : tokens.slice(0, end);
}

/** The numbers that open the coming lines, as far as the item could reach. */
function numbersAhead(ahead: Token[]): string[] {
  return upTo(ahead, endsItem)
    .filter(token => token.kind === 'numbered')
    .map(token => token.number);
}

function opensOptions([first, second]: string[]): boolean {
  return first === '1' && second === '2';
}

function isOptionNext([first, ...later]: string[], option: number): boolean {
  return first === String(option) && !opensOptions(later);
}

function hasEnded({ options }: Block): boolean {
  return FULL_STOP.test(options.at(-1)?.lines.at(-1) ?? '');
}

function roleOfNumbered({ number }: Token, { ahead, open }: Context): Role {
  const numbers = numbersAhead(ahead);
  const wrapped = upTo(ahead, ({ kind }) => kind === 'numbered');
  if (!open) {
    const hasUndottedOption = wrapped.some(each => each.kind === 'undotted' && each.number === '1');
    return number === '1' && isOptionNext(numbers, 2) && !hasUndottedOption ? 'option' : 'stem';
  }
  const isInTurn = follows(open.number, number);
  // Past a figure, which may be a key, the options could be the next item's.
  const hasOptions = opensOptions(numbers) && !wrapped.some(each => each.kind === 'figure');
  if (Number(number) === open.options.length + 1) {
    return isInTurn && hasOptions ? 'stem' : 'option';
  }
  const isAmongOptions = isOptionNext(numbers, Number(number) + 1);
  if ((isInTurn && !isAmongOptions) || (hasOptions && open.options.length > 0)) {
    return 'stem';
  }
  return /^[1-6]$/.test(number) ? 'option' : 'text';
}

/** A number that lost its dot, or a figure that a wrapped line happens to start with. */
function roleOfUndotted({ number, rest }: Token, { ahead, open, previous }: Context): Role {
  const numbers = numbersAhead(ahead);
  if (LOWER_CASE.test(rest)) {
    return 'text';
  }
  if (!open) {
    const isStem = follows(previous, number) && (hasSection(number) || opensOptions(numbers));
    return isStem ? 'stem' : 'text';
  }
  const due = open.options.length + 1;
  if (hasEnded(open) && number === nextNumber(previous) && opensOptions(numbers)) {
    return 'stem';
  }
  const isLacking =
    isOptionNext(numbers, due + 1) || (due <= USUAL_OPTIONS && !isOptionNext(numbers, due));
  return number === String(due) && isLacking ? 'option' : 'text';
}

/** A key, the number of a table's row, or a figure that wrapped onto a line of its own. */
function roleOfFigure({ number }: Token, { ahead, open, previous }: Context): Role {
  const [next] = ahead;
  const numbers = numbersAhead(ahead);
  if (open?.options.length === 0 || LOWER_CASE.test(next?.text ?? '')) {
    return 'text';
  }
  const isInTurn = hasSection(number) ? follows(previous, number) : number === nextNumber(previous);
  if (isInTurn && next?.kind === 'text' && (open ? opensOptions(numbers) : numbers.length > 0)) {
    return 'stem';
  }
  if (hasSection(number)) {
    return 'text';
  }
  if (!open || hasEnded(open)) {
    return 'key';
  }
  const hasNamedKey = next?.kind === 'key' || KEY_IN_STEM.test(open.stem.join(' '));
  return hasNamedKey || isOptionNext(numbers, open.options.length + 1) ? 'text' : 'key';
}

export function roleOf(token: Token, context: Context): Role {
  switch (token.kind) {
    case 'numbered':
      return roleOfNumbered(token, context);
    case 'undotted':
      return roleOfUndotted(token, context);
    case 'figure':
      return roleOfFigure(token, context);
    default:
      return token.kind === 'key' ? 'key' : 'text';
  }
}
