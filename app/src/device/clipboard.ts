import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { notify } from '@/utils/notify';

/** Copies the text, and says whether that worked. */
export async function copyText(text: string): Promise<boolean> {
  const copied = await setStringAsync(text).catch(() => false);
  notify(t(copied ? 'copied' : 'copyFailed'), copied ? 'info' : 'error');
  return copied;
}
