import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {memo} from 'react';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {slotParamId} from '../../../../music/params/address';
import {selectPluginParams} from '../../../../stores/selector';
import EmptyState from '../../../common/EmptyState';
import ParamSlider from '../../params/ParamSlider';

/** A slider for each of a plug-in's parameters, of which there may be thousands. */
const PluginPanel = ({stripId, slotId, color}) => {
  const specs = useSelector(state => selectPluginParams(state)[slotId]);
  return (
    <FlatList
      data={specs}
      renderItem={({item}) => (
        <ParamSlider
          trackId={stripId}
          paramId={slotParamId(slotId, item.key)}
          color={color}
          nameWidth={108}
        />
      )}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        <EmptyState
          icon={SlidersHorizontal}
          title="No parameters"
          message="This plug-in offers nothing to adjust from outside."
        />
      }
    />
  );
};

export default memo(PluginPanel);
