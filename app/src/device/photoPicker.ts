import * as ImagePicker from 'expo-image-picker';

/** Lets the person choose and crop one photo, and gives it as the multipart field `file`. */
export async function pickPhoto(): Promise<{ form: FormData; sizeBytes: number } | undefined> {
  // Editing also turns HEIC, which the server cannot read, into JPEG.
  const { assets } = await ImagePicker.launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1], quality: 0.8 });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const form = new FormData();
  // React Native reads such a part from the disk as it sends it.
  form.append('file', { uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' } as unknown as Blob);
  return { form, sizeBytes: asset.fileSize ?? 0 };
}
