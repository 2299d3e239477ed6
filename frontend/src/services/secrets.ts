import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: (name: string): Promise<string | null> => getItemAsync(name, OPTIONS),
  set: (name: string, value: string): Promise<void> => setItemAsync(name, value, OPTIONS),
  remove: (name: string): Promise<void> => deleteItemAsync(name, OPTIONS),
};
