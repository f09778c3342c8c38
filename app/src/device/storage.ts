import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/utils/keyValueStore';

export const storage: KeyValueStore = {
  async get<Value>(key: string) {
    const text = await AsyncStorage.getItem(key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  },
  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: async () => [...(await AsyncStorage.getAllKeys())],
};
