export function createFakeKeychain() {
  let storedSecret = null;
  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}
