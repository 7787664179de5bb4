import {uniq} from 'lodash-es';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import useLayout from '../../../../hooks/useLayout';
import {DEVICES} from '../../../../music/devices';
import {Component} from '../../../../music/song/components';
import DevicePicture from '../DevicePicture';
import PanelTabs from '../PanelTabs';
import ParamGrid from '../ParamGrid';
import SideChainRow from '../SideChainRow';
import styles from './style';

/** A built-in device's picture and controls, a section at a time if it has several. */
const BuiltInPanel = ({slot, color}) => {
  const {isSideways} = useLayout();
  const [section, setSection] = useState(0);
  const {id, trackId, componentId} = slot;
  const groups = uniq(DEVICES[componentId].params.map(({group}) => group));

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.panel}>
      {groups.length > 1 && (
        <PanelTabs
          names={groups}
          index={section}
          color={color}
          onChange={setSection}
        />
      )}
      <View style={[styles.panel, isSideways && styles.sideBySide]}>
        <DevicePicture
          slot={slot}
          groups={groups}
          section={section}
          onSectionChange={setSection}
          color={color}
          style={styles.picture}
        />
        <View style={[styles.controls, isSideways && styles.half]}>
          <ParamGrid
            stripId={trackId}
            slotId={id}
            componentId={componentId}
            group={groups[section]}
            mostInARow={isSideways ? 7 : 5}
            color={color}
          />
          {componentId === Component.compressor && <SideChainRow slot={slot} />}
        </View>
      </View>
    </ScrollView>
  );
};

export default BuiltInPanel;
