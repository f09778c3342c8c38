import { askForFiles } from '@/utils/browserFile';

export async function pickPhoto(): Promise<{ form: FormData; sizeBytes: number } | undefined> {
  // With HEIC left out, Safari hands such a photo over as JPEG.
  const [file] = await askForFiles({ accept: 'image/jpeg,image/png,image/webp', multiple: false });
  if (!file) return undefined;
  const form = new FormData();
  form.append('file', file);
  return { form, sizeBytes: file.size };
}
