import {build, preview} from 'vite';
import {servePlugins} from '../../cli/plugins';
import {CONTRACT} from '../contracts';
import {expect, test} from './support';

const noPlugins = {
  name: 'no-plugins',
  configurePreviewServer: ({middlewares}) => {
    middlewares.use(servePlugins());
  },
};

test('the browser’s modules keep the contract', async ({browser}, testInfo) => {
  const settings = {
    configFile: 'web/vite.config.mjs',
    root: 'test/contracts',
    logLevel: 'silent',
    plugins: [noPlugins],
    build: {outDir: testInfo.outputPath('site')},
    preview: {port: 0},
  };
  await build(settings);
  const server = await preview(settings);
  for (const [index, {title, expected}] of CONTRACT.entries()) {
    const page = await browser.newPage();
    await page.goto(server.resolvedUrls.local[0]);
    expect(await page.evaluate(at => window.runCase(at), index), title).toEqual(
      expected,
    );
    await page.close();
  }
  await server.close();
});
