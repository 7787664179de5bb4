import {memo, useCallback} from 'react';
import {OCTAVE_SEMIS, isBlackKey, noteName} from '../../../../music/scales';
import {piano} from '../../../../music/surfaces/piano';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import LitCell from '../LitCell';
import PlaySurface from '../PlaySurface';
import {PIANO_ROW} from '../typingRows';
import styles from './style';

const Key = memo(({cell, color, ...props}) => {
  const name = noteName(cell.pitch);
  const mark = cell.pitch % OCTAVE_SEMIS === 0 && (
    <Label variant="control" color={colors.onAccent}>
      {name}
    </Label>
  );
  return (
    <LitCell
      cell={cell}
      label={name}
      style={isBlackKey(cell.pitch) ? styles.black : styles.white}
      litStyle={[styles.lit, {backgroundColor: color}]}
      lit={mark}
      {...props}>
      {mark}
    </LitCell>
  );
});

/** A piano that fills its box, from the C of `octave`. The other props are PlaySurface's. */
const PianoKeys = ({track, octave, ...props}) => (
  <PlaySurface
    label="Piano"
    trackId={track.id}
    color={track.color}
    layOut={useCallback(size => piano(size, octave), [octave])}
    Cell={Key}
    typingCodes={PIANO_ROW}
    {...props}
  />
);

export default PianoKeys;
