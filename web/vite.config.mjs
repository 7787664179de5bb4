import {transformAsync} from '@babel/core';
import {cpSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import sirv from 'sirv';
import {defineConfig, runnerImport} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const fromRoot = (...parts) =>
  path.resolve(fileURLToPath(new URL('..', import.meta.url)), ...parts);

const FACTORY = fromRoot('generated/factory');

const nativeModules = {
  name: 'kilnbeat:native-modules',
  enforce: 'pre',
  resolveId: {
    filter: {id: /^@native\//},
    handler(id) {
      return this.resolve(fromRoot(id.replace('@native', 'native/web')));
    },
  },
};

const factorySounds = {
  name: 'kilnbeat:factory-sounds',
  configureServer: server => {
    server.middlewares.use('/factory', sirv(FACTORY, {dev: true}));
  },
  writeBundle: ({dir}) =>
    cpSync(FACTORY, path.join(dir, 'factory'), {recursive: true}),
};

const installedPlugins = {
  name: 'kilnbeat:installed-plug-ins',
  configureServer: async server => {
    const {servePlugins} = (await runnerImport(fromRoot('cli/plugins.js')))
      .module;
    server.middlewares.use(servePlugins(process.env.KILNBEAT_PLUGINS));
  },
};

/** Reanimated needs its Babel plugin in a browser too. Only files that can hold a worklet pay for it. */
const worklets = {
  name: 'kilnbeat:worklets',
  transform: {
    filter: {
      id: {include: /\.js$/, exclude: /\/\.vite\//},
      code: /['"](worklet|react-native-reanimated)['"]/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      }).then(result => ({code: result.code, map: result.map})),
  },
};

/** Takes back two settings of the React Native plugin. */
const overrides = {
  name: 'kilnbeat:overrides',
  config: () => ({
    // Workers and the worklet have no `window`.
    define: {global: 'globalThis'},
    // A misspelt import must fail the build.
    build: {rolldownOptions: {shimMissingExports: false}},
  }),
};

const QUIET = {checks: {bundlerTimings: false}};

export default defineConfig({
  root: fromRoot('web'),
  appType: 'mpa',
  plugins: [
    nativeModules,
    rnw({
      include:
        /\/src\/(App|components|hooks|navigator|screens)\b.*\.js$|webUtils/,
    }),
    overrides,
    worklets,
    factorySounds,
    installedPlugins,
  ],
  optimizeDeps: {
    // Bundled ahead, every icon added to the app would have all the libraries bundled again.
    exclude: ['lucide-react-native'],
    rolldownOptions: {plugins: [worklets]},
  },
  worker: {format: 'es', rolldownOptions: QUIET},
  server: {
    host: '127.0.0.1',
    // Hosting plug-ins takes a SharedArrayBuffer, which only an isolated page may have.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  },
  build: {
    outDir: fromRoot('dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: QUIET,
  },
});
