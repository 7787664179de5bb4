import {createKitFeed} from './kitFeed';
import {soundFilesOf} from './soundFiles';

/** Keeps every track's pads in the engine. */
export const createSamplingFeed = engine => {
  const files = soundFilesOf(engine);
  const feedKits = createKitFeed(engine);
  return (now, before) => {
    if (now.folder !== before.folder) {
      files.forget();
    }
    const fileOf = record =>
      record ? files.numberOf(`${now.folder}/${record.fileUri}`) : 0;
    feedKits(now.song, before.song, fileOf);
  };
};
