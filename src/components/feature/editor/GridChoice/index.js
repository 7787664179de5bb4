import {useDispatch, useSelector} from 'react-redux';
import {selectGridTicks} from '../../../../stores/selectors/editor';
import {gridChosen} from '../../../../stores/slices/editor';
import RateChoice from '../../play/RateChoice';

const GridChoice = ({onChosen}) => {
  const dispatch = useDispatch();
  return (
    <RateChoice
      label="Grid"

      value={useSelector(selectGridTicks)}
      onChange={gridTicks => {
        dispatch(gridChosen(gridTicks));
        onChosen?.();
      }}
    />
  );
};

export default GridChoice;
