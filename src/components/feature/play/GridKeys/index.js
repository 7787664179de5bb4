import {memo, useCallback} from 'react';
import {useSelector} from 'react-redux';
import {
  OCTAVE_SEMIS,
  ROOT_NAMES,
  isBlackKey,
  isRoot,
  noteName,
} from '../../../../music/scales';
import {isomorphicGrid} from '../../../../music/surfaces/isomorphicGrid';
import {selectKey} from '../../../../stores/selectors/editor';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import LitCell from '../LitCell';
import PlaySurface from '../PlaySurface';
import {TWO_ROWS} from '../typingRows';
import styles from './style';

const Key = memo(({cell, color, songKey, ...props}) => {
  const {pitch} = cell;
  if (pitch === undefined) {
    return null;
  }
  const isHome = isRoot(pitch, songKey);
  const named = ink => (
    <Label variant="strong" color={ink}>
      {isHome ? noteName(pitch) : ROOT_NAMES[pitch % OCTAVE_SEMIS]}
    </Label>
  );
  return (
    <LitCell
      cell={cell}
      label={noteName(pitch)}
      style={[
        styles.key,
        !songKey.scaleName && isBlackKey(pitch) && styles.sharp,
        isHome && styles.root,
      ]}
      litStyle={[styles.lit, {backgroundColor: color}]}
      lit={named(colors.onAccent)}
      {...props}>
      {named(isHome ? colors.selectedText : colors.secondary)}
    </LitCell>
  );
});

/** The isomorphic keyboard, in the song's key. The other props are PlaySurface's. */
const GridKeys = ({track, octave, ...props}) => {
  const songKey = useSelector(selectKey);
  return (
    <PlaySurface
      label="Note grid"
      trackId={track.id}
      color={track.color}
      songKey={songKey}
      layOut={useCallback(
        size => isomorphicGrid(size, songKey, octave),
        [songKey, octave],
      )}
      Cell={Key}
      typingCodes={TWO_ROWS}
      {...props}
    />
  );
};

export default GridKeys;
