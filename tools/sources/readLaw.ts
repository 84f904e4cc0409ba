import path from 'node:path';
import type { LawDoc, Provision } from '../../src/domain/bank/schema';
import { converted, type Sourced } from './source';
import type { SourceFolder } from './sourceFolder';
import { lawDocSource, provisionSource } from './sourceSchema';

export interface Law {
  lawDocs: Sourced<LawDoc>[];
  provisions: Sourced<Provision>[];
}

function readProvisions(folder: SourceFolder, subfolder: string): Sourced<Provision>[] {
  const lawDocId = path.basename(subfolder);
  return [...folder.yamlFiles(folder.list(subfolder)).values()]
    .flatMap(name => folder.items(name, 'provision', provisionSource))
    .map(converted(({ related, ...fields }) => ({ ...fields, lawDocId, relatedIds: related })));
}

export function readLaw(folder: SourceFolder): Law {
  const names = folder.list('law');
  const subfolders = names.filter(name => folder.isFolder(name));
  const { documents = 'law/documents.yaml', ...strays } = Object.fromEntries(
    folder.yamlFiles(names.filter(name => !subfolders.includes(name))),
  );
  Object.values(strays).forEach(name => folder.reportStray(name));
  return {
    lawDocs: folder.items(documents, 'document', lawDocSource),
    provisions: subfolders.flatMap(subfolder => readProvisions(folder, subfolder)),
  };
}
