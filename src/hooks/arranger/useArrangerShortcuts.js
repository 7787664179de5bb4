import useShortcuts from '../useShortcuts';
import useBarActions from './useBarActions';

const SCROLL_PX = 60;
const ZOOM_STEP = 1.5;

/** The arrows move the selected clips, or the view when there are none. */
const useArrangerShortcuts = (arranger, actions, isActive) => {
  const {song, selection, viewport} = arranger;
  const barActions = useBarActions(arranger);
  const hasClips = selection.clips.length > 0;
  const arrow = (across, down) => () =>
    hasClips
      ? actions.nudge(across, down)
      : viewport.scrollBy(across * SCROLL_PX, down * SCROLL_PX);
  const allClipIds = () =>
    Object.values(song.clips).flatMap(clips => clips.map(({id}) => id));

  const handlers = {
    arrowleft: arrow(-1, 0),
    arrowright: arrow(1, 0),
    arrowup: arrow(0, -1),
    arrowdown: arrow(0, 1),
    '=': () => viewport.zoomBy(ZOOM_STEP),
    '-': () => viewport.zoomBy(1 / ZOOM_STEP),
    'mod+a': () => selection.selectClips(allClipIds()),
    escape: selection.clear,
    ...(actions.canPaste && {'mod+v': () => actions.paste()}),
    ...(hasClips && {
      'mod+c': actions.copy,
      'mod+x': actions.cut,
      'mod+d': actions.duplicate,
      'mod+e': actions.split,
      delete: actions.remove,
    }),
    ...(selection.bars && {
      'mod+d': barActions.duplicate,
      delete: barActions.remove,
    }),
  };
  useShortcuts(isActive ? handlers : {});
};

export default useArrangerShortcuts;
