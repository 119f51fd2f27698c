/**
 * `services.cameraPermission`. Android reports 'undetermined' for a refused permission until it is requested again.
 *
 * @typedef {object} CameraPermission
 * @property {() => Promise<'undetermined' | 'granted' | 'denied'>} getStatus
 * @property {() => Promise<boolean>} requestAccess Resolves to whether access was granted.
 * @property {() => Promise<void>} openSettings
 */

/**
 * `services.camera`: the back camera. Every URI names a temporary JPEG file.
 *
 * @typedef {object} Camera
 * @property {() => Promise<{torch: 'dimmable' | 'onOff' | 'none', minZoom: number, maxZoom: number} | null>}
 *   getCapabilities Resolves to null when the device has no back camera.
 * @property {(uri: string, rotationDegrees: number) => Promise<string>} exportFrame Resolves to the URI of a rotated
 *   copy without metadata.
 * @property {(uri: string) => Promise<void>} deleteFrame Does nothing when the file does not exist.
 */

/**
 * The props of `services.CameraView`, the live preview.
 *
 * @typedef {object} CameraViewProps
 * @property {React.Ref<{captureFrame(): Promise<string>, focusAt(point: {x: number, y: number}): void}>} ref
 * @property {boolean} isActive
 * @property {number} zoom
 * @property {number} torchLevel From 0 (off) to 1. A torch without levels is on above 0.
 * @property {(error: Error) => void} onError
 * @property {object} style
 */

export {};
