import type { Inconsistency } from '../../src/domain/bank/consistency';
import type { Image } from './readImages';
import type { Source, Sourced } from './source';
import type { SourceFolder } from './sourceFolder';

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

/** The part of the sources that each kind of reference leads into. */
const TARGETS: Record<PropertyKey, string> = {
  lawDocId: 'law',
  provisionId: 'law',
  questionIds: 'topics',
  relatedIds: 'law',
  termIds: 'glossary',
  topicId: 'topics',
};

/** Where each part of a bank was read from. */
interface Origins {
  settings: Source;
  collections: Record<PropertyKey, Sourced<unknown>[]>;
  images: Map<PropertyKey, Image>;
}

/** Whether a fault may only follow from another one, which is reported where it can be fixed. */
export function isEcho(
  { path: [collection, , field] }: Inconsistency,
  folder: SourceFolder,
): boolean {
  if (field === undefined) {
    // Too few questions for an exam.
    return collection === 'categories' && folder.hasProblemIn('topics');
  }
  const target = TARGETS[field];
  return target ? folder.hasProblemIn(target) : field === 'lawRefId' || field === 'imageUrl';
}

export function reportAtOrigin({ path, message }: Inconsistency, origins: Origins): void {
  const [collection = '', key = '', ...field] = path;
  const item = origins.collections[collection]?.[Number(key)];
  const image = collection === 'images' && origins.images.get(key);
  if (item) {
    item.source.report(
      message,
      field.map(name => SOURCE_KEYS[name] ?? name),
    );
  } else if (image) {
    image.user.report(`${image.file} ${message}`, ['image']);
  } else {
    origins.settings.report(message, path);
  }
}
