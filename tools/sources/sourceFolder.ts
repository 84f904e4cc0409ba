import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type * as z from 'zod';
import { messageOf } from '../../server/command';
import { decodeUtf8 } from '../text';
import { parseYaml } from './parseYaml';
import { Source, type Sourced } from './source';
import { listSource } from './sourceSchema';

/** 6 before 6.1 before 13, 20.9 before 20.11, and words after numbers. */
function inNumericOrder(a: string, b: string): number {
  const stem = (name: string): string => path.basename(name, '.yaml');
  return stem(a).localeCompare(stem(b), 'en', { numeric: true });
}

/** The folder of a bank's sources. It collects problems, so that one build shows them all. */
export class SourceFolder {
  readonly problems: string[] = [];

  constructor(private readonly root: string) {}

  report(name: string, cause: string, line?: number): void {
    this.problems.push(`${path.join(this.root, name)}${line ? `:${line}` : ''}: ${cause}`);
  }

  /** The names in a subfolder, but for hidden ones. */
  list(subfolder: string): string[] {
    const names = this.open(subfolder, location => readdirSync(location)) ?? [];
    return names.filter(name => !name.startsWith('.')).sort(inNumericOrder);
  }

  bytes(name: string): Buffer | undefined {
    return this.open(name, location => readFileSync(location));
  }

  yaml(name: string): Source | undefined {
    const report = this.report.bind(this, name);
    const parsed = this.open(name, location => parseYaml(decodeUtf8(readFileSync(location))));
    if (parsed?.kind === 'malformed') {
      report(parsed.cause, parsed.line);
      return undefined;
    }
    return parsed && new Source({ report, lineOf: parsed.lineOf }, parsed.value);
  }

  /** The sound items of a file that holds a list. */
  items<Item>(name: string, noun: string, schema: z.ZodType<Item>): Sourced<Item>[] {
    return this.yaml(name)?.read(listSource)?.source.readEach(noun, schema) ?? [];
  }

  /** Likewise, of a file that a bank may do without. */
  optionalItems<Item>(name: string, noun: string, schema: z.ZodType<Item>): Sourced<Item>[] {
    return existsSync(path.join(this.root, name)) ? this.items(name, noun, schema) : [];
  }

  private open<Result>(name: string, read: (location: string) => Result): Result | undefined {
    try {
      return read(path.join(this.root, name));
    } catch (error) {
      this.report(name, messageOf(error));
      return undefined;
    }
  }
}
