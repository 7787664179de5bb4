import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {SNAPS} from '../../../../utils/arranger/snaps';
import Section from '../../../common/Section';
import Segmented from '../../../common/Segmented';
import Sheet from '../../../common/Sheet';
import ToggleRow from '../../../common/ToggleRow';

const SNAP_OPTIONS = Object.entries(SNAPS).map(([value, {label}]) => ({
  value,
  label,
}));

const ViewSheet = ({arranger: {options, setOption}, onClose}) => (
  <Sheet title="Snap and view" onClose={onClose}>
    <Section title="Snap to">
      <Segmented
        label="Snap to"
        options={SNAP_OPTIONS}
        value={options.snap}
        onChange={snap => setOption({snap})}
      />
    </Section>
    <ToggleRow
      icon={LocateFixed}
      title="Follow the playhead"
      subtitle="Turn the page when it leaves the view"
      value={options.follows}
      onChange={follows => setOption({follows})}
    />
  </Sheet>
);

export default ViewSheet;
