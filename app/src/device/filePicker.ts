import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { t } from 'i18next';
import { Alert, type AlertButton, Linking, Platform } from 'react-native';
import type { PickedFile } from '@/utils/fileShelf';

export type FileKind = 'documents' | 'pdf' | 'pictures' | 'photos' | 'any';

function describe(uri: string, name?: string | null, mime?: string): PickedFile {
  const file = new File(uri);
  return { name: name ?? file.name, sizeBytes: file.size, mime: mime ?? '', source: uri };
}

function fromPictures({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) =>
    // A photo that was turned into a JPEG can still carry its old name.
    describe(uri, mimeType === 'image/jpeg' ? fileName?.replace(/\.hei[cf]$/i, '.jpg') : fileName, mimeType),
  );
}

const sources = {
  async files(kind: FileKind): Promise<PickedFile[]> {
    const { assets } = await getDocumentAsync(kind === 'pdf' ? { type: 'application/pdf' } : { multiple: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => describe(uri, name, mimeType));
  },
  async library(kind: FileKind): Promise<PickedFile[]> {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: kind === 'photos' ? ['images'] : ['images', 'videos'],
      allowsMultipleSelection: true,
      // JPEG rather than HEIC, which most browsers cannot show.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return fromPictures(result);
  },
  async camera(): Promise<PickedFile[]> {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (granted) return fromPictures(await ImagePicker.launchCameraAsync());
    Alert.alert(t('attaching:noCamera.title'), t('attaching:noCamera.message'), [
      { text: t('attaching:cancel'), style: 'cancel' },
      { text: t('attaching:noCamera.settings'), onPress: () => void Linking.openSettings() },
    ]);
    return [];
  },
};
type Source = keyof typeof sources;

// Before Android 10 the picker opens the camera only with access to all of the phone's files, which the build blocks.
const pictureSources: Source[] =
  Platform.OS === 'android' && Platform.Version < 29 ? ['library'] : ['camera', 'library'];

/** The system's own dialog, since iOS cannot present a picker while one of the app's sheets is closing. */
function askSource(choices: Source[]): Promise<Source | undefined> {
  return new Promise((resolve) => {
    const dismiss = (): void => resolve(undefined);
    const buttons: AlertButton[] = choices.map((source) => ({
      text: t(`attaching:source.${source}`),
      onPress: () => resolve(source),
    }));
    // Android shows three buttons at most, and closes at a tap outside.
    if (Platform.OS === 'ios') buttons.push({ text: t('attaching:cancel'), style: 'cancel', onPress: dismiss });
    Alert.alert(t('attaching:source.title'), undefined, buttons, { cancelable: true, onDismiss: dismiss });
  });
}

/** Resolves with nothing if the person backs out. */
export async function pickFiles(kind: FileKind): Promise<PickedFile[]> {
  if (kind === 'documents' || kind === 'pdf') return sources.files(kind);
  const source = await askSource(kind === 'any' ? [...pictureSources, 'files'] : pictureSources);
  return source ? sources[source](kind) : [];
}
