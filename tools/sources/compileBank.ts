import { findInconsistencies, type Inconsistency } from '../../src/domain/bank/consistency';
import { BANK_FORMAT } from '../../src/domain/bank/limits';
import { bankSchema, type Bank } from '../../src/domain/bank/schema';
import { counted, outline } from '../text';
import { imageFile, readImages } from './readImages';
import { readLaw } from './readLaw';
import { readGlossary, readGuide, readTickets } from './readStudyAids';
import { readTopics } from './readTopics';
import type { Source, Sourced } from './source';
import { SourceFolder } from './sourceFolder';
import { settingsSource } from './sourceSchema';

/** The bank's fields that go by another name in the sources. */
const SOURCE_KEYS: Record<PropertyKey, string> = {
  categoryId: 'category',
  imageUrl: 'image',
  lawDocId: 'folder',
  provisionId: 'provision',
  questionIds: 'questions',
  relatedIds: 'related',
  termIds: 'terms',
  topicId: 'topic',
};
const LAW_REFERENCES: unknown[] = ['lawDocId', 'provisionId', 'relatedIds'];

interface Origins {
  folder: SourceFolder;
  settings: Source;
  collections: Record<PropertyKey, Sourced<unknown>[]>;
}

function valuesOf<Value>(parts: Sourced<Value>[]): Value[] {
  return parts.map(part => part.value);
}

/** Whether a fault only follows from another one, which is reported where it can be fixed. */
function isEcho({ path }: Inconsistency, isLawWhole: boolean): boolean {
  const field = path[2];
  return field === 'lawRefId' || (!isLawWhole && LAW_REFERENCES.includes(field));
}

function reportAtOrigin({ path, message }: Inconsistency, origins: Origins): void {
  const [collection = '', key, ...field] = path;
  const item = origins.collections[collection]?.[Number(key)];
  if (item) {
    item.source.report(
      message,
      field.map(name => SOURCE_KEYS[name] ?? name),
    );
  } else if (collection === 'images') {
    origins.folder.report(imageFile(String(key)), message);
  } else {
    origins.settings.report(message, path);
  }
}

function assemble(folder: SourceFolder): Bank | undefined {
  const settings = folder.yaml('bank.yaml')?.read(settingsSource);
  const { lawDocs, provisions, isWhole } = readLaw(folder);
  const { topics, questions } = readTopics(folder, valuesOf(provisions));
  const images = readImages(folder, questions);
  const glossary = readGlossary(folder);
  const guide = readGuide(folder);
  const tickets = readTickets(folder);
  if (!settings) {
    return undefined;
  }
  const draft: Bank = {
    ...settings.value,
    format: BANK_FORMAT,
    categories: settings.value.categories.map((each, index) => ({ ...each, sortOrder: index + 1 })),
    topics: valuesOf(topics),
    questions: valuesOf(questions),
    lawDocs: valuesOf(lawDocs),
    provisions: valuesOf(provisions),
    glossary: valuesOf(glossary),
    guide: valuesOf(guide),
    tickets: valuesOf(tickets),
    images,
  };

  // The validator's two stages side by side: by itself it stops after the first that fails.
  const { data: bank, error } = bankSchema.safeParse(draft);
  const collections = { topics, questions, lawDocs, provisions, glossary, guide, tickets };
  [...(error?.issues ?? []), ...findInconsistencies(draft)]
    .filter(fault => !isEcho(fault, isWhole))
    .forEach(fault => reportAtOrigin(fault, { folder, settings: settings.source, collections }));
  return bank;
}

/** Turns a folder of sources into a bank, or throws with every problem in them. */
export function compileBank(root: string): Bank {
  const folder = new SourceFolder(root);
  const bank = assemble(folder);
  const { problems } = folder;
  if (!bank || problems.length > 0) {
    throw new Error(outline(`The sources have ${counted(problems.length, 'problem')}:`, problems));
  }
  return bank;
}
