import onDisk from '../../../native/node/Files';
import {FILES_CONTRACT} from '../../../test/contracts/files';
import {injectFaults} from '../../../test/standIns/Files';
import {filesUnder, storeInTempFolder} from '../../../test/support/storage';
import {Files} from '.';
import {claimTempFolder, sweepTempFolders} from './tempFolder';

storeInTempFolder();
afterEach(() => injectFaults());

describe('the command line’s module', () => {
  test.each(FILES_CONTRACT)('$title', async ({run, expected}) =>
    expect(await run(onDisk)).toEqual(expected),
  );
});

test.each(['append', 'move'])(
  'a write that fails in its %s leaves the old file and nothing else',
  async failing => {
    await Files.write('projects/a/text', ['o', 'ld']);
    injectFaults(({call}) => call === failing && {kind: 'full', keptBytes: 2});
    await expect(Files.write('projects/a/text', 'new')).rejects.toThrow(
      'space',
    );
    expect(await Files.readText('projects/a/text')).toBe('old');
    expect(filesUnder('projects')).toEqual(['a/text']);
  },
);

test('a sweep clears only the temporary folders that nobody is using', async () => {
  const inUse = await claimTempFolder();
  await Files.write(`${inUse}/mix.wav`, 'x');
  await Files.write('temp/left-behind/mix.wav', 'x');
  await sweepTempFolders();
  expect(await Files.list('temp')).toEqual([inUse.replace('temp/', '')]);
});
