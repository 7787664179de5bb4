import {build} from 'vite';
import {FILES_CONTRACT} from '../contracts/files';
import {expect, test} from './support';

/** A module as a script that leaves its exports in a global. */
const bundle = async (entry, name) => {
  const [{output}] = await build({
    configFile: false,
    logLevel: 'silent',
    build: {write: false, lib: {entry, name, formats: ['iife']}},
  });
  return `${output[0].code}; window.${name} = ${name}; null`;
};

test('the browser’s Files module keeps the contract', async ({
  browser,
  baseURL,
}) => {
  const scripts = [
    await bundle('native/web/Files/index.js', 'filesModule'),
    await bundle('test/contracts/files.js', 'contract'),
  ];
  for (const [index, {title, expected}] of FILES_CONTRACT.entries()) {
    const page = await browser.newPage({baseURL});
    await page.route('/', route => route.fulfill({contentType: 'text/html'}));
    await page.goto('/');
    for (const script of scripts) {
      await page.evaluate(script);
    }
    const result = await page.evaluate(
      at => window.contract.FILES_CONTRACT[at].run(window.filesModule),
      index,
    );
    expect(result, title).toEqual(expected);
    await page.close();
  }
});
