// A process of its own, since jest cannot load PDFKit's fonts. Its argument is JSON: the file, the
// document's options, and for each page its [text, x, y].
import { createWriteStream } from 'node:fs';
import PDFDocument from 'pdfkit';

const { file, pages, options } = JSON.parse(process.argv[2]);
const font = 'src/assets/fonts/Montserrat-Medium.ttf';
const pdf = new PDFDocument({ font, size: 'A4', autoFirstPage: false, ...options });
pdf.pipe(createWriteStream(file));
for (const texts of pages) {
  pdf.addPage().rect(60, 60, 480, 720).stroke();
  texts.forEach(text => pdf.text(...text));
}
pdf.end();
