import Cable from 'lucide-react-native/icons/cable';
import Radio from 'lucide-react-native/icons/radio';
import useSyncStatus from '../../../../hooks/useSyncStatus';
import {colors} from '../../../../theme';
import Card from '../../../common/Card';
import Label from '../../../common/Label';
import Row from '../../../common/Row';
import Section from '../../../common/Section';
import ToggleRow from '../../../common/ToggleRow';

const SyncSection = () => {
  const {canSync, enabled, setEnabled, peers, host} = useSyncStatus();
  return (
    <Section title="Sync">
      <ToggleRow
        icon={Radio}
        color={colors.teal}
        title="Tempo sync"
        subtitle={peers.summary}
        value={enabled}
        disabled={!canSync}
        onChange={setEnabled}
      />
      {peers.advice && (
        <Card>
          <Label variant="caption">{peers.advice}</Label>
        </Card>
      )}
      <Row
        icon={Cable}
        color={colors.sky}
        title="Inter-app routing"
        subtitle={host}
      />
    </Section>
  );
};

export default SyncSection;
