import {pickBy, union, without} from 'lodash-es';
import {useMemo, useState} from 'react';

const runsAlongSong = lane => !lane.patternId;

/** Whose song automation is unfolded. `shown` holds those lanes, by track or bus id. */
const useShownLanes = ({lanes}) => {
  const [stripIds, setStripIds] = useState([]);
  return useMemo(() => {
    const automated = pickBy(lanes, list => list.some(runsAlongSong));
    const shownIds = stripIds.filter(id => id in automated);
    const areShown = shownIds.length > 0;
    return {
      shown: Object.fromEntries(
        shownIds.map(id => [id, lanes[id].filter(runsAlongSong)]),
      ),
      exist: Object.keys(automated).length > 0,
      areShown,
      areOn: stripId => stripId in automated,
      show: stripId => setStripIds(union(stripIds, [stripId])),
      hide: stripId => setStripIds(without(stripIds, stripId)),
      toggleAll: () => setStripIds(areShown ? [] : Object.keys(automated)),
    };
  }, [lanes, stripIds]);
};

export default useShownLanes;
