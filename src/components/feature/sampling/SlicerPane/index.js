import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import usePeaks from '../../../../hooks/usePeaks';
import {formatDuration} from '../../../../music/audio/formatDuration';
import EmptyState from '../../../common/EmptyState';
import IconButton from '../../../common/IconButton';
import ListFrame from '../../../common/ListFrame';
import NameSheet from '../../../common/NameSheet';
import Slicer from './Slicer';

/** Trims and slices a sound, `{path, name, takeId}`. Given a `pad`, it only trims it for that pad. */
const SlicerPane = ({sound, pad, onBack}) => {
  const waveform = usePeaks(sound.path);
  const [name, setName] = useState(sound.name);
  const [isNaming, setNaming] = useState(false);
  const isReady = waveform.status === 'ready';

  return (
    <ListFrame
      fixed
      glow="corner"
      title={pad ? 'Trim' : 'Slice'}
      subtitle={
        isReady
          ? `${name} · ${formatDuration(waveform.frames / waveform.sampleRateHz)}`
          : name
      }
      action={
        <IconButton
          icon={Pencil}
          label="Name the sound"
          onPress={() => setNaming(true)}
        />
      }
      onBack={onBack}>
      {waveform.status === 'loading' && (
        <EmptyState busy title="Reading the sound" />
      )}
      {waveform.status === 'failed' && (
        <EmptyState
          failed
          title="This sound cannot be read"
          message={waveform.message}
          action={{label: 'Go back', onPress: onBack}}
        />
      )}
      {isReady && (
        <Slicer sound={{...sound, name}} waveform={waveform} pad={pad} />
      )}
      {isNaming && (
        <NameSheet
          title="Name the sound"
          name={name}
          confirmLabel="Rename"
          onSubmit={setName}
          onClose={() => setNaming(false)}
        />
      )}
    </ListFrame>
  );
};

export default SlicerPane;
