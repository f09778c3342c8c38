import { startActivityAsync } from 'expo-intent-launcher';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { fetchToCache, type SavedFile } from './saving';

const grantReadPermission = 1;

/** Shows a PDF in the phone's own viewer. Android's browser would put a copy in Downloads, beyond a wipe's reach. */
export async function viewPdf(getUrl: () => Promise<string>, file: SavedFile): Promise<void> {
  const url = await getUrl();
  if (Platform.OS === 'ios') return void (await openBrowserAsync(url));
  const { contentUri: data } = await fetchToCache(url, file);
  await startActivityAsync('android.intent.action.VIEW', { data, type: file.mime, flags: grantReadPermission });
}
