/**
 * `services.passcode`: the phone's own lock.
 *
 * @typedef {object} Passcode
 * @property {() => Promise<boolean>} isSet
 * @property {(promptMessage: string) => Promise<boolean>} authenticateOwner Shows the system prompt, which also accepts
 *   the owner's face or fingerprint. Resolves to false when it is canceled or fails.
 */

export {};
