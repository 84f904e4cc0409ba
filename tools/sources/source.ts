import type * as z from 'zod';
import { fieldOf } from '../../src/domain/bank/fieldOf';

export type Path = PropertyKey[];

export interface SourceFile {
  lineOf(path: Path): number | undefined;
  report(cause: string, line?: number): void;
}

/** A part of the bank, with the place that it was read from. */
export interface Sourced<Value> {
  value: Value;
  source: Source;
}

/** Only the sources tell what was taken from someone's list; the bank file does not. */
export type Importable<Value> = Value & { imported: boolean };

/** Turns a part into another that keeps its place. */
export function converted<From, To>(
  convert: (value: From) => To,
): (part: Sourced<From>) => Sourced<To> {
  return ({ value, source }) => ({ value: convert(value), source });
}

const KINDS: Record<string, string> = {
  string: 'text; put it in quotes if it starts with a bracket or holds ": "',
  array: 'a list',
  object: 'a set of keys',
};

/** Zod's own wording speaks of JavaScript's types. */
const inPlainWords: z.core.$ZodErrorMap = issue => {
  if (issue.code !== 'invalid_type') {
    return undefined;
  }
  return issue.input === undefined ? 'is missing' : `must be ${KINDS[issue.expected]}`;
};

/** A value in a source file. It knows where it stands, so it can say what is wrong there. */
export class Source {
  constructor(
    private readonly file: SourceFile,
    private readonly value: unknown,
    private readonly path: Path = [],
    private readonly subject = '',
  ) {}

  report(cause: string, field: Path = [], at = field): void {
    const fieldName = field.map(key => (typeof key === 'number' ? `#${key + 1}` : key)).join(' ');
    this.file.report(
      [this.subject, fieldName, cause].filter(Boolean).join(': '),
      this.file.lineOf([...this.path, ...at]),
    );
  }

  /** Gives nothing when the value does not fit, after reporting every reason. */
  read<Value>(schema: z.ZodType<Value>): Sourced<Value> | undefined {
    const parsed = schema.safeParse(this.value, { error: inPlainWords });
    for (const issue of parsed.error?.issues ?? []) {
      if (issue.code === 'unrecognized_keys') {
        issue.keys.forEach(key =>
          this.report(`unknown key "${key}"`, issue.path, [...issue.path, key]),
        );
      } else {
        this.report(issue.message, issue.path);
      }
    }
    return parsed.success ? { value: parsed.data, source: this } : undefined;
  }

  /** Reads this list, or the one under `key`, item by item, so that one fault hides no other. */
  readEach<Value>(noun: string, schema: z.ZodType<Value>, key?: string): Sourced<Value>[] {
    const list = key ? fieldOf(this.value, key) : this.value;
    const listPath = key ? [...this.path, key] : this.path;
    return (Array.isArray(list) ? list : []).flatMap((item: unknown, index) => {
      const subject = `${noun} ${JSON.stringify(fieldOf(item, 'id') || fieldOf(item, 'number') || index + 1)}`;
      return new Source(this.file, item, [...listPath, index], subject).read(schema) ?? [];
    });
  }
}
