import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { notify } from '@/utils/notify';

/** Copies the text, and says whether that worked. */
export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) notify(t('copied'));
  else notify(t('copyFailed'), 'error');
}
