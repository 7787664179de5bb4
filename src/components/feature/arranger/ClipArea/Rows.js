import {partition} from 'lodash-es';
import {View} from 'react-native';
import useRestingTick from '../../../../hooks/arranger/useRestingTick';
import useDrawnBand from '../../../../hooks/useDrawnBand';
import useDrawnSpan from '../../../../hooks/useDrawnSpan';
import {spanOfBars} from '../../../../music/timing/rulerEdits';
import {
  LANE_HEIGHT,
  rowsHeight,
  rowsWithin,
} from '../../../../utils/arranger/rows';
import {boxInSpan} from '../../../../utils/viewport/drawnArea';
import LaneCurve from '../../automation/LaneCurve';
import LaneLabels from '../../automation/LaneLabels';
import ViewportLayer from '../../timeline/ViewportLayer';
import ClipLane from '../ClipLane';
import BarLines from './BarLines';
import styles from './style';

/** The clips and automation lanes that are in view. */
const Rows = ({arranger: {song, rows, viewport, selection}, laneEditing}) => {
  const span = useDrawnSpan(viewport);
  const drawnRows = rowsWithin(rows, useDrawnBand(viewport));
  const [laneRows, trackRows] = partition(drawnRows, 'lane');
  const restingTick = useRestingTick(viewport);
  const {project} = song;

  return (
    <>
      <ViewportLayer viewport={viewport} span={span}>
        {drawnRows.length > 0 && (
          <BarLines rows={drawnRows} span={span} meter={project} />
        )}
        {trackRows.map(({key, track, top}) => (
          <ClipLane
            key={key}
            song={song}
            track={track}
            top={top}
            span={span}
            restingTick={restingTick}
            selectedIds={selection.idSet}
          />
        ))}
        {laneRows.map(({key, track, lane, top}) => (
          <View key={key} style={[styles.lane, {top}]}>
            <LaneCurve
              lane={lane}
              span={span}
              height={LANE_HEIGHT}
              color={track.color}
            />
          </View>
        ))}
        {selection.bars && (
          <View
            style={[
              styles.selectedBars,
              boxInSpan(span, spanOfBars(selection.bars, project)),
              {height: rowsHeight(rows)},
            ]}
          />
        )}
      </ViewportLayer>
      {laneRows.length > 0 && (
        <View style={styles.labels}>
          <ViewportLayer viewport={viewport}>
            {laneRows.map(({key, lane, top}) => (
              <View key={key} style={[styles.lane, {top}]}>
                <LaneLabels
                  viewport={viewport}
                  lane={lane}
                  editing={laneEditing}
                />
              </View>
            ))}
          </ViewportLayer>
        </View>
      )}
    </>
  );
};

export default Rows;
