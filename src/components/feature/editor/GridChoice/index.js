import {sortBy} from 'lodash-es';
import {useDispatch, useSelector} from 'react-redux';
import {GRIDS} from '../../../../music/grid';
import {selectGridTicks} from '../../../../stores/selectors/editor';
import {gridChosen} from '../../../../stores/slices/editor';
import Segmented from '../../../common/Segmented';
import styles from './style';

/** Two lines of five, each triplet under its straight value. */
const OPTIONS = sortBy(GRIDS, ({label}) => label.endsWith('T')).map(
  ({ticks, label}) => ({
    value: ticks,
    label,
    style: styles.option,
  }),
);

const GridChoice = ({onChosen}) => {
  const dispatch = useDispatch();
  return (
    <Segmented
      label="Grid"
      options={OPTIONS}
      value={useSelector(selectGridTicks)}
      onChange={gridTicks => {
        dispatch(gridChosen(gridTicks));
        onChosen?.();
      }}
    />
  );
};

export default GridChoice;
