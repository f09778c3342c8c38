import { deflateSync } from 'node:zlib';
import { type Fax, limits, routes } from '@bpc/protocol';
import { PDFDict, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { numbers, openPhones } from '../calls/phones';
import { upload } from '../files/upload';
import { faxIn, pdfOf } from './papers';

let office: Awaited<ReturnType<typeof openPhones>>;
beforeAll(async () => {
  office = await openPhones();
});

async function send(files: Buffer[], cover?: unknown, name = 'Scan') {
  const attachmentIds = [];
  for (const bytes of files) attachmentIds.push((await upload(office.ana, name, bytes)).id);
  return office.ana.call(routes.sendFax, { body: { to: numbers.customer, attachmentIds, cover } });
}

async function open(fax: Fax, part: 'path' | 'viewPath' = 'path') {
  return fetch(office.server.url + (await office.ana.call(routes.linkAttachment, { params: fax.file }))[part]);
}
const pagesOf = async (fax: Fax) => (await PDFDocument.load(await (await open(fax)).arrayBuffer())).getPages();

/** Stored wider than high, and black in its left half. */
const photo = (orientation: number) =>
  sharp({ create: { width: 40, height: 60, channels: 3, background: 'black' } })
    .extend({ right: 40, background: 'white' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

test('photos become upright pages, in order, behind a cover in Polish and Russian', async () => {
  const cover = { to: 'Żaneta Łęcka', from: 'Дмитрий Щукин', note: `Two\n\nparts ${'w'.repeat(300)}` };
  const fax = await send([await photo(6), await photo(3)], cover);
  const pages = await pagesOf(fax);
  expect([fax.pages, pages.map((page) => page.getSize())]).toEqual([3, Array(3).fill({ width: 612, height: 792 })]);
  const seen = pages.slice(1).map(async ({ node }) => {
    const [ref] = node.Resources()!.lookup(PDFName.of('XObject'), PDFDict).values();
    const { contents } = node.context.lookup(ref) as PDFRawStream;
    const { data, info } = await sharp(contents).raw().toBuffer({ resolveWithObject: true });
    return [info.width, info.height, data[0] < 128 ? 'starts black' : 'starts white'];
  });
  expect(await Promise.all(seen)).toEqual([
    [60, 80, 'starts black'],
    [80, 60, 'starts white'],
  ]);
});

test('the cover counts towards the fifty pages', async () => {
  expect(await send([await pdfOf(50)])).toMatchObject({ pages: 50 });
  expect(await pagesOf(await send([await pdfOf(49)], true))).toHaveLength(50);
  await expect(send([await pdfOf(50)], 'A note')).rejects.toThrow(/at most 50 pages.*has 51/);
});

test('a PDF that is locked only against editing is sent, and can take a cover', async () => {
  expect(await pagesOf(await send([await pdfOf(2, { userPassword: '', ownerPassword: 'x' })], true))).toHaveLength(3);
});

const padded = async (size: number) => {
  const pdf = await pdfOf(1);
  return Buffer.concat([pdf, Buffer.alloc(size - pdf.length, ' ')]);
};

test.for<[string, () => Promise<Buffer>[], RegExp, unknown?]>([
  ['a locked PDF', () => [pdfOf(1, { userPassword: 'x', ownerPassword: 'y' })], /locked with a password/],
  ['half a PDF', () => [pdfOf(9).then((pdf) => pdf.subarray(0, pdf.length / 2))], /damaged/],
  ['a PDF with no pages', () => [Promise.resolve(Buffer.from('%PDF-1.4\n%%EOF'))], /damaged/],
  ['a byte too many', () => [padded(limits.faxBytes + 1)], /at most 20 MB/],
  ['some text', () => [Promise.resolve(Buffer.from('Hello'))], /neither a PDF nor a photo/],
  ['half a photo', () => [photo(1).then((jpeg) => jpeg.subarray(0, jpeg.length / 2))], /cannot be read as a photo/],
  ['a PDF among photos', () => [photo(1), pdfOf(1)], /one PDF, or photos/],
  ['nothing', () => [], /Choose a PDF/],
  ['a name that the font lacks', () => [pdfOf(1)], /cannot print “田”/, { to: '田中' }],
  ['a note that runs off the page', () => [pdfOf(1)], /too many lines/, 'a\n'.repeat(60)],
])('%s is refused with its cause, and nothing is sent', async ([, files, cause, cover]) => {
  const outbox = () => office.ana.call(routes.listFaxes, { query: {} });
  const before = await outbox();
  await expect(send(await Promise.all(files()), cover)).rejects.toThrow(cause);
  expect(await outbox()).toEqual(before);
});

test('a small PDF that unpacks to a gigabyte is refused, and the next one is taken', { timeout: 60_000 }, async () => {
  // Each pair of bytes in a run-length stream stands for 128.
  const stream = deflateSync(Buffer.alloc(2 ** 24, Buffer.from([129, 32])));
  const head = `%PDF-1.7\n1 0 obj <</Type/ObjStm/N 1/First 4/Filter[/FlateDecode/RunLengthDecode]/Length ${stream.length}>>`;
  const bomb = Buffer.concat([Buffer.from(`${head}\nstream\n`), stream, Buffer.from('\nendstream\nendobj\n%%EOF')]);
  await expect(send([bomb])).rejects.toThrow(/too much time or memory/);
  expect(await send([await pdfOf(1)])).toMatchObject({ status: 'queued' });
});

test('a fax opens in the browser only by its viewing link', async () => {
  const fax = await office.ana.call(routes.getFax, { params: await faxIn(office.server, 'Anonymous', numbers.ana) });
  expect((await open(fax)).headers.get('content-disposition')).toMatch(/^attachment/);
  expect(Object.fromEntries((await open(fax, 'viewPath')).headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(/^inline/),
    'x-content-type-options': 'nosniff',
  });
  const page = await upload(office.ana, 'page.html', '<script></script>');
  const { path } = await office.ana.call(routes.linkAttachment, { params: page });
  expect((await fetch(`${office.server.url}${path}&as=view`)).headers.get('content-disposition')).toMatch(
    /^attachment/,
  );
});
