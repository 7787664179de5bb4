import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {differenceWith, isEqual} from 'lodash-es';
import {stopAll} from '../../utils/stopAll';
import {AudioEngine, liveEngine} from '../AudioEngine';
import {keepEngineTold} from '../feed/keepEngineTold';

/**
 * For messages that name the engine's nodes, which the store does not hold. Whenever one of the
 * selectors changes, `describe(state)` gives a list of `[name, fields]`, and the new ones are sent.
 */
export const keepSent = (store, selectors, describe) => {
  let sent = [];
  const selectAll = createSelector(selectors, (...values) => values, {
    memoize: lruMemoize,
  });
  return stopAll(
    AudioEngine.on('reset', () => (sent = [])),
    keepEngineTold(store, selectAll, () => {
      const messages = describe(store.getState());
      const unsent = differenceWith(messages, sent, isEqual);
      sent = messages;
      liveEngine.batch(() =>
        unsent.forEach(message => liveEngine.send(...message)),
      );
    }),
  );
};
