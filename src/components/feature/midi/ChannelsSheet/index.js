import {useSelector} from 'react-redux';
import usePortRoutes from '../../../../hooks/usePortRoutes';
import useSheet from '../../../../hooks/useSheet';
import {CHANNELS} from '../../../../music/midi/routes';
import {selectSettings} from '../../../../stores/selector';
import Chip from '../../../common/Chip';
import ChoiceSheet from '../../../common/ChoiceSheet';
import Field from '../../../common/Field';
import Sheet from '../../../common/Sheet';
import styles from './style';

const ChannelsSheet = ({port, onClose}) => {
  const {options, chosen, shared, route} = usePortRoutes(port);
  const mpeEnabled = useSelector(state => selectSettings(state).mpeEnabled);
  const picker = useSheet();
  const lines = [
    {name: 'All channels', channels: CHANNELS, option: shared},
    ...CHANNELS.map(channel => ({
      name: `Channel ${channel + 1}`,
      channels: [channel],
      option: chosen[channel],
    })),
  ];
  return (
    <Sheet
      title={port.name}
      subtitle={
        mpeEnabled
          ? 'With MPE on, route a zone by its channel 1 or 16'
          : 'Choose the track that each channel plays'
      }
      onClose={onClose}>
      {lines.map(line => (
        <Field key={line.name} label={line.name}>
          <Chip
            label={line.option.label}
            icon={line.option.icon}
            accessibilityLabel={`${line.name}: ${line.option.label}`}
            style={styles.choice}
            onPress={() => picker.open(line.name, line)}
          />
        </Field>
      ))}
      {picker.name && (
        <ChoiceSheet
          title={picker.name}
          options={options}
          value={picker.subject.option.value}
          onChange={value => route(picker.subject.channels, value)}
          onClose={picker.close}
        />
      )}
    </Sheet>
  );
};

export default ChannelsSheet;
