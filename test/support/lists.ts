// Files as a training centre might make them.
import { Document, Packer, Paragraph, Table, TableCell, TableRow, TextRun } from 'docx';

/** A "\n" in its text is a soft line break. */
function paragraph(text) {
  const lines = text.split('\n');
  return new Paragraph({
    children: lines.map((line, index) => new TextRun({ text: line, break: Math.sign(index) })),
  });
}

/** A cell is a paragraph's text, or a list of them. */
export function table(rows) {
  const cell = texts => new TableCell({ children: [texts].flat().map(paragraph) });
  return new Table({ rows: rows.map(cells => new TableRow({ children: cells.map(cell) })) });
}

export function docxOf(parts, options = {}) {
  const children = parts.map(part => (typeof part === 'string' ? paragraph(part) : part));
  return Packer.toBuffer(new Document({ ...options, sections: [{ children }] }));
}

/** An item's lines in the commonest layout. Its key counts from 1. */
export function itemLines(number, [text, options, key]) {
  return [`${number}. ${text}`, ...options.map((each, at) => `${at + 1}. ${each}.`), `${key}`];
}
