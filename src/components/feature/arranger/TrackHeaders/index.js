import useHeaderGestures from '../../../../hooks/arranger/useHeaderGestures';
import useDrawnBand from '../../../../hooks/useDrawnBand';
import {rowsWithin} from '../../../../utils/arranger/rows';
import ViewportLayer from '../../timeline/ViewportLayer';
import ViewportSurface from '../../timeline/ViewportSurface';
import LaneHeader from './LaneHeader';
import TrackHeader from './TrackHeader';

const Headers = ({arranger: {rows, viewport, currentTrackId}}) =>
  rowsWithin(rows, useDrawnBand(viewport)).map(({key, track, lane, top}) =>
    lane ? (
      <LaneHeader key={key} track={track} lane={lane} top={top} />
    ) : (
      <TrackHeader
        key={key}
        track={track}
        top={top}
        isCurrent={track.id === currentTrackId}
      />
    ),
  );

const TrackHeaders = ({arranger, width}) => (
  <ViewportSurface
    viewport={arranger.viewport}
    axis="y"
    label="Tracks"
    style={{width}}
    {...useHeaderGestures(arranger)}>
    <ViewportLayer viewport={arranger.viewport}>
      <Headers arranger={arranger} />
    </ViewportLayer>
  </ViewportSurface>
);

export default TrackHeaders;
