import { PDFDocument } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { button } from './entry';

export async function threePages() {
  const pdf = await PDFDocument.create();
  for (const text of ['One', 'Two', 'Three']) pdf.addPage().drawText(text);
  return Buffer.from(await pdf.save());
}

export async function choosePdf(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a PDF').click()]);
  await chooser.setFiles({ name: 'Order.pdf', mimeType: 'application/pdf', buffer });
}
