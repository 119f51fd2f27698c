/**
 * `services.keychain`: one secret in the iOS Keychain or the Android Keystore.
 *
 * @typedef {object} Keychain
 * @property {() => Promise<string | null>} readSecret
 * @property {(secret: string) => Promise<void>} writeSecret
 * @property {() => Promise<void>} deleteSecret
 */

export {};
