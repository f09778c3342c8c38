// The process that `press` starts. It answers each job that it is sent.
import { readFile, writeFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { PageSizes, ParseSpeeds, PDFDocument, PDFInvalidObject } from '@cantoo/pdf-lib';
import { addCover } from './cover';
import type { Fault, PressAnswer, PressJob, PressReport } from './order';

const maxMemoryBytes = 512 * 2 ** 20;
const photoMargin = 18;

// A heap limit would not count unpacked streams. This thread also runs while the main one is stuck, even as an orphan.
const watchdog = `setInterval(() => {
  if (process.memoryUsage.rss() > ${maxMemoryBytes} || process.ppid !== ${process.ppid}) process.kill(process.pid, 'SIGKILL');
}, 25)`;
new Worker(watchdog, { eval: true, execArgv: [] }).unref();

async function open(bytes: Buffer): Promise<PDFDocument | Fault> {
  // The parser makes what it can of a file that was cut short, which would lose pages unnoticed.
  if (bytes.lastIndexOf('%%EOF') <= bytes.lastIndexOf('endobj')) return { cause: 'broken' };
  try {
    // The empty password opens a PDF that anyone can read, and that is encrypted only against editing.
    const pdf = await PDFDocument.load(bytes, { password: '', parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
    // Decrypting leaves the old index behind as an unreadable object, which would still call a saved copy encrypted.
    for (const [ref, object] of pdf.context.isDecrypted ? pdf.context.enumerateIndirectObjects() : []) {
      if (object instanceof PDFInvalidObject) pdf.context.delete(ref);
    }
    const pages = pdf.getPageCount();
    return pages > 0 && pages === pdf.catalog.Pages().Count().asNumber() ? pdf : { cause: 'broken' };
  } catch {
    return { cause: bytes.includes('/Encrypt') ? 'locked' : 'broken' };
  }
}

async function fromPhotos({ photos, paper }: PressJob): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  const [pageWidth, pageHeight] = PageSizes[paper];
  for (const path of photos) {
    const photo = await pdf.embedJpg(new Uint8Array(await readFile(path)));
    const { width, height } = photo.scaleToFit(pageWidth - 2 * photoMargin, pageHeight - 2 * photoMargin);
    const place = { x: (pageWidth - width) / 2, y: (pageHeight - height) / 2, width, height };
    pdf.addPage(PageSizes[paper]).drawImage(photo, place);
  }
  return pdf;
}

async function carryOut(job: PressJob): Promise<PressAnswer> {
  const { path, photos, paper, cover, maxPages } = job;
  const pdf = photos.length > 0 ? await fromPhotos(job) : await open(await readFile(path));
  if (!(pdf instanceof PDFDocument)) return pdf;
  const pages = pdf.getPageCount() + (cover ? 1 : 0);
  if (pages > maxPages) return { cause: 'tooLong', pages };
  const fault = cover && (await addCover(pdf, PageSizes[paper], cover));
  if (fault) return fault;
  if (cover || photos.length > 0) await writeFile(path, await pdf.save({ updateFieldAppearances: false }));
  return { pages };
}

function report(answer: PressAnswer): void {
  process.send?.({ answer, spent: process.memoryUsage.rss() > maxMemoryBytes / 2 } satisfies PressReport);
}

process.on('message', (job: PressJob) => void carryOut(job).then(report));
