// A phone that is this far behind has stopped reading. It catches up when it connects again.
const MAX_UNSENT_BYTES = 16 * 1024;

const awaitingPong = new WeakSet();

function dropIfBehind(socket) {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
}

export function watchSocket(socket) {
  socket.on('pong', () => awaitingPong.delete(socket));
  // Each ping is answered, and those answers pile up too.
  socket.on('ping', () => dropIfBehind(socket));
}

export function broadcast(sockets, message) {
  const text = JSON.stringify(message);
  for (const socket of sockets) {
    socket.send(text);
    dropIfBehind(socket);
  }
}

/** Drops the sockets that did not answer the last heartbeat, and pings the others. */
export function heartbeat(sockets) {
  for (const socket of sockets) {
    if (awaitingPong.has(socket)) {
      socket.terminate();
    } else {
      awaitingPong.add(socket);
      socket.ping();
    }
  }
}
