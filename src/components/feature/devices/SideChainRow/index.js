import Waypoints from 'lucide-react-native/icons/waypoints';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {sideChainName} from '../../../../music/mixing/sideChains';
import {selectSong} from '../../../../stores/selector';
import {colors} from '../../../../theme';
import Row from '../../../common/Row';
import SideChainSheet from './SideChainSheet';

/** What a compressor listens to. */
const SideChainRow = ({slot}) => {
  const [isChoosing, setChoosing] = useState(false);
  const source = useSelector(state =>
    slot.sideChain ? sideChainName(selectSong(state), slot.sideChain) : null,
  );
  return (
    <>
      <Row
        icon={Waypoints}
        color={source ? colors.sky : colors.secondary}
        title="Side-chain"
        subtitle={source ? `Ducks under ${source}` : 'Off'}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <SideChainSheet slot={slot} onClose={() => setChoosing(false)} />
      )}
    </>
  );
};

export default SideChainRow;
