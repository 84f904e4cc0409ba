import type { Question } from '../../src/domain/bank/schema';
import { isPng } from './fileNames';
import type { Source, Sourced } from './source';
import type { SourceFolder } from './sourceFolder';

export interface Image {
  file: string;
  dataUrl: string;
  /** A question that shows it. */
  user: Source;
}

/** By key. Only the images that questions use go into the bank. */
export function readImages(
  folder: SourceFolder,
  questions: Sourced<Question>[],
): Map<string, Image> {
  // By the listing, so that a name in the wrong case fails on macOS as it does on Linux.
  const files = folder.byStem(folder.isFolder('images') ? folder.list('images').filter(isPng) : []);
  const images = new Map<string, Image>();
  for (const { value, source } of questions) {
    const key = value.imageUrl;
    if (!key || images.has(key)) {
      continue;
    }
    const file = files.get(key);
    const bytes = file && folder.bytes(file);
    if (bytes) {
      images.set(key, {
        file,
        dataUrl: `data:image/png;base64,${bytes.toString('base64')}`,
        user: source,
      });
    } else {
      source.report(`there is no images/${key}.png`, ['image']);
    }
  }
  return images;
}
