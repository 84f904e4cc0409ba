// Places where YAML is well formed, yet does not say what its writer sees in it.
import {
  isAlias,
  isNode,
  isPair,
  isScalar,
  isSeq,
  visit,
  type Document,
  type Node,
  type Scalar,
} from 'yaml';
import { KNOWN_KEYS } from './sourceSchema';

export interface Trap {
  offset: number;
  cause: string;
}

/** Keys of ids, numbers, dates, flags and addresses. Whatever follows one is a comment. */
const CODE_KEY =
  /^(id|label|version|revision|number|publishedAt|lawAsOf|since|exam(?!Note).*|category|topic|provision|image|url|officialUrl|extra|fixedOrder|imported|mustRead|terms|related|questions)$/;
/** Keys of whole sentences, which show by their last sign whether they have ended. */
const SENTENCE_KEY =
  /^(text|explanation|summary|meaning|description|caveat|before|now|about|examNote)$/;
const SENTENCE_END = /[.?!…:][»")]*$/;
const NAMES_THE_SIGN = /(знак|символ|реш[её]тк|клавиш|кнопк)\p{L}*$/iu;

const KEY_OPENING_A_LINE = new RegExp(`(?<=\\n[ \\t]*(?:- *)?)(?:${KNOWN_KEYS.join('|')}) *:`, 'i');
const ENTITY = /&(?:[a-z][a-z\d]+|#\d+|#x[\da-f]+);/i;
const COMMENT_IN_BLOCK = /(?<=\n *|\n.*[.?!…:;] +)#(?: |$)/m;
const ITEM_OPENING_A_LINE = /(?<=\n *)- /;

const QUOTE_IT = 'put the text in quotes';

/** A scalar that is a value, and what stands around it. */
interface Value {
  scalar: Scalar;
  start: number;
  end: number;
  /** The key that it stands under, perhaps as an item of a list. */
  key: string;
  keyColumn: number;
  isListItem: boolean;
}

function columnOf(offset: number, file: string): number {
  return offset - file.lastIndexOf('\n', offset) - 1;
}

function describeEntity(entity: string): string {
  return `"${entity}" is HTML: type the character itself`;
}

function search(
  source: string,
  start: number,
  pattern: RegExp,
  describe: (found: string) => string,
): Trap[] {
  const match = pattern.exec(source);
  return match ? [{ offset: start + match.index, cause: describe(match[0]) }] : [];
}

/** A key on a later line of this source of a scalar, which starts at `start`. */
export function findSwallowedKey(source: string, start: number): Trap[] {
  return search(
    source,
    start,
    KEY_OPENING_A_LINE,
    key =>
      `"${key}" is read as part of the text above it: indent it less, or close that text's quote`,
  );
}

function readsAsRestOfText({ scalar, key }: Value, comment: string): boolean {
  const text = String(scalar.value).trim();
  const isUnfinished =
    SENTENCE_KEY.test(key) || NAMES_THE_SIGN.test(text) || /^\s*\d/.test(comment);
  return /^[^\s#]/.test(comment) || (isUnfinished && !SENTENCE_END.test(text));
}

/** «дробью #7 в тире», on one line or wrapped before the "#". */
function findCuttingComment(value: Value, file: string): Trap[] {
  const { scalar, start, end, key, keyColumn, isListItem } = value;
  if (scalar.type?.startsWith('QUOTE') || CODE_KEY.test(key)) {
    return [];
  }
  const cutAt = (offset: number): Trap[] =>
    search(
      file.slice(offset),
      offset,
      /.+/,
      lost =>
        `"${lost}" is cut off as a comment: ${QUOTE_IT}, or move a real comment above its key`,
    );
  if (/^\d/.test(scalar.commentBefore ?? '')) {
    return cutAt(file.lastIndexOf('#', start));
  }
  const [, gap = '', comment] = /^(\s*)#(.*)/.exec(file.slice(end)) ?? [];
  const offset = end + gap.length;
  const isOnOwnLine = file.slice(end - 1, offset).includes('\n');
  const textColumn = isListItem ? columnOf(start, file) : keyColumn + 1;
  const standsAsText = !isOnOwnLine || columnOf(offset, file) >= textColumn;
  return comment !== undefined && standsAsText && readsAsRestOfText(value, comment)
    ? cutAt(offset)
    : [];
}

/** A key, a comment or a list's item that has become part of the text above it. */
function findSwallowed({ scalar, start, end, isListItem }: Value, file: string): Trap[] {
  const source = file.slice(start, end);
  const keys = findSwallowedKey(source, start);
  if (keys.length > 0 || scalar.type?.startsWith('QUOTE')) {
    return keys;
  }
  if (scalar.type?.startsWith('BLOCK')) {
    return search(
      source,
      start,
      COMMENT_IN_BLOCK,
      () => 'a comment inside a block of text would be shown to users: move it above the key',
    );
  }
  return isListItem
    ? search(
        source,
        start,
        ITEM_OPENING_A_LINE,
        () => 'this item is read as part of the one above it: indent it less',
      )
    : [];
}

/** [калибр 4,5 мм] is a list of two. */
function findSplitNumber({ scalar, end, key }: Value, file: string): Trap[] {
  return /^\d,\d/.test(file.slice(end - 1)) && !CODE_KEY.test(key)
    ? [{ offset: end, cause: `the comma after "${scalar.value}" splits a number: ${QUOTE_IT}` }]
    : [];
}

function findEntity({ start, end }: Value, file: string): Trap[] {
  return search(file.slice(start, end), start, ENTITY, describeEntity);
}

function findInValue(value: Value, file: string): Trap[] {
  return [findSwallowed, findCuttingComment, findSplitNumber, findEntity].flatMap(find =>
    find(value, file),
  );
}

/** Tags, anchors and aliases. The sources use none, so each is the start of a text. */
function findMarkup(node: Node, file: string): Trap[] {
  const [start = 0] = node.range ?? [];
  const signs = isAlias(node) ? ['*'] : [node.tag && '!', node.anchor && '&'];
  return signs.flatMap(sign => {
    if (!sign) {
      return [];
    }
    const offset = file.lastIndexOf(sign, start);
    return search(file.slice(offset), offset, /\S+/, word =>
      ENTITY.test(word)
        ? describeEntity(word)
        : `"${word}" is read as YAML's markup and would vanish: ${QUOTE_IT}`,
    );
  });
}

export function findTraps(document: Document, file: string): Trap[] {
  const traps: Trap[] = [];
  visit(document, {
    Node(role, node, ancestors) {
      traps.push(...findMarkup(node, file));
      const key = ancestors.findLast(isPair)?.key;
      if (isScalar(node) && node.range && role !== 'key' && isNode(key) && key.range) {
        const [start, end] = node.range;
        const keyColumn = columnOf(key.range[0], file);
        const isListItem = isSeq(ancestors.at(-1));
        traps.push(
          ...findInValue(
            { scalar: node, start, end, key: String(key), keyColumn, isListItem },
            file,
          ),
        );
      }
    },
  });
  return traps;
}
