import Eraser from 'lucide-react-native/icons/eraser';
import Merge from 'lucide-react-native/icons/arrow-left-to-line';
import Scissors from 'lucide-react-native/icons/scissors';
import {View} from 'react-native';
import {
  DEFAULT_PARTS,
  DEFAULT_SENSITIVITY,
  MAX_MARKS,
} from '../../../../music/audio/slicing';
import {param} from '../../../../music/params/spec';
import Card from '../../../common/Card';
import Chip from '../../../common/Chip';
import ValueSlider from '../../../common/ValueSlider';
import styles from './style';

const METHODS = {transients: 'Transients', equal: 'Equal', manual: 'Manual'};

const SLIDERS = {
  transients: param({
    key: 'sensitivity',
    name: 'Sensitivity',
    min: 0,
    max: 100,
    defaultValue: DEFAULT_SENSITIVITY,
    curve: 'stepped',
  }),
  equal: param({
    key: 'parts',
    name: 'Slices',
    min: 2,
    max: MAX_MARKS + 1,
    defaultValue: DEFAULT_PARTS,
    curve: 'stepped',
  }),
};

const ManualTools = ({slicer: {marks, edges, addMark, setMarks}, slice}) => (
  <View style={styles.chips}>
    <Chip
      label="Split"
      accessibilityLabel={`Split slice ${slice + 1}`}
      icon={Scissors}
      disabled={marks.length === MAX_MARKS}
      onPress={() => addMark((edges[slice] + edges[slice + 1]) / 2)}
    />
    <Chip
      label="Join"
      accessibilityLabel={`Join slice ${slice + 1} to the one before`}
      icon={Merge}
      disabled={slice === 0}
      onPress={() => setMarks(marks.filter((_, at) => at !== slice - 1))}
    />
    <Chip
      label="Clear"
      accessibilityLabel="Clear all marks"
      icon={Eraser}
      disabled={marks.length === 0}
      onPress={() => setMarks([])}
    />
  </View>
);

/** Chooses how a sound is sliced. The tools for doing it by hand act on the chosen `slice`. */
const SliceMethod = ({slicer, slice}) => {
  const spec = SLIDERS[slicer.method];
  return (
    <View style={styles.method}>
      <View role="radiogroup" aria-label="Slice by" style={styles.chips}>
        {Object.entries(METHODS).map(([method, label]) => (
          <Chip
            key={method}
            role="radio"
            label={label}
            selected={slicer.method === method}
            onPress={() => slicer.setMethod(method)}
          />
        ))}
      </View>
      <Card style={styles.card}>
        {spec ? (
          <ValueSlider
            key={spec.key}
            spec={spec}
            value={slicer[spec.key]}
            onChange={value => slicer.change({[spec.key]: value})}
          />
        ) : (
          <ManualTools slicer={slicer} slice={slice} />
        )}
      </Card>
    </View>
  );
};

export default SliceMethod;
