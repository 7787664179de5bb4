import {useDispatch} from 'react-redux';
import {padParamId} from '../../../../music/params/address';
import {param} from '../../../../music/params/spec';
import {noteName} from '../../../../music/scales';
import {padChanged} from '../../../../stores/edits/kits';
import Field from '../../../common/Field';
import Segmented from '../../../common/Segmented';
import Stepper from '../../../common/Stepper';
import Toggle from '../../../common/Toggle';
import ValueSlider from '../../../common/ValueSlider';
import ParamSlider from '../../params/ParamSlider';
import MarkedWaveform from '../../sampling/MarkedWaveform';
import {hearPad} from '../hearPad';
import styles from './style';

const CHOKE_GROUPS = 8;

const SHORTEST_FRAC = 0.0001;
const TRIM = {min: 0, max: 1, unit: 'percent'};
const START = param({
  ...TRIM,
  key: 'startFrac',
  name: 'Start',
  defaultValue: 0,
});
const END = param({...TRIM, key: 'endFrac', name: 'End', defaultValue: 1});
const PLAY_MODES = [
  {value: true, label: 'One-shot'},
  {value: false, label: 'Held'},
];

/** All that shapes one pad's sound. With `onKeys` it is the one sample of a keyboard, and has a root note. */
const PadSettings = ({trackId, pad, path, color, onKeys}) => {
  const dispatch = useDispatch();
  const {note, startFrac, endFrac} = pad;
  const change = (fields, gestureId) =>
    dispatch(padChanged({trackId, padNote: note, fields}, gestureId));
  const sliders = keys =>
    keys.map(key => (
      <ParamSlider
        key={key}
        trackId={trackId}
        paramId={padParamId(note, key)}
        color={color}
      />
    ));
  return (
    <>
      {path && (
        <MarkedWaveform
          key={path}
          {...{path, color, startFrac, endFrac}}
          style={styles.waveform}
          onTrim={change}
          onTap={() => hearPad(trackId, note)}
        />
      )}
      {onKeys && (
        <Field label="Root note">
          <Stepper
            label="root note"
            value={note}
            min={0}
            max={127}
            format={noteName}
            onChange={root => change({note: root})}
          />
        </Field>
      )}
      {sliders(['pitchSemis', 'gainDb', 'pan'])}
      <ValueSlider
        spec={START}
        color={color}
        value={startFrac}
        onChange={(frac, gestureId) =>
          change(
            {startFrac: Math.max(0, Math.min(frac, endFrac - SHORTEST_FRAC))},
            gestureId,
          )
        }
      />
      <ValueSlider
        spec={END}
        color={color}
        value={endFrac}
        onChange={(frac, gestureId) =>
          change(
            {endFrac: Math.min(1, Math.max(frac, startFrac + SHORTEST_FRAC))},
            gestureId,
          )
        }
      />
      {sliders(['attackMs'])}
      <Field label="Plays">
        <Segmented
          label="Plays"
          options={PLAY_MODES}
          value={pad.oneShot}
          onChange={oneShot => change({oneShot})}
        />
      </Field>
      {!pad.oneShot && sliders(['releaseMs'])}
      <Field label="Reverse">
        <Toggle
          label="Reverse"
          value={pad.reverse}
          onChange={reverse => change({reverse})}
        />
      </Field>
      {!onKeys && (
        <Field label="Choke group">
          <Stepper
            label="choke group"
            value={pad.chokeGroup ?? 0}
            min={0}
            max={CHOKE_GROUPS}
            format={() => pad.chokeGroup ?? 'None'}
            onChange={group => change({chokeGroup: group || null})}
          />
        </Field>
      )}
    </>
  );
};

export default PadSettings;
