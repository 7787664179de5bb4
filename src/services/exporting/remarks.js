import {compact, uniq} from 'lodash-es';

/** "Lead: first, second.", or null with no names. */
export const namedRemark = (lead, names) =>
  names.length > 0 ? `${lead}: ${uniq(names).join(', ')}.` : null;

/** `missingSounds` are paths, as a render gives them. */
export const remarksOnMissing = (
  {samples, audioFiles},
  {folder, missingPlugins = [], missingSounds},
) =>
  compact([
    namedRemark('Missing plug-ins, not heard', missingPlugins),
    namedRemark(
      'Missing or damaged audio',
      [samples, audioFiles]
        .flatMap(Object.values)
        .filter(({fileUri}) => missingSounds.includes(`${folder}/${fileUri}`))
        .map(record => record.name ?? record.sourceName),
    ),
  ]);
