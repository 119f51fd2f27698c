/**
 * `services.documentPicker`: chooses a file outside the app.
 *
 * @typedef {object} DocumentPicker
 * @property {(mimeTypes: string[]) => Promise<PickedDocument | null>} pickDocument Resolves to a temporary copy, or to
 *   null if the user cancels.
 * @property {(uri: string) => Promise<string>} readText Decodes UTF-8. An invalid byte becomes U+FFFD.
 */

/** @typedef {{uri: string, name: string, type: string, size: number}} PickedDocument */

export {};
