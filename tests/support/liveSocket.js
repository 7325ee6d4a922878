import assert from 'node:assert/strict';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { eventually } from './eventually.js';

/** An open socket to /live, with the `messages` that it has received. */
export async function openLiveSocket(baseUrl, options) {
  const socket = new WebSocket(`${baseUrl}/live`, options);
  const messages = [];
  socket.on('message', (bytes) => messages.push(JSON.parse(bytes)));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const messageAbout = (subject) =>
    eventually(() => {
      const message = messages.find(({ changed }) => changed === subject);
      assert.ok(message, `no message about ${subject}`);
      return message;
    });
  return { socket, messages, messageAbout, closeCode };
}
