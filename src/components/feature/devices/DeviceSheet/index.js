import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import useLayout from '../../../../hooks/useLayout';
import useSlotState from '../../../../hooks/useSlotState';
import {isEffect, placeName} from '../../../../music/mixing/effectSlots';
import {slotBypassed} from '../../../../stores/edits/slots';
import Sheet from '../../../common/Sheet';
import Toggle from '../../../common/Toggle';
import TransportBar from '../../frame/TransportBar';
import AuditionKeys from '../AuditionKeys';
import SlotMenu from '../SlotMenu';
import ChainChips from './ChainChips';
import DeviceBody from './DeviceBody';
import SlotTrouble from './SlotTrouble';
import styles from './style';

/** One device of a strip, with the transport in reach and keys under an instrument. */
const DeviceSheet = ({strip, slots, slot, sheet}) => {
  const dispatch = useDispatch();
  const {isSideways} = useLayout();
  const {status, name, detail} = useSlotState(slot);
  const [isFull, setFull] = useState(false);
  const place = {stripId: strip.id, slotId: slot.id};
  const isReady = status === 'ready';
  const isReturnsOwn = !isEffect(slot) && strip.type === 'return';
  const isInstrument = !isEffect(slot) && !isReturnsOwn;
  const replace = () => sheet.open('browser', place);

  return (
    <Sheet
      tall
      fixed
      full={isFull || isSideways}
      title={name}
      subtitle={placeName(strip, slot.position)}
      action={
        <>
          {isReady && (
            <Toggle
              label={`${name} on`}
              value={!slot.bypass}
              onChange={isOn =>
                dispatch(slotBypassed({...place, bypass: !isOn}))
              }
            />
          )}
          {status !== 'frozen' && !isReturnsOwn && (
            <SlotMenu
              slot={slot}
              slots={slots}
              onReplace={replace}
              onRemoved={sheet.close}
            />
          )}
        </>
      }
      header={
        !isFull &&
        !isSideways && (
          <ChainChips strip={strip} slots={slots} slot={slot} sheet={sheet} />
        )
      }
      footer={
        <View style={[styles.footer, isSideways && styles.sideBySide]}>
          {isInstrument && isReady && (
            <AuditionKeys
              track={strip}
              style={isSideways ? styles.fill : styles.keys}
            />
          )}
          <TransportBar style={isSideways && styles.transport} />
        </View>
      }
      onClose={sheet.close}>
      {isReady ? (
        <DeviceBody
          key={slot.id}
          slot={slot}
          color={strip.color}
          isFull={isFull}
          onFullChange={setFull}
          onLeave={sheet.close}
        />
      ) : (
        <SlotTrouble
          slot={slot}
          status={status}
          name={name}
          detail={detail}
          onReplace={replace}
        />
      )}
    </Sheet>
  );
};

export default DeviceSheet;
