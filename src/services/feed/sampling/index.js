import {createClipFeed} from './clipFeed';
import {createKitFeed} from './kitFeed';
import {soundFilesOf} from './soundFiles';

/** Keeps every track's pads and audio clips in the engine. */
export const createSamplingFeed = engine => {
  const files = soundFilesOf(engine);
  const parts = [createKitFeed(engine), createClipFeed(engine)];
  return (now, before) => {
    if (now.folder !== before.folder) {
      files.forget();
    }
    const fileOf = record =>
      record ? files.numberOf(`${now.folder}/${record.fileUri}`) : 0;
    parts.forEach(feed => feed(now.song, before.song, fileOf));
  };
};
