import { File, Paths } from 'expo-file-system';

interface UploadTask {
  url: string;
  options: object;
  emit(event: 'progress', progress: { bytesSent: number; totalBytes: number }): void;
  answer(result: { status: number; body: string }): void;
}

/** The native uploads that were started. Each waits until a test answers it, or the app cancels it. */
export const uploadTasks: UploadTask[] = [];

// The library's own task runs as it is. Only the native handle inside it is replaced.
const handle = Reflect.get(new File(Paths.cache, 'any').createUploadTask(''), '_nativeTask');

Object.assign(Object.getPrototypeOf(handle), {
  start(this: UploadTask, url: string, _file: unknown, options: object) {
    return new Promise((answer, reject) => {
      uploadTasks.push(Object.assign(this, { url, options, answer, cancel: () => reject(new Error('Cancelled')) }));
    });
  },
  release() {},
});
