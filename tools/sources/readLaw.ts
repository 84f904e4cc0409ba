import type { LawDoc, Provision } from '../../src/domain/bank/schema';
import { converted, type Sourced } from './source';
import type { SourceFolder } from './sourceFolder';
import { lawDocSource, provisionSource } from './sourceSchema';

const DOCUMENTS = 'documents.yaml';

export interface Law {
  lawDocs: Sourced<LawDoc>[];
  provisions: Sourced<Provision>[];
  /** False when a faulty file or item had to be left out. */
  isWhole: boolean;
}

function readProvisions(folder: SourceFolder, lawDocId: string): Sourced<Provision>[] {
  return folder
    .list(`law/${lawDocId}`)
    .flatMap(name => folder.items(`law/${lawDocId}/${name}`, 'provision', provisionSource))
    .map(converted(({ related, ...fields }) => ({ ...fields, lawDocId, relatedIds: related })));
}

export function readLaw(folder: SourceFolder): Law {
  const earlierProblems = folder.problems.length;
  const lawDocs = folder.items(`law/${DOCUMENTS}`, 'document', lawDocSource);
  const provisions = folder
    .list('law')
    .filter(name => name !== DOCUMENTS)
    .flatMap(lawDocId => readProvisions(folder, lawDocId));
  return { lawDocs, provisions, isWhole: folder.problems.length === earlierProblems };
}
