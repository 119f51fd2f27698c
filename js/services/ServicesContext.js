import {createContext, useContext} from 'react';

/**
 * The device capabilities that an entry point hands to the app.
 *
 * @typedef {object} Services
 * @property {string} apiBaseUrl The server's address, without a trailing slash.
 * @property {Database} database
 * @property {BundledContent} bundledContent
 * @property {Assets} assets
 * @property {Files} files
 * @property {{subscribe(listener: (state: {isOnline: boolean, isWifi: boolean}) => void): () => void}} network
 * @property {{writeText(text: string): Promise<void>, readText(): Promise<string>}} clipboard
 * @property {{shareText(content: {title: string, message: string}): Promise<void>}} sharing
 * @property {{openUrl(url: string): Promise<void>}} browser Opens an https, mailto or tel address outside the app.
 * @property {object} [linking] Overrides of React Navigation's linking options.
 * @property {React.ComponentType<HtmlViewProps>} HtmlView Shows an HTML document with scripts disabled.
 */

/**
 * @typedef {object} Database
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} queryRows
 * @property {(statements: [string, unknown[]?][]) => Promise<void>} executeBatch Runs statements in one transaction.
 */

/**
 * @typedef {object} BundledContent
 * @property {string} snapshotHash
 * @property {() => Promise<object>} loadSnapshot Resolves to the snapshot's collections and their searchData.
 * @property {Record<string, {asset: unknown, width: number, height: number}>} images Keyed by media key.
 */

/**
 * Files that the bundler packaged with the app. An asset is the value of an import of such a file.
 *
 * @typedef {object} Assets
 * @property {(asset: unknown) => string} getUri
 * @property {(asset: unknown) => Promise<string>} readBase64
 */

/**
 * The app's private directory, which no backup includes. Paths are relative to it.
 *
 * @typedef {object} Files
 * @property {(path: string) => Promise<string>} getUri
 * @property {(path: string) => Promise<number | null>} getSize Resolves to null when the file does not exist.
 * @property {(path: string) => Promise<string>} readBase64
 * @property {(sourceUri: string, path: string) => Promise<void>} importFile Moves a temporary file to path.
 * @property {(url: string, path: string, headers?: object) => Promise<void>} downloadFile Writes path only after a
 *   complete response.
 * @property {(path: string) => Promise<void>} deleteFile Does nothing when the file does not exist.
 * @property {(directory: string) => Promise<{name: string, size: number}[]>} listFiles
 * @property {() => Promise<number>} getFreeBytes
 */

/**
 * @typedef {object} HtmlViewProps
 * @property {string} html
 * @property {string} title The accessible name.
 * @property {(url: string) => void} onLinkPress Called for every link except a fragment of the document.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
