import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {withTrackAt} from '../../music/tracks/trackEdits';
import {Route} from '../../navigator/config/routeName';
import {trackMoved} from '../../stores/edits/tracks';
import {trackChosen} from '../../stores/slices/workspace';
import {nearestRow, rowAt} from '../../utils/arranger/rows';

/** A tap on a header opens Track Settings. A long press lifts the track, or opens its menu. */
const useHeaderGestures = ({rows, sheet, dragEdit}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isLifting, setLifting] = useState(false);

  const onRow = handle => (point, how) => {
    const row = rowAt(rows, point.y);
    return row && handle(row, point, how);
  };
  const openMenu = ({track, lane}) =>
    lane ? sheet.open('lane', lane) : sheet.open('track', {trackId: track.id});

  const handlers = {
    onTap: onRow(row => {
      if (row.lane) {
        openMenu(row);
      } else {
        dispatch(trackChosen(row.track.id));
        navigation.navigate(Route.trackSettings, {trackId: row.track.id});
      }
    }),
    onLongPress: onRow(({track, lane}) => {
      if (!lane) {
        dispatch(trackChosen(track.id));
        setLifting(true);
      }
    }),
    onRelease: () => setLifting(false),
    onLongPressLift: onRow(openMenu),
    onDragStart: onRow(({track, lane}, from, {isHeld}) =>
      isHeld && !lane
        ? dragEdit({
            from,
            edit: withTrackAt,
            action: trackMoved,
            payloadAt: ({y}) => ({
              trackId: track.id,
              index: nearestRow(rows, y).trackIndex,
            }),
          })
        : null,
    ),
  };

  return {isLifting, handlers};
};

export default useHeaderGestures;
