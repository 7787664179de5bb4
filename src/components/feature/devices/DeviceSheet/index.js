import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import useLayout from '../../../../hooks/useLayout';
import useSlotState from '../../../../hooks/useSlotState';
import {isEffect, placeName} from '../../../../music/mixing/effectSlots';
import {isBus} from '../../../../music/mixing/stripKinds';
import {Component} from '../../../../music/song/components';
import {trackChosen} from '../../../../stores/slices/workspace';
import Sheet from '../../../common/Sheet';
import TransportBar from '../../frame/TransportBar';
import AuditionKeys from '../AuditionKeys';
import BypassToggle from '../BypassToggle';
import SlotMenu from '../SlotMenu';
import ChainChips from './ChainChips';
import DeviceBody from './DeviceBody';
import DeviceTools from './DeviceTools';
import SlotTrouble from './SlotTrouble';
import styles from './style';

/** On a lower screen than this, a device needs all of it. */
const ROOMY_HEIGHT = 740;

/** One device of a strip, with the transport in reach and keys under an instrument. */
const DeviceSheet = ({strip, slots, slot, sheet}) => {
  const dispatch = useDispatch();
  const {height, isSideways} = useLayout();
  const {status, name, detail} = useSlotState(slot);
  const [view, setView] = useState({isFull: false, showsParams: false});
  const isFull = view.isFull || height < ROOMY_HEIGHT;
  const isReady = status === 'ready';
  const isInstrument = !isEffect(slot) && !isBus(strip);
  const hasKeys =
    isInstrument && isReady && slot.componentId !== Component.drum;
  const hasMenu = (isInstrument || isEffect(slot)) && status !== 'frozen';
  const replace = () => sheet.open('browser', sheet.subject);

  // A MIDI keyboard plays the chosen track, which should be the instrument on show.
  useEffect(() => {
    if (isInstrument) {
      dispatch(trackChosen(strip.id));
    }
  }, [dispatch, isInstrument, strip.id]);

  const tools = isReady && (
    <DeviceTools
      key={slot.id}
      slot={slot}
      view={view}
      canGrow={height >= ROOMY_HEIGHT}
      onViewChange={setView}
      style={isSideways && styles.toolsInTitle}
    />
  );

  return (
    <Sheet
      fixed
      full={isFull}
      title={name}
      subtitle={placeName(strip, slot.position)}
      action={
        <>
          {isSideways && tools}
          {isReady && <BypassToggle slot={slot} />}
          {hasMenu && (
            <SlotMenu slot={slot} slots={slots} onReplace={replace} />
          )}
        </>
      }
      header={
        !isFull && (
          <ChainChips strip={strip} slots={slots} slot={slot} sheet={sheet} />
        )
      }
      footer={
        <View style={[styles.footer, isSideways && styles.sideBySide]}>
          {hasKeys && (
            <AuditionKeys
              track={strip}
              style={isSideways ? styles.fill : styles.keys}
            />
          )}
          <TransportBar style={isSideways && styles.transport} />
        </View>
      }
      onClose={sheet.close}>
      {!isSideways && tools}
      {isReady ? (
        <DeviceBody
          slot={slot}
          color={strip.color}
          showsParams={view.showsParams}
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
