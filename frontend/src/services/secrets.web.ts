/** A browser has no keychain. */
export const secrets = {
  get: async (name: string): Promise<string | null> => localStorage.getItem(name),
  set: async (name: string, value: string): Promise<void> => localStorage.setItem(name, value),
  remove: async (name: string): Promise<void> => localStorage.removeItem(name),
};
