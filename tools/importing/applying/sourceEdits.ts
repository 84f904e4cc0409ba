import {
  accessSync,
  constants,
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { messageOf } from '../../../server/command';
import { compileBank } from '../../sources/compileBank';
import { isYaml } from '../../sources/fileNames';
import { SourceFolder } from '../../sources/sourceFolder';
import { SourceFile } from './sourceFile';

/** Edits to a folder of sources, which reach it together or not at all. */
export class SourceEdits {
  private readonly files = new Map<string, SourceFile>();
  private readonly names: string[];

  constructor(private readonly root: string) {
    const folder = new SourceFolder(root);
    this.names = [...folder.list('.'), ...folder.list('topics')].filter(isYaml);
  }

  /** By its path with no extension or ordinal: "bank", "topics/use". It is made if absent. */
  file(subject: string): SourceFile {
    const name =
      this.names.find(each => each.replace(/(?<=\/)\d+-|\.\w+$/g, '') === subject) ??
      `${subject}.yaml`;
    const location = path.join(this.root, name);
    const file =
      this.files.get(name) ??
      new SourceFile(existsSync(location) ? readFileSync(location, 'utf8') : '');
    this.files.set(name, file);
    return file;
  }

  /** Builds an edited copy first, beside the sources, so that its files can be moved in whole. */
  save(): void {
    const changed = [...this.files].filter(([, file]) => file.isChanged);
    changed.forEach(([name]) => accessSync(path.join(this.root, name, '..'), constants.W_OK));
    const copy = mkdtempSync(`${path.resolve(this.root)}.import-`);
    try {
      cpSync(this.root, copy, { recursive: true, dereference: true });
      changed.forEach(([name, file]) => writeFileSync(path.join(copy, name), String(file)));
      this.requireBuildable(copy);
      changed.forEach(([name]) => renameSync(path.join(copy, name), path.join(this.root, name)));
    } finally {
      rmSync(copy, { recursive: true });
    }
  }

  private requireBuildable(copy: string): void {
    try {
      compileBank(copy);
    } catch (error) {
      const cause = messageOf(error).replaceAll(copy, this.root);
      throw new Error(`Nothing was written, since the result would not build. ${cause}`);
    }
  }
}
