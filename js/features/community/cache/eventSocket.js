import random from 'lodash/random';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const READY_TIMEOUT_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Keeps a socket to /ws open until the returned function is called. It reconnects after a close, a missing `ready`
 * event or a rejection of onEvent. After a refusal of token it calls onUnauthorized and stops.
 *
 * @param {object} options
 * @param {string} options.apiBaseUrl
 * @param {string | null} options.token
 * @param {(event: import('../../../api/schema').components['schemas']['Event']) => Promise<void>} options.onEvent
 * @param {() => void} options.onUnauthorized
 */
export function connectEventSocket({apiBaseUrl, token, onEvent, onUnauthorized}) {
  let currentSocket = null;
  let failureCount = 0;
  let timer;

  function closeSocket() {
    clearTimeout(timer);
    if (currentSocket) {
      Object.assign(currentSocket, {onopen: null, onmessage: null, onclose: null}).close();
      currentSocket = null;
    }
  }

  function scheduleReconnect() {
    closeSocket();
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS);
    // The jitter spreads the reconnections that follow a server restart.
    timer = setTimeout(openSocket, random(maxDelayMs / 2, maxDelayMs));
  }

  function openSocket() {
    const socket = new WebSocket(`${apiBaseUrl.replace(/^http/, 'ws')}/ws`);
    currentSocket = socket;
    timer = setTimeout(scheduleReconnect, READY_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify(token ? {token} : {}));
    socket.onmessage = async ({data}) => {
      clearTimeout(timer);
      try {
        const event = JSON.parse(data);
        await onEvent(event);
        if (event.type === 'ready') {
          failureCount = 0;
        }
      } catch {
        if (socket === currentSocket) {
          scheduleReconnect();
        }
      }
    };
    socket.onclose = ({code}) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        closeSocket();
        onUnauthorized();
      } else {
        scheduleReconnect();
      }
    };
  }

  openSocket();
  return closeSocket;
}
