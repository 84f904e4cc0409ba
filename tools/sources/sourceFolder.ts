import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type * as z from 'zod';
import { messageOf } from '../../server/command';
import { inNumericOrder, isLitter, isYaml, stemOf } from './fileNames';
import { parseYaml } from './parseYaml';
import { Source, type Sourced } from './source';
import { listSource } from './sourceSchema';

/** Files by their names without folder or extension. */
type FilesByStem = Map<string, string>;

/**
 * The folder of a bank's sources, whose files go by their paths from it. It collects problems, so
 * that one build shows them all.
 */
export class SourceFolder {
  readonly problems: string[] = [];
  private readonly faultyNames = new Set<string>();

  constructor(private readonly root: string) {}

  report(name: string, cause: string, line?: number): void {
    this.faultyNames.add(name);
    this.problems.push(`${path.join(this.root, name)}${line ? `:${line}` : ''}: ${cause}`);
  }

  reportStray(name: string): void {
    this.report(name, 'is a copy, a stray file or a misnamed one: move it away, or rename it');
  }

  /** Whether a problem has been reported in a file whose path starts so. */
  hasProblemIn(prefix: string): boolean {
    return [...this.faultyNames].some(name => name.startsWith(prefix));
  }

  isFolder(name: string): boolean {
    return statSync(path.join(this.root, name), { throwIfNoEntry: false })?.isDirectory() ?? false;
  }

  /** What a subfolder holds, but for litter. */
  list(subfolder: string): string[] {
    return (this.open(subfolder, location => readdirSync(location)) ?? [])
      .filter(name => !isLitter(name))
      .sort(inNumericOrder)
      .map(name => path.posix.join(subfolder, name));
  }

  /** Of files that differ only in extension, such as .yaml and .yml, there may be one. */
  byStem(names: string[]): FilesByStem {
    const files: FilesByStem = new Map();
    for (const name of names) {
      // Composed, as the sources' text is: macOS may list «й» as two characters.
      const stem = stemOf(name).normalize();
      const twin = files.get(stem);
      if (twin) {
        this.report(name, `is a twin of ${twin}: keep one of them`);
      } else {
        files.set(stem, name);
      }
    }
    return files;
  }

  /** The YAML files among these, where nothing else belongs. */
  yamlFiles(names: string[]): FilesByStem {
    names.filter(name => !isYaml(name)).forEach(name => this.reportStray(name));
    return this.byStem(names.filter(isYaml));
  }

  bytes(name: string): Buffer | undefined {
    return this.open(name, location => readFileSync(location));
  }

  yaml(name: string): Source | undefined {
    const report = this.report.bind(this, name);
    // Bytes that are not UTF-8 become U+FFFD, which is refused with its line.
    const parsed = this.open(name, location => parseYaml(readFileSync(location, 'utf8')));
    if (parsed?.kind === 'malformed') {
      parsed.faults.forEach(({ cause, line }) => report(cause, line));
      return undefined;
    }
    return parsed && new Source({ report, lineOf: parsed.lineOf }, parsed.value);
  }

  /** The sound items of a file that holds a list, and none without a file. */
  items<Item>(name: string | undefined, noun: string, schema: z.ZodType<Item>): Sourced<Item>[] {
    const list = name === undefined ? undefined : this.yaml(name)?.read(listSource);
    return list?.source.readEach(noun, schema) ?? [];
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
