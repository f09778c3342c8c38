import * as SecureStore from 'expo-secure-store';

const key = 'refresh-token';
// Readable while the phone is locked, for background work, and never copied into a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(key, options)) ?? undefined,
  write: (token: string | undefined): Promise<void> =>
    token ? SecureStore.setItemAsync(key, token, options) : SecureStore.deleteItemAsync(key, options),
};
