import Snowflake from 'lucide-react-native/icons/snowflake';
import {useDispatch, useSelector} from 'react-redux';
import {freezeTrack, unfreezeTrack} from '../../../../services/freeze/actions';
import {selectIsFreezeStale} from '../../../../stores/selectors/plugins';
import {colors} from '../../../../theme';
import Chip from '../../../common/Chip';
import Row from '../../../common/Row';

const STATES = {
  live: {
    title: 'Freeze',
    subtitle: 'Plays as audio, with its devices unloaded',
  },
  frozen: {
    title: 'Frozen',
    subtitle: 'Plays even where its plug-ins are not installed',
  },
  stale: {
    title: 'Frozen, out of date',
    subtitle:
      'The song has changed. This track catches up once its plug-ins are installed',
    variant: 'warning',
  },
};

const FreezeRow = ({track: {id, frozen}}) => {
  const dispatch = useDispatch();
  const isStale = useSelector(state => selectIsFreezeStale(state, id));
  return (
    <Row
      icon={Snowflake}
      color={colors.sky}
      {...STATES[isStale ? 'stale' : frozen ? 'frozen' : 'live']}>
      <Chip
        label={frozen ? 'Unfreeze' : 'Freeze'}
        onPress={() => dispatch((frozen ? unfreezeTrack : freezeTrack)(id))}
      />
    </Row>
  );
};

export default FreezeRow;
