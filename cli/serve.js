import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import sirv from 'sirv';
import {say} from './output';
import {servePlugins} from './plugins';

const HOST = '127.0.0.1';

const HEADERS = {
  // Hosting plug-ins takes a SharedArrayBuffer, which only an isolated page may have.
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
  // Plug-ins make code and styles as they run, but neither they nor the app may reach another host.
  'Content-Security-Policy':
    "default-src 'self' blob: data:; script-src 'self' blob: data: 'unsafe-eval' 'unsafe-inline'; " +
    "style-src 'self' blob: data: 'unsafe-inline'; form-action 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};

export const serve = async ({root, port, plugins}) => {
  if (plugins && !fs.statSync(plugins).isDirectory()) {
    throw new Error(`${plugins} is not a folder.`);
  }
  const pluginFiles = servePlugins(plugins);
  // Without `dev`, sirv lists the files once, and would fail after the next build.
  const appFiles = sirv(root, {dev: true, etag: true});
  const server = http.createServer((request, response) => {
    response.setHeaders(new Map(Object.entries(HEADERS)));
    pluginFiles(request, response, () => appFiles(request, response)).catch(
      () => response.writeHead(400).end(),
    );
  });
  await once(server.listen(port, HOST), 'listening').catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Free it, or give another --port.`)
      : error;
  });
  say(`Kilnbeat is at http://${HOST}:${server.address().port}/`);
};
