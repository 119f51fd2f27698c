const STORAGE_KEY = 'canthus.keychain';

export const keychain = {
  readSecret: async () => localStorage.getItem(STORAGE_KEY),
  writeSecret: async (secret) => localStorage.setItem(STORAGE_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(STORAGE_KEY),
};
