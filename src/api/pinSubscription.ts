import {random} from 'es-toolkit';

const INITIAL_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 60_000;

/**
 * Calls `onChange` when the address's pin changes, and after each connection,
 * because changes are not replayed. Returns the function that closes the socket.
 */
export function subscribeToPinChanges(
  apiBaseUrl: string,
  placeKey: string,
  onChange: () => void,
): () => void {
  const baseUrl = apiBaseUrl.replace(/^http/, 'ws');
  const url = `${baseUrl}/pins/live?placeKey=${encodeURIComponent(placeKey)}`;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let socket: WebSocket;

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onmessage = () => onChange();
    socket.onopen = () => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onChange();
    };
    socket.onclose = () => {
      // The jitter spreads the reconnections that follow a server restart.
      const delayMs = random(reconnectDelayMs / 2, reconnectDelayMs);
      reconnectTimer = setTimeout(openSocket, delayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    // Android ignores `close` on a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
