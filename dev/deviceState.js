const STORAGE_KEY = 'canthus.device';
const CHANGE_EVENT = 'storage';

/** The conditions of the simulated phone, with the values that each can take. The first is the default. */
export const DEVICE_CONTROLS = {
  connection: {label: 'Connection', values: ['wifi', 'cellular', 'airplane']},
  cameraPermission: {label: 'Camera permission', values: ['undetermined', 'granted', 'denied']},
  camera: {label: 'Camera', values: ['dimmable torch', 'on/off torch', 'in use', 'none']},
  brightness: {label: 'Screen brightness', values: [1, 0.4]},
  passcode: {label: 'Device passcode', values: ['set', 'none']},
  storage: {label: 'Storage', values: ['free', 'full']},
};

export function getDeviceState() {
  const defaults = Object.fromEntries(Object.entries(DEVICE_CONTROLS).map(([name, {values}]) => [name, values[0]]));
  return {...defaults, ...JSON.parse(localStorage.getItem(STORAGE_KEY))};
}

export function setDeviceState(changes) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({...getDeviceState(), ...changes}));
  // The browser sends this event only to the other frames.
  window.dispatchEvent(new Event(CHANGE_EVENT));
}

/** Calls listener after each change, and returns a function that unsubscribes. */
export function subscribeToDeviceState(listener) {
  window.addEventListener(CHANGE_EVENT, listener);
  return () => window.removeEventListener(CHANGE_EVENT, listener);
}
