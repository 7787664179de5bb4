import {useDispatch, useSelector} from 'react-redux';
import {param} from '../../../../music/params/spec';
import {selectEditor} from '../../../../stores/selectors/editor';
import {editorChanged} from '../../../../stores/slices/editor';
import ValueSlider from '../../../common/ValueSlider';
import GridChoice from '../GridChoice';

const STRENGTH = param({
  key: 'strengthPercent',
  name: 'Strength',
  min: 0,
  max: 100,
  defaultValue: 100,
  curve: 'stepped',
  unit: '%',
});

/** The grid and strength that both Quantize and quantize on input go by. */
const QuantizeFields = () => {
  const dispatch = useDispatch();
  return (
    <>
      <GridChoice />
      <ValueSlider
        spec={STRENGTH}
        value={useSelector(state => selectEditor(state).strengthPercent)}
        onChange={strengthPercent => dispatch(editorChanged({strengthPercent}))}
      />
    </>
  );
};

export default QuantizeFields;
