import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { ROOT } from './paths';

/** Only a development build has `__DEV__` set, and with it the demonstration store. */
export type BuildMode = 'production' | 'development';

export interface Site {
  url: string;
  close(): void;
}

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
  '.webmanifest': 'application/manifest+json',
};

/** Vite allows one build of a project at a time, so a second waits for its turn. */
export async function buildSite(folder: string, mode: BuildMode = 'production'): Promise<void> {
  const vite = path.join(ROOT, 'node_modules/vite/bin/vite.js');
  const giveUp = Date.now() + 300_000;
  for (;;) {
    try {
      await promisify(execFile)(process.execPath, [vite, 'build', '--mode', mode, '--outDir', folder], { cwd: ROOT });
      return;
    } catch (error) {
      if (!String(error).includes('Found another Vite build') || Date.now() > giveUp) throw error;
      await setTimeout(1000 + 2000 * Math.random());
    }
  }
}

/** A plain static server on a free local port. */
export async function serveFolder(folder: string): Promise<Site> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const file = path.join(folder, pathname.endsWith('/') ? `${pathname}index.html` : pathname);
    const type = CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream';
    readFile(file).then(
      (body) => response.writeHead(200, { 'Content-Type': type }).end(body),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
