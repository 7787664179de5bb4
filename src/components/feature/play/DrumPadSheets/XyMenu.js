import Crosshair from 'lucide-react-native/icons/crosshair';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import {useSelector} from 'react-redux';
import {paramName} from '../../../../music/params/catalogue';
import {selectPluginParams, selectSong} from '../../../../stores/selector';
import MenuSheet from '../../../common/MenuSheet';

const XyMenu = ({trackId, pads, onChoose, onClose}) => {
  const song = useSelector(selectSong);
  const pluginParams = useSelector(selectPluginParams);
  const item = (axis, icon, paramId) => ({
    label: `${axis.toUpperCase()} axis`,
    detail:
      paramName(song, {trackId, paramId}, pluginParams) ?? 'Nothing chosen',
    icon,
    onPress: () => onChoose(axis),
  });
  return (
    <MenuSheet
      title="XY pad"
      subtitle="Any two parameters of this track, its pads or its effects"
      onClose={onClose}
      items={[
        item('x', MoveHorizontal, pads.xParamId),
        item('y', MoveVertical, pads.yParamId),
        !pads.xyFollowsPad && {
          label: 'Follow the pads',
          detail: 'Filter and reverb of the pad played last',
          icon: Crosshair,
          onPress: () => pads.change({xParamId: null, yParamId: null}),
        },
      ]}
    />
  );
};

export default XyMenu;
