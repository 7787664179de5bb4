import useHeaderGestures from '../../../../hooks/arranger/useHeaderGestures';
import useDrawnBand from '../../../../hooks/useDrawnBand';
import {rowsWithin} from '../../../../utils/arranger/rows';
import ViewportLayer from '../../timeline/ViewportLayer';
import ViewportSurface from '../../timeline/ViewportSurface';
import LaneHeader from './LaneHeader';
import TrackHeader from './TrackHeader';

const Headers = ({
  arranger: {rows, lanes, viewport, currentTrackId},
  isLifting,
}) =>
  rowsWithin(rows, useDrawnBand(viewport)).map(({key, track, lane, top}) =>
    lane ? (
      <LaneHeader key={key} track={track} lane={lane} top={top} />
    ) : (
      <TrackHeader
        key={key}
        track={track}
        top={top}
        isAutomated={lanes.areOn(track.id)}
        isCurrent={track.id === currentTrackId}
        isLifted={isLifting && track.id === currentTrackId}
      />
    ),
  );

const TrackHeaders = ({arranger, width}) => {
  const {isLifting, handlers} = useHeaderGestures(arranger);
  return (
    <ViewportSurface
      viewport={arranger.viewport}
      axis="y"
      label="Tracks"
      style={{width}}
      {...handlers}>
      <ViewportLayer viewport={arranger.viewport}>
        <Headers arranger={arranger} isLifting={isLifting} />
      </ViewportLayer>
    </ViewportSurface>
  );
};

export default TrackHeaders;
