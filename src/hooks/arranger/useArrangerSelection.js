import {useMemo, useState} from 'react';
import {findClips} from '../../music/clips/clipEdits';

const NO_CLIPS = [];
const NOTHING = {clipIds: NO_CLIPS, bars: null, isPicking: false};

/**
 * What the Arranger's actions apply to: some clips, or `bars`, a `{startBar, endBar}` across all
 * tracks. While `isPicking`, a tap adds a clip to the selection instead of opening it.
 */
const useArrangerSelection = ({clips: clipsByTrack}) => {
  const [{clipIds: chosenIds, bars, isPicking}, setChoice] = useState(NOTHING);
  const clips = useMemo(
    () =>
      chosenIds.length > 0
        ? findClips({clips: clipsByTrack}, chosenIds)
        : NO_CLIPS,
    [clipsByTrack, chosenIds],
  );

  return {
    clips,
    clipIds: clips.map(({id}) => id),
    idSet: useMemo(() => new Set(chosenIds), [chosenIds]),
    bars,
    isPicking,
    isEmpty: clips.length === 0 && !bars,
    selectClips: clipIds => setChoice(now => ({...now, clipIds, bars: null})),
    selectBars: range => setChoice({...NOTHING, bars: range}),
    togglePicking: () =>
      setChoice(now => ({...now, isPicking: !now.isPicking})),
    clear: () => setChoice(NOTHING),
  };
};

export default useArrangerSelection;
