import * as ImagePicker from 'expo-image-picker';
import { fileForm } from './fileForm';

/** Lets the person choose and crop one photo, and gives it as the multipart field `file`. */
export async function pickPhoto(): Promise<{ form: FormData; sizeBytes: number } | undefined> {
  // Editing also turns HEIC, which the server cannot read, into JPEG.
  const { assets } = await ImagePicker.launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1], quality: 0.8 });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const form = fileForm({ source: asset.uri, name: 'photo', mime: asset.mimeType ?? 'image/jpeg' });
  return { form, sizeBytes: asset.fileSize ?? 0 };
}
