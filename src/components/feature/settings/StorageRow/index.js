import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import useLoaded from '../../../../hooks/useLoaded';
import {Files} from '../../../../services/Files';
import {colors} from '../../../../theme';
import {formatBytes} from '../../../../utils/formatBytes';
import Row from '../../../common/Row';

const StorageRow = () => {
  const {value: usage, error} = useLoaded(Files.usage);
  const waiting = error
    ? `Could not be measured. ${error.message}`
    : 'Measuring…';
  return (
    <>
      <Row
        icon={HardDrive}
        color={colors.sky}
        title="Storage in use"
        subtitle={
          usage
            ? `${formatBytes(usage.usedBytes)} · ${formatBytes(usage.freeBytes)} free`
            : waiting
        }
      />
      {usage?.mayBeCleared && (
        <Row
          variant="warning"
          icon={TriangleAlert}
          color={colors.hot}
          title="Keep an archive"
          subtitle="This browser may clear your projects when the disk runs low. Export the ones you care about."
        />
      )}
    </>
  );
};

export default StorageRow;
