import {useState} from 'react';
import RecorderPane from '../../components/feature/sampling/RecorderPane';
import SlicerPane from '../../components/feature/sampling/SlicerPane';

/**
 * Records a sound and then slices it. With the params `{trackId, index}` the sound is for that pad;
 * with `{sound: {path, name}}` there is nothing to record.
 */
const SampleRecorderScreen = ({navigation, route: {params = {}}}) => {
  const [sound, setSound] = useState(params.sound ?? null);
  return sound ? (
    <SlicerPane
      sound={sound}
      pad={params.trackId && {trackId: params.trackId, index: params.index}}
      onBack={sound.takeId ? () => setSound(null) : navigation.goBack}
    />
  ) : (
    <RecorderPane onSound={setSound} />
  );
};

export default SampleRecorderScreen;
