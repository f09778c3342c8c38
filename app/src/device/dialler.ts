import { Linking } from 'react-native';

/** Hands a number to the phone's own dialler. Rejects on a device that has none. */
export async function dialByPhone(number: string): Promise<void> {
  await Linking.openURL(`tel:${number.normalize('NFKC').replace(/\D/g, '')}`);
}
