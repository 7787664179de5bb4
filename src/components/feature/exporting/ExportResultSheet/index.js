import Share from 'lucide-react-native/icons/share';
import {View} from 'react-native';
import {shareExport} from '../../../../services/exporting';
import {soundFacts} from '../../../../services/exporting/soundFacts';
import {formatBytes} from '../../../../utils/formatBytes';
import Button from '../../../common/Button';
import Card from '../../../common/Card';
import Label from '../../../common/Label';
import Sheet from '../../../common/Sheet';
import styles from './style';

const Fact = ({name, value, unit}) => (
  <Card
    accessible
    role="group"
    aria-label={`${name} ${value} ${unit}`.trim()}
    style={styles.fact}>
    <Label variant="title" lines={1}>
      {value}
    </Label>
    <Label variant="caption" center>
      {unit ? `${name}, ${unit}` : name}
    </Label>
  </Card>
);

const ExportResultSheet = ({result, onClose}) => {
  const facts = soundFacts(result);
  return (
    <Sheet
      title="Exported"
      subtitle={`${result.name} · ${formatBytes(result.size)}`}
      footer={
        <Button
          icon={Share}
          label="Share again"
          onPress={() => shareExport(result)}
        />
      }
      onClose={onClose}>
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(fact => (
            <Fact key={fact.name} {...fact} />
          ))}
        </View>
      )}
      {result.remarks.map(remark => (
        <Label key={remark}>{remark}</Label>
      ))}
    </Sheet>
  );
};

export default ExportResultSheet;
