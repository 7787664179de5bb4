import {execFileSync} from 'node:child_process';
import fs from 'node:fs';

const BUNDLE = 'build/ios/main.jsbundle';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

test('the iOS release bundle compiles for Hermes, and holds only what a phone runs', () => {
  fs.mkdirSync('build/ios', {recursive: true});
  execFileSync('npx', [
    ...[
      'react-native',
      'bundle',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--minify',
      'false',
    ],
    ...[
      '--entry-file',
      'index.js',
      '--bundle-output',
      BUNDLE,
      '--sourcemap-output',
      `${BUNDLE}.map`,
    ],
  ]);
  execFileSync(HERMESC, [
    '-w',
    '-emit-binary',
    '-out',
    `${BUNDLE}.hbc`,
    BUNDLE,
  ]);

  const {sources} = JSON.parse(fs.readFileSync(`${BUNDLE}.map`));
  const own = sources
    .filter(file => file.startsWith(process.cwd()))
    .map(file => file.slice(process.cwd().length + 1));
  expect(own).toContain('native/ios/js/AudioEngine.js');
  expect(
    own.filter(
      file =>
        !/^(node_modules|src|generated|native\/ios\/js)\/|^[^/]+$/.test(file),
    ),
  ).toEqual([]);
  expect(own.filter(file => /^src\/.*\.(web|test)\.js$/.test(file))).toEqual(
    [],
  );
}, 1800000);
