import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {TRACK_COLORS} from '../../../../music/song/records';
import {trackRecolored} from '../../../../stores/edits/tracks';
import {colors} from '../../../../theme';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** In the order of `TRACK_COLORS`. */
const NAMES = [
  'Amber',
  'Coral',
  'Teal',
  'Violet',
  'Lime',
  'Sand',
  'Sky',
  'Pink',
];

/** Chooses the colour of a track or a bus. */
const TrackColors = ({track}) => {
  const dispatch = useDispatch();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.colors}>
      {TRACK_COLORS.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          label={NAMES[index]}
          aria-checked={color === track.color}
          style={styles.target}
          onPress={() => dispatch(trackRecolored({trackId: track.id, color}))}>
          <View style={[styles.swatch, {backgroundColor: color}]}>
            {color === track.color && (
              <Check size={18} strokeWidth={2.6} color={colors.onAccent} />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
};

export default TrackColors;
