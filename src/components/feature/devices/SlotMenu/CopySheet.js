import {useDispatch, useSelector} from 'react-redux';
import {nextPosition} from '../../../../music/mixing/effectSlots';
import {slotsOf, stripOf} from '../../../../music/song/queries';
import {MASTER_ID} from '../../../../music/song/records';
import {notify} from '../../../../services/notices';
import {savePluginState} from '../../../../services/plugins/actions';
import {effectCopied} from '../../../../stores/edits/slots';
import {selectSong} from '../../../../stores/selector';
import {selectStripIds} from '../../../../stores/selectors/mixing';
import MenuSheet from '../../../common/MenuSheet';
import {stripIcon} from '../../mixer/stripIcon';

const CopySheet = ({place, name, onClose}) => {
  const dispatch = useDispatch();
  const song = useSelector(selectSong);
  const stripIds = useSelector(selectStripIds);

  const itemFor = toStripId => {
    const strip = stripOf(song, toStripId);
    const isFull = nextPosition(slotsOf(song, toStripId)) === null;
    const obstacle = strip.frozen
      ? 'Frozen'
      : isFull
        ? 'No free slot'
        : undefined;
    return {
      label: strip.name,
      detail: obstacle,
      icon: stripIcon(strip),
      color: strip.color,
      disabled: Boolean(obstacle),
      onPress: async () => {
        await dispatch(savePluginState(place.slotId));
        dispatch(effectCopied({...place, toStripId}));
        notify({tone: 'success', title: `${name} copied to ${strip.name}`});
      },
    };
  };

  return (
    <MenuSheet
      title={`Copy ${name} to`}
      items={[...stripIds, MASTER_ID]
        .filter(id => id !== place.stripId)
        .map(itemFor)}
      onClose={onClose}
    />
  );
};

export default CopySheet;
