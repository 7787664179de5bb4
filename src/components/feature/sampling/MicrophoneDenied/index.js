import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import {useState} from 'react';
import {Recorder} from '../../../../services/Recorder';
import ConfirmSheet from '../../../common/ConfirmSheet';
import EmptyState from '../../../common/EmptyState';

/** Where the app cannot open the settings itself, as in a browser, its button shows the way there. */
const MicrophoneDenied = ({onRetry}) => {
  const [isGuiding, setGuiding] = useState(false);
  const {opensSettings, howToAllow} = Recorder.capabilities;
  return (
    <EmptyState
      icon={MicOff}
      title="Microphone access is off"
      message="Kilnbeat needs your permission to record from the microphone. What you record stays on this device."
      action={{
        label: 'Open settings',
        icon: Settings,
        onPress: () =>
          opensSettings ? Recorder.openSettings() : setGuiding(true),
      }}>
      {isGuiding && (
        <ConfirmSheet
          title="Allow the microphone"
          message={howToAllow}
          confirmLabel="Try again"
          onConfirm={onRetry}
          onClose={() => setGuiding(false)}
        />
      )}
    </EmptyState>
  );
};

export default MicrophoneDenied;
