import {isEqual} from 'lodash-es';
import {memo, useCallback} from 'react';
import {useSelector} from 'react-redux';
import {padBank} from '../../../../music/surfaces/padBank';
import {padVelocity} from '../../../../music/surfaces/touchValues';
import {selectKit} from '../../../../stores/selectors/play';
import PlaySurface from '../PlaySurface';
import {TWO_ROWS} from '../typingRows';
import Pad from './Pad';

const selectNotesByIndex = (state, trackId) =>
  Object.fromEntries(
    (selectKit(state, trackId)?.pads ?? [])
      .filter(pad => pad.sampleId)
      .map(pad => [pad.index, pad.note]),
  );

/** One bank of 16. `onSelect(padNote)` hears each hit, and `onFill(index)` a tap on a pad with no sound. */
const PadGrid = ({trackId, bank, fixedVelocity, onSelect, ...props}) => {
  const notesByIndex = useSelector(
    state => selectNotesByIndex(state, trackId),
    isEqual,
  );
  return (
    <PlaySurface
      label="Drum pads"
      trackId={trackId}
      layOut={useCallback(
        size => padBank(size, notesByIndex, bank),
        [notesByIndex, bank],
      )}
      Cell={Pad}
      typingCodes={TWO_ROWS}
      velocityOf={fixedVelocity ? undefined : padVelocity}
      onPress={onSelect}
      onActivate={onSelect}
      {...props}
    />
  );
};

export default memo(PadGrid);
