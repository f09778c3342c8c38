import { type Attachment, attachmentSchema, errorStatus, fillPath, Refusal, routes } from '@bpc/protocol';
import type { FilePost, FileShelf } from '@/utils/fileShelf';
import type { ApiClient } from './client';
import { Unreachable } from './failure';
import { failureOf } from './transport';

/** An upload may take any time, as long as it moves. */
const stallMs = 60_000;

function readAnswer(status: number, body: string): Attachment {
  let answer: { error?: unknown } | undefined;
  try {
    answer = JSON.parse(body) as typeof answer;
  } catch (error) {
    // A proxy with a lower limit answers with a page of its own, and would do so at every try.
    if (status === errorStatus.too_large) throw new Refusal('too_large', 'It is larger than this server accepts.');
    throw new Unreachable(error);
  }
  const { data: attachment } = attachmentSchema.safeParse(answer);
  if (!attachment) throw failureOf(answer);
  return attachment;
}

/** Sends a kept file to the server. Every failure comes out as a `Refusal` or as `Unreachable`. */
export function uploadFile(
  api: ApiClient,
  shelf: FileShelf,
  { id, name }: { id: string; name: string },
  { signal, onProgress }: Pick<FilePost, 'signal' | 'onProgress'>,
): Promise<Attachment> {
  const url = `${api.serverUrl}${fillPath(routes.uploadAttachment, undefined)}?name=${encodeURIComponent(name)}`;
  return api.withToken(async (token) => {
    if (signal.aborted) throw new Unreachable();
    const request = new AbortController();
    const abort = (): void => request.abort();
    let stall = setTimeout(abort, stallMs);
    signal.addEventListener('abort', abort);
    const { status, body } = await shelf
      .post(id, {
        url,
        headers: { Authorization: `Bearer ${token}` },
        signal: request.signal,
        onProgress(fraction) {
          if (request.signal.aborted) return;
          clearTimeout(stall);
          stall = setTimeout(abort, stallMs);
          onProgress(fraction);
        },
      })
      .catch((error: unknown) => {
        throw new Unreachable(error);
      })
      .finally(() => {
        // Also turns away a late report of progress.
        abort();
        clearTimeout(stall);
        signal.removeEventListener('abort', abort);
      });
    return readAnswer(status, body);
  });
}
