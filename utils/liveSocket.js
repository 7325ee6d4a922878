const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Listens for what changed on the server, reconnecting until the returned function is called. */
export function openLiveSocket(url, { onOpen, onChange }) {
  let socket;
  let retryTimer;
  let failures = 0;

  function connect() {
    socket = new WebSocket(url);
    socket.onopen = () => {
      failures = 0;
      onOpen();
    };
    socket.onmessage = ({ data }) => onChange(JSON.parse(data).changed);
    // Every error is followed by a close, which is where the next try is planned.
    socket.onerror = () => {};
    socket.onclose = () => {
      const waitMs = Math.min(FIRST_WAIT_MS * 2 ** failures++, LONGEST_WAIT_MS);
      // The jitter keeps a whole village from coming back in the same instant.
      retryTimer = setTimeout(connect, waitMs * (0.5 + Math.random()));
    };
  }
  connect();

  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
