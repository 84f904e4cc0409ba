import { getDocumentProxy } from 'unpdf';
import type { Line } from '../list';
import { tally } from '../tally';
import { isStructure } from './tokens';

/** In points. Word's usual margin is 2 cm, which is 57. */
const MARGIN = 55;
const PAGE_NUMBER = /\d+(?=(?: (?:из|\/) \d+)?[\s–—-]*$)/;

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

interface PageLine {
  text: string;
  page: number;
  y: number;
  isInMargin: boolean;
}

async function readPage(pdf: Pdf, page: number): Promise<PageLine[]> {
  const sheet = await pdf.getPage(page);
  const viewport = sheet.getViewport({ scale: 1 });
  const lines: PageLine[] = [];
  for (const piece of (await sheet.getTextContent()).items) {
    if ('str' in piece) {
      const [, y] = viewport.convertToViewportPoint(piece.transform[4], piece.transform[5]);
      const text = piece.hasEOL ? `${piece.str} ` : piece.str;
      const line = lines.at(-1);
      if (line && (!piece.str.trim() || Math.abs(line.y - y) < piece.height * 0.7)) {
        line.text += text;
      } else {
        lines.push({ text, page, y, isInMargin: Math.min(y, viewport.height - y) < MARGIN });
      }
    }
  }
  return lines.map(line => ({ ...line, text: line.text.trim() })).filter(line => line.text);
}

async function readPages(bytes: Buffer): Promise<PageLine[][]> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, stopAtErrors: true });
  const pages: PageLine[][] = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    pages.push(await readPage(pdf, page));
  }
  return pages;
}

/** What a running line keeps from page to page: its height, and its text or its count of pages. */
function signaturesOf({ text, page, y }: PageLine): string[] {
  const counting = text.replace(PAGE_NUMBER, number => `page + ${Number(number) - page}`);
  const forms = isStructure(text) ? [] : [text, counting];
  return (/^\d+$/.test(text) ? [counting] : forms).map(form => `${Math.round(y)} ${form}`);
}

/** Takes headers, footers and page numbers off each page, from its edges inward. */
function withoutRunningLines(pages: PageLine[][]): PageLine[] {
  const counts = tally(pages.flatMap(lines => [...new Set(lines.flatMap(signaturesOf))]));
  // A third, since odd and even pages may differ.
  const often = Math.max(2, pages.length / 3);
  const isRunning = (line: PageLine): boolean =>
    (line.isInMargin && line.text === String(line.page)) ||
    signaturesOf(line).some(signature => (counts.get(signature) ?? 0) >= often);

  return pages.flatMap(lines => {
    const heights = lines.filter(line => !isRunning(line)).map(line => line.y);
    const [top, bottom] = [Math.min(...heights), Math.max(...heights)];
    return lines.filter(({ y }) => y >= top && y <= bottom);
  });
}

export async function readPdf(bytes: Buffer): Promise<{ lines: Line[]; problems: string[] }> {
  const pages = await readPages(bytes).catch((error: Error) => {
    throw new Error(
      error.name === 'PasswordException'
        ? 'it is protected by a password. Open it and save a copy with none.'
        : 'it is damaged, or is not a PDF. Ask the centre for another copy.',
    );
  });
  const lines = withoutRunningLines(pages);
  if (lines.length === 0) {
    throw new Error(
      'it has no text, like a scan. Ask the centre for the Word file, or run it through OCR.',
    );
  }
  return {
    lines: lines.map(({ text, page }) => ({ text, place: `page ${page}` })),
    problems: pages.flatMap((page, index) =>
      page.length > 0 ? [] : `page ${index + 1}: no text; if it is a scan, its items are missing`,
    ),
  };
}
