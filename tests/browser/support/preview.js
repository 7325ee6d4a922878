import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import serveStatic from '@fastify/static';
import Fastify from 'fastify';
import { chromium } from 'playwright-core';
import { runExpo } from '../../../dev/server/expo.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    CHROMIUM_NAMES.map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

async function bundleInto(folder) {
  const expo = runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', folder], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const [errors, [code]] = await Promise.all([text(expo.stderr), once(expo, 'exit')]);
  if (code !== 0) throw new Error(`The preview did not bundle:\n${errors}`);
}

/** Bundles the dev entry for the browser, serves it, and starts Chromium. */
export async function startPreview() {
  const root = await mkdtemp(path.join(tmpdir(), 'village-civic-preview-'));
  await bundleInto(root);

  const server = Fastify().register(serveStatic, { root });
  server.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });

  async function stop() {
    await browser.close();
    await server.close();
    await rm(root, { recursive: true });
  }
  return { url, browser, stop };
}
