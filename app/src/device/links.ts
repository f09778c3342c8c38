import { t } from 'i18next';
import { Linking, type TextProps } from 'react-native';
import { notify } from '@/utils/notify';

/** Props that make a piece of text open an address outside the app. */
export function outsideLink(url: string): TextProps {
  return { role: 'link', onPress: () => void Linking.openURL(url).catch(() => notify(t('unexpected'), 'error')) };
}
