import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { messageOf } from '../../../server/command';
import type { Line } from '../list';
import { readDocx } from './docx';
import { parseList, type ParsedList } from './parseList';
import { readPdf } from './pdf';

const MAX_MEGABYTES = 20;

function readText(bytes: Buffer, encoding: string): Line[] {
  let content: string;
  try {
    content = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new Error(
      `it is not ${encoding} text. Name its encoding, such as --encoding windows-1251 ` +
        'or --encoding utf-16le.',
    );
  }
  return content.split(/\r\n|[\r\n]/).map((text, index) => ({ text, place: `line ${index + 1}` }));
}

async function readByType(
  file: string,
  encoding: string,
): Promise<{ lines: Line[]; problems?: string[] }> {
  if (statSync(file).size > MAX_MEGABYTES * 1024 * 1024) {
    throw new Error(`it is over ${MAX_MEGABYTES} MB. Save it without its pictures, or split it.`);
  }
  switch (path.extname(file).toLowerCase()) {
    case '.txt':
      return { lines: readText(readFileSync(file), encoding) };
    case '.docx':
      return { lines: await readDocx(readFileSync(file)) };
    case '.pdf':
      return readPdf(readFileSync(file));
    case '.doc':
      throw new Error('it is an old .doc. Open it in Word or LibreOffice and save it as .docx.');
    default:
      throw new Error('it is not a .docx, .pdf or .txt. Save it as one of those.');
  }
}

/** Throws, saying what to do, if the file gives no item at all. */
export async function readList(
  file: string,
  encoding = 'UTF-8',
  familiarText = '',
): Promise<ParsedList> {
  try {
    const { lines, problems = [] } = await readByType(file, encoding);
    const list = parseList(lines, familiarText);
    if (list.items.length === 0) {
      throw new Error(
        'its text has no question with numbered options. A scan needs OCR first; ' +
          'docs/importing.md shows the layouts that can be read.',
      );
    }
    return { ...list, problems: [...list.problems, ...problems] };
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${messageOf(error)}`);
  }
}
