import {getDeviceState, subscribeToDeviceState} from '../deviceState';

const BROWSER_EVENTS = ['online', 'offline'];

export const network = {
  subscribe(listener) {
    function reportState() {
      const {connection} = getDeviceState();
      // The preview server drops API requests that carry the value "airplane".
      document.cookie = `connection=${connection}; path=/`;
      listener({isOnline: navigator.onLine && connection !== 'airplane', isWifi: connection === 'wifi'});
    }
    reportState();
    const unsubscribe = subscribeToDeviceState(reportState);
    BROWSER_EVENTS.forEach((name) => window.addEventListener(name, reportState));
    return () => {
      unsubscribe();
      BROWSER_EVENTS.forEach((name) => window.removeEventListener(name, reportState));
    };
  },
};
