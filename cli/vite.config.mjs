import {chmodSync, cpSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const fromRoot = place =>
  fileURLToPath(new URL(`../${place}`, import.meta.url));

/** The command finds the core beside the web app's factory sounds. */
const readyToRun = {
  name: 'kilnbeat:ready-to-run',
  writeBundle: () => {
    cpSync(fromRoot('generated/core.wasm'), fromRoot('dist/web/core.wasm'));
    chmodSync(fromRoot('dist/cli/kilnbeat.mjs'), 0o755);
  },
};

export default defineConfig({
  root: fromRoot('cli'),
  plugins: [readyToRun],
  resolve: {alias: {'@native': fromRoot('native/node')}},
  // Node starts far sooner on a few bundled files than on the libraries' hundreds.
  ssr: {noExternal: true},
  build: {
    ssr: 'kilnbeat.js',
    target: 'node20',
    outDir: fromRoot('dist/cli'),
    emptyOutDir: true,
    rolldownOptions: {
      output: {entryFileNames: '[name].mjs', chunkFileNames: '[name].mjs'},
    },
  },
});
