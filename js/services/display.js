/**
 * `services.brightness`: the screen's brightness, from 0 to 1.
 *
 * @typedef {object} Brightness
 * @property {() => Promise<number | null>} readLevel Resolves to null when the phone does not report a usable level.
 * @property {(level: number) => Promise<void>} overrideLevel
 * @property {() => Promise<void>} restoreLevel Returns to the user's own level. Does nothing without an override.
 */

/**
 * `services.KeepAwake`: renders nothing, and keeps the screen on while it is mounted.
 *
 * @typedef {React.ComponentType} KeepAwake
 */

export {};
