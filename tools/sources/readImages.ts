import type { Bank, Question } from '../../src/domain/bank/schema';
import type { Sourced } from './source';
import type { SourceFolder } from './sourceFolder';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

export function imageFile(key: string): string {
  return `images/${key}.png`;
}

/** Only the images that questions use go into the bank. */
export function readImages(folder: SourceFolder, questions: Sourced<Question>[]): Bank['images'] {
  const images: Bank['images'] = {};
  for (const { value, source } of questions) {
    const key = value.imageUrl;
    if (!key) {
      continue;
    }
    // By the listing, so that a name in the wrong case fails on macOS as it does on Linux.
    if (!folder.list('images').includes(`${key}.png`)) {
      source.report(`there is no ${imageFile(key)}`, ['image']);
      continue;
    }
    const bytes = folder.bytes(imageFile(key));
    if (bytes?.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) {
      images[key] = `data:image/png;base64,${bytes.toString('base64')}`;
    } else {
      source.report(`${imageFile(key)} is not a PNG`, ['image']);
    }
  }
  return images;
}
