import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Alert } from 'react-native';
import type { ApiClient } from '@/api/client';
import { Unreachable } from '@/api/failure';
import { uploadFile } from '@/api/upload';
import { uploadTasks } from '../../test/uploadTasks';
import { pickFiles } from './filePicker';
import { openShelf } from './fileShelf';

const api = { serverUrl: 'https://chat.test', withToken: (request) => request('token') } as ApiClient;
const stored = {
  id: crypto.randomUUID(),
  ownerId: crypto.randomUUID(),
  createdAt: '2027-03-10T09:00:00.000Z',
  fileName: '50% off.pdf',
  mime: 'application/pdf',
  storageKey: crypto.randomUUID(),
  sizeBytes: 5,
};

function inCache(name: string) {
  const file = new File(Paths.cache, name);
  file.write('bytes');
  return file.uri;
}

async function startUpload() {
  const shelf = openShelf(crypto.randomUUID());
  const source = inCache('picked.pdf');
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: source, name: stored.fileName }] } as never);
  const [picked] = await pickFiles('documents');
  await shelf.keep('one', picked);
  const [control, onProgress] = [new AbortController(), jest.fn()];
  const done = uploadFile(api, shelf, { id: 'one', name: picked.name }, { signal: control.signal, onProgress });
  return { shelf, source, control, onProgress, done, task: uploadTasks.at(-1)! };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a picked file leaves the cache, and uploads under its own name however slowly', async () => {
  const { shelf, source, onProgress, done, task } = await startUpload();
  expect(new File(source).exists).toBe(false);
  expect(await shelf.ids()).toEqual(['one']);
  expect(task.url).toBe('https://chat.test/attachments?name=50%25%20off.pdf');
  expect(task.options).toMatchObject({ uploadType: 1, fieldName: 'file', headers: { Authorization: 'Bearer token' } });
  for (const bytesSent of [1, 2, 3, 4]) {
    jest.advanceTimersByTime(50_000);
    task.emit('progress', { bytesSent, totalBytes: 5 });
  }
  expect(onProgress).toHaveBeenLastCalledWith(0.8);
  task.answer({ status: 200, body: JSON.stringify(stored) });
  expect(await done).toEqual(stored);
  await shelf.remove(['one', 'never kept']);
  expect(await shelf.ids()).toEqual([]);
});

test('a stall or a cancellation ends the native task', async () => {
  const stalled = await startUpload();
  jest.advanceTimersByTime(60_000);
  await expect(stalled.done).rejects.toBeInstanceOf(Unreachable);
  const cancelled = await startUpload();
  cancelled.control.abort();
  await expect(cancelled.done).rejects.toBeInstanceOf(Unreachable);
});

test.each([
  [503, JSON.stringify({ error: { code: 'unavailable', message: 'Try later.' } }), 'unavailable'],
  [413, '<h1>Request Entity Too Large</h1>', 'too_large'],
])("the server's or a proxy's %i is a refusal", async (status, body, code) => {
  const { done, task } = await startUpload();
  task.answer({ status, body });
  await expect(done).rejects.toMatchObject({ code });
});

test('the photo library is asked for JPEG, and the name follows', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons![1].onPress!());
  const assets = [{ uri: inCache('photo.jpg'), fileName: 'IMG_7.HEIC', mimeType: 'image/jpeg' }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  expect(await pickFiles('pictures')).toMatchObject([{ name: 'IMG_7.jpg', sizeBytes: 5 }]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});
