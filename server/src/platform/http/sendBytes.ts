import type { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { type ByteRange, isMissingFile } from '../files/fileStore';
import { notFound } from '../refusals';
import { contentPolicy } from './headers';

export interface Bytes {
  fileName: string;
  mime: string;
  /** Left out, ranges are not offered. */
  sizeBytes?: number;
  read(range?: ByteRange): Promise<Readable>;
}

/** What a browser shows without running anything. HTML, SVG, XML and all else are only ever downloads. */
const passive = /^(image\/(png|apng|jpeg|gif|webp|avif)|(audio|video)\/[\w.-]+)$/;

const filePolicy = contentPolicy({ sandbox: '' });
/** A sandbox turns off some browsers' PDF viewers, which embed the document and keep it apart from its origin by themselves. */
const pdfPolicy = contentPolicy({ 'object-src': "'self'", 'frame-src': "'self'", 'style-src': "'unsafe-inline'" });

export async function sendBytes(
  request: FastifyRequest,
  reply: FastifyReply,
  file: Bytes,
  purpose?: 'download' | 'view',
): Promise<Readable | string> {
  const { fileName, mime, sizeBytes } = file;
  const { range: header } = request.headers;
  const ranges = header && sizeBytes !== undefined ? parseRange(sizeBytes, header, { combine: true }) : undefined;
  if (ranges === -1) {
    void reply.code(416).header('content-range', `bytes */${sizeBytes}`);
    return '';
  }
  const range = typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const stream = await file.read(range).catch((error: unknown) => {
    throw isMissingFile(error) ? notFound('file') : error;
  });
  const viewsPdf = purpose === 'view' && mime === 'application/pdf';
  void reply.headers({
    'content-type': passive.test(mime) || mime === 'application/pdf' ? mime : 'application/octet-stream',
    'content-disposition': contentDisposition(fileName, {
      type: viewsPdf || (passive.test(mime) && purpose !== 'download') ? 'inline' : 'attachment',
      // Without this, a Latin-1 name goes as raw bytes, which browsers read in different ways.
      fallback: fileName.replace(/[^ -~]/g, '_'),
    }),
    'content-security-policy': viewsPdf ? pdfPolicy : filePolicy,
  });
  if (sizeBytes !== undefined) {
    void reply.headers({ 'accept-ranges': 'bytes', 'content-length': range ? range.end - range.start + 1 : sizeBytes });
  }
  if (range) void reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  return stream;
}
