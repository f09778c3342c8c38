import { t } from 'i18next';
import { Linking } from 'react-native';
import { notify } from '@/utils/notify';

export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => notify(t('unexpected'), 'error'));
}
