import {spawn} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {test as base} from '.';

const COLLECTION = 'node_modules/wam-community/dist/plugins';

const INSTALLED = [
  ...['modal', 'synth101', 'simpleEQ', 'delay', 'reverb', 'distortion'].map(
    name => `burns-audio/${name}`,
  ),
  'wimmics/pingpongdelay/dist',
];

/** Tests against `kilnbeat --plugins`, with real third-party modules and one troublemaker. */
export const test = base.extend({
  baseURL: async ({browserName}, provide) => {
    const folder = fs.mkdtempSync(
      path.join(os.tmpdir(), `kilnbeat-${browserName}-`),
    );
    const install = (from, name) =>
      fs.cpSync(from, path.join(folder, name), {recursive: true});
    INSTALLED.forEach(name => install(path.join(COLLECTION, name), name));
    install('test/standIns/webPlugin', 'trouble');

    const server = spawn('node', [
      'dist/cli/kilnbeat.mjs',
      '--port',
      '0',
      '--plugins',
      folder,
    ]);
    const [greeting] = await once(server.stdout, 'data');
    await provide(String(greeting).match(/http\S+/)[0]);
    server.kill();
    fs.rmSync(folder, {recursive: true});
  },
});
