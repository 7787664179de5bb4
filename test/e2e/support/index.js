import {test as base, expect} from '@playwright/test';
import {createApp} from './app';
import {createSound} from './sound';
import {createTouch} from './touch';

export {SIZES} from './sizes';
export {pointIn} from './touch';
export {expect};

export const test = base.extend({
  /** Patterns for the errors that a test provokes on purpose: `test.use({expectedErrors: /…/})`. */
  expectedErrors: [null, {option: true}],

  /** Fails the test if any page logs an error or asks another address for anything. */
  goodConduct: [
    async ({context, baseURL, expectedErrors}, provide) => {
      const faults = [];
      const noteError = text => expectedErrors?.test(text) || faults.push(text);
      context.on(
        'console',
        message => message.type() === 'error' && noteError(message.text()),
      );
      context.on('weberror', failure =>
        noteError(failure.error().stack || String(failure.error())),
      );
      context.on('request', request => {
        const {protocol, origin, href} = new URL(request.url());
        if (protocol !== 'data:' && origin !== new URL(baseURL).origin) {
          faults.push(`Asked for ${href}`);
        }
      });
      await provide();
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],

  touch: async ({page}, provide) => provide(await createTouch(page)),
  sound: async ({page}, provide) => provide(await createSound(page)),
  app: ({page}, provide) => provide(createApp(page)),
});
