import CircleOff from 'lucide-react-native/icons/circle-off';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {keyPadsOf, keyStripsFor} from '../../../../music/mixing/sideChains';
import {sideChainChosen} from '../../../../stores/edits/slots';
import {selectSong} from '../../../../stores/selector';
import {colors} from '../../../../theme';
import {newId} from '../../../../utils/newId';
import Row from '../../../common/Row';
import Segmented from '../../../common/Segmented';
import Sheet from '../../../common/Sheet';
import {stripIcon} from '../../mixer/stripIcon';

/** Offers only what closes no loop. A chosen drum track unfolds into its pads. */
const SideChainSheet = ({
  slot: {id: slotId, trackId: stripId, sideChain},
  onClose,
}) => {
  const dispatch = useDispatch();
  const song = useSelector(selectSong);
  const [gestureId] = useState(newId);
  const choose = source =>
    dispatch(sideChainChosen({stripId, slotId, sideChain: source}, gestureId));

  const renderItem = ({item: strip}) => {
    const isChosen = sideChain?.trackId === strip.id;
    const pads = isChosen ? keyPadsOf(song, strip.id) : [];
    return (
      <>
        <Row
          icon={stripIcon(strip)}
          color={strip.color}
          title={strip.name}
          checked={isChosen}
          onPress={() => choose({trackId: strip.id, padNote: null})}
        />
        {pads.length > 0 && (
          <Segmented
            label="Pad"
            options={[{padNote: null, name: 'All pads'}, ...pads].map(pad => ({
              value: pad.padNote,
              label: pad.name,
            }))}
            value={sideChain.padNote}
            onChange={padNote => choose({trackId: strip.id, padNote})}
          />
        )}
      </>
    );
  };

  return (
    <Sheet
      title="Side-chain"
      subtitle="The compressor turns down when this plays"
      header={
        <Row
          icon={CircleOff}
          color={colors.secondary}
          title="Off"
          checked={!sideChain}
          onPress={() => choose(null)}
        />
      }
      list={{data: keyStripsFor(song, stripId), renderItem}}
      onClose={onClose}
    />
  );
};

export default SideChainSheet;
