/**
 * `services.downloader`.
 *
 * @typedef {object} Downloader
 * @property {(request: DownloadRequest) => Promise<void>} appendResponse Sends a GET request and appends the response
 *   body to a file, whatever the status. Rejects when the connection or the write fails, or the signal aborts.
 */

/**
 * @typedef {object} DownloadRequest
 * @property {string} url
 * @property {Record<string, string>} headers
 * @property {string} path A path of the files service.
 * @property {AbortSignal} signal
 * @property {(response: {status: number, headers: Record<string, string>}) => void} onResponse Called once. Header
 *   names are in lower case.
 * @property {(byteCount: number) => void} onProgress Counts the bytes of this response only.
 */

/**
 * The props of `services.VideoView`, which plays video or audio and has no controls of its own.
 *
 * @typedef {object} VideoViewProps
 * @property {React.Ref<{seekTo(positionSec: number): void}>} ref
 * @property {string} uri
 * @property {boolean} isPlaying
 * @property {number} rate
 * @property {(durationSec: number) => void} onLoad
 * @property {(positionSec: number) => void} onProgress
 * @property {(isBuffering: boolean) => void} onBuffer
 * @property {() => void} onInterrupt Called when headphones are unplugged or another app takes the audio output.
 * @property {() => void} onEnd
 * @property {() => void} onError
 * @property {object} style
 */

export {};
