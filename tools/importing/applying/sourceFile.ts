import {
  CST,
  Document,
  isCollection,
  isMap,
  isScalar,
  isSeq,
  Lexer,
  parseDocument,
  visit,
  type Node,
  type YAMLMap,
  type YAMLSeq,
} from 'yaml';
import { yamlText } from '../yamlText';

/** A field that is undefined is left as it is, and one that is null is removed. */
export type Fields = Record<string, unknown>;

interface Splice {
  start: number;
  end: number;
  lines: string;
}

const BOM = '\ufeff';

/** A YAML file edited by whole lines, since printing it again would rewrap all the others. */
export class SourceFile {
  private readonly text: string;
  private readonly root: Node | null;
  private readonly list?: YAMLSeq<YAMLMap>;
  private readonly splices: Splice[] = [];
  /** Kept apart, since they must follow any field that the last item gains. */
  private readonly newItems: Splice[] = [];

  constructor(private readonly original: string) {
    this.text = original
      .replace(BOM, '')
      .replaceAll('\r\n', '\n')
      .replace(/(?<=.)$/, '\n');
    this.root = parseDocument(this.text, { schema: 'failsafe' }).contents;
    const list = isMap(this.root) ? this.root.get('questions') : this.root;
    this.list = isSeq<YAMLMap>(list) ? list : undefined;
  }

  get isChanged(): boolean {
    return this.splices.length + this.newItems.length > 0;
  }

  /** Sets fields of the file itself. */
  set(fields: Fields): void {
    this.setIn(this.root as YAMLMap, fields);
  }

  /** Sets fields of the item whose `key` is `value`, and adds that item if the list has none. */
  setItem(key: string, value: string | number, fields: Fields): void {
    const { list } = this;
    const item = list?.items.find(each => each.get(key) === String(value));
    if (item) {
      this.setIn(item, fields);
      return;
    }
    const [end, indent] = list ? [this.endOf(list), this.indentOf(list)] : [0, 0];
    const lines = yamlText(new Document([{ [key]: value, ...fields }]), indent);
    // An empty list can only be written "[]", which has to go.
    const start = list?.items.length === 0 ? this.startOf(list) : end;
    this.newItems.push({ start, end, lines: `\n${lines}` });
  }

  toString(): string {
    let [edited, position] = ['', 0];
    const splices = [...this.splices, ...this.newItems].sort((a, b) => a.start - b.start);
    for (const { start, end, lines } of splices) {
      edited += this.text.slice(position, start) + lines;
      position = end;
    }
    edited = this.text ? edited + this.text.slice(position) : edited.trimStart();
    const bom = this.original.startsWith(BOM) ? BOM : '';
    return bom + (this.original.includes('\r\n') ? edited.replaceAll('\n', '\r\n') : edited);
  }

  private setIn(map: YAMLMap, fields: Fields): void {
    const indent = this.indentOf(map);
    for (const [key, value] of Object.entries(fields).filter(field => field[1] !== undefined)) {
      const pair = map.items.find(each => isScalar(each.key) && each.key.value === key);
      const end = this.endOf(pair ? (pair.value as Node) : map);
      const start = pair ? this.startOf(pair.key as Node) : end;
      const comments = [...new Lexer().lex(this.text.slice(start, end))]
        .filter(token => CST.tokenType(token) === 'comment')
        .map(comment => `${' '.repeat(indent)}${comment}\n`);
      const field = value === null ? '' : yamlText(new Document({ [key]: value }), indent);
      this.splices.push({ start, end, lines: comments.join('') + field });
    }
  }

  private startOf({ range }: Node): number {
    return this.text.lastIndexOf('\n', range?.[0]) + 1;
  }

  private indentOf(node: Node): number {
    return (node.range?.[0] ?? 0) - this.startOf(node);
  }

  /** The end of its last line of text. A node's own range may take in the comments below it. */
  private endOf(node: Node): number {
    let end = node.range?.[0];
    visit(node, {
      Node(_key, each) {
        const isLeaf = !isCollection(each) || each.flow;
        end = isLeaf ? each.range?.[1] : end;
        return isLeaf ? visit.SKIP : undefined;
      },
    });
    return this.text.indexOf('\n', this.text.slice(0, end).trimEnd().length) + 1;
  }
}
