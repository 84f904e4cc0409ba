import type * as z from 'zod';
import type { LawDoc, Provision } from '../../src/domain/bank/schema';
import type { Sourced } from './source';
import type { SourceFolder } from './sourceFolder';
import { lawDocSource, listSource, provisionSource } from './sourceSchema';

const DOCUMENTS = 'documents.yaml';

export interface Law {
  lawDocs: Sourced<LawDoc>[];
  provisions: Sourced<Provision>[];
  /** False when a faulty file or item had to be left out. */
  isWhole: boolean;
}

function readList<Item>(
  folder: SourceFolder,
  file: string,
  noun: string,
  schema: z.ZodType<Item>,
): Sourced<Item>[] {
  return folder.yaml(file)?.read(listSource)?.source.readEach(noun, schema) ?? [];
}

function readProvisions(folder: SourceFolder, lawDocId: string): Sourced<Provision>[] {
  return folder
    .list(`law/${lawDocId}`)
    .flatMap(name => readList(folder, `law/${lawDocId}/${name}`, 'provision', provisionSource))
    .map(({ value, source }) => ({ value: { ...value, lawDocId }, source }));
}

export function readLaw(folder: SourceFolder): Law {
  const earlierProblems = folder.problems.length;
  const lawDocs = readList(folder, `law/${DOCUMENTS}`, 'document', lawDocSource);
  const provisions = folder
    .list('law')
    .filter(name => name !== DOCUMENTS)
    .flatMap(lawDocId => readProvisions(folder, lawDocId));
  return { lawDocs, provisions, isWhole: folder.problems.length === earlierProblems };
}
