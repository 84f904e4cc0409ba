import mammoth from 'mammoth';
import { parse, type HTMLElement } from 'node-html-parser';
import type { Line } from '../list';

const NOTES = '[id^="footnote-"], [id^="endnote-"]';
const BLOCK = /^(P|H\d|OL|UL|LI|TABLE|THEAD|TBODY|TR|TH|TD)$/;

/** A ticket's row is spelled out, so that an empty cell never passes for its neighbour. */
function paragraphsOfRow(row: HTMLElement): string[] {
  const cells = row.children.map(cell => paragraphsOf(cell).join('\n').trim());
  const [first = '', question, key] = cells;
  const number = /^(\d+(?:\.\d+)?)[.)]?$/.exec(first)?.[1];
  if (cells.length !== 3 || (!number && (first || !question))) {
    return cells;
  }
  // Word's own numbering leaves the cell empty.
  const position = (): number =>
    (row.parentNode?.children ?? []).filter(each => !each.firstChild?.text.trim()).indexOf(row) + 1;
  return [`${number ?? position()}. ${question || '—'}\nОтвет: ${key}`];
}

function paragraphsOf(element: HTMLElement): string[] {
  if (element.tagName === 'TR') {
    return paragraphsOfRow(element);
  }
  const blocks = new Set(element.children.filter(child => BLOCK.test(child.tagName)));
  const ownText = element.childNodes
    .map(node => (blocks.has(node as HTMLElement) ? '' : node.text))
    .join('');
  const nested = [...blocks].flatMap((block, index) =>
    paragraphsOf(block).map((text, at) =>
      element.tagName === 'OL' && at === 0 ? `${index + 1}. ${text}` : text,
    ),
  );
  return ownText ? [ownText, ...nested] : nested;
}

export async function readDocx(buffer: Buffer): Promise<Line[]> {
  const convertImage = mammoth.images.imgElement(async () => ({ src: '' }));
  const { value: html } = await mammoth.convertToHtml({ buffer }, { convertImage }).catch(() => {
    throw new Error(
      'it is protected by a password, damaged, or an old .doc under a new name. ' +
        'Open it in Word and save it as .docx with no password.',
    );
  });
  const body = parse(html);
  body.querySelectorAll(NOTES).forEach(note => note.remove());
  return paragraphsOf(body).flatMap((paragraph, index) =>
    paragraph.split('\n').map(text => ({ text, place: `paragraph ${index + 1}` })),
  );
}
