import {clamp, identity} from 'lodash-es';
import {dbToGain} from '../../music/params/decibels';
import {SENDS} from '../../music/params/stripParams';
import {LIST_WRAPPER} from './common';
import {amount, choice, deviceBasics, envelope, toggle} from './parameters';
import {listed} from './xml';

const FLOOR_GAIN = 0.0003162277571;
const VOLUME_RANGE = [FLOOR_GAIN, 1.99526238];
const SEND_RANGE = [FLOOR_GAIN, 1];
const SIDES = [-1, 1];
const TEMPO_RANGE = [20, 999];

/** A channel's `Mixer`, and the `envelopes` that move it. */
export const mixerOf = ({levels, automation, isOn, kind}, nextId) => {
  const envelopes = [];
  const automated = (key, limits, convert = identity) => {
    const inLive = value => clamp(convert(value), ...limits);
    const parameter = amount(nextId, inLive(levels[key]), limits);
    if (automation[key]) {
      const points = automation[key].map(({tick, value}) => ({
        tick,
        value: inLive(value),
      }));
      envelopes.push(envelope(parameter, points));
    }
    return parameter;
  };
  const sends = kind === 'master' ? [] : SENDS;
  const Mixer = {
    ...deviceBasics(nextId),
    Sends: {
      TrackSendHolder: listed(
        sends.map(({key}) => ({
          Send: automated(key, SEND_RANGE),
          Active: kind !== 'return' || levels[key] > 0,
        })),
      ),
    },
    Speaker: toggle(nextId, isOn),
    SoloSink: false,
    PanMode: 0,
    Pan: automated('pan', SIDES),
    SplitStereoPanL: amount(nextId, -1, SIDES),
    SplitStereoPanR: amount(nextId, 1, SIDES),
    Volume: automated('volumeDb', VOLUME_RANGE, dbToGain),
    // Live's own spelling.
    ViewStateSesstionTrackWidth: 93,
    CrossFadeState: choice(nextId, 1),
    SendsListWrapper: LIST_WRAPPER,
  };
  return {Mixer, envelopes};
};

export const meterCode = ({timeSigNum, timeSigDen}) =>
  99 * Math.log2(timeSigDen) + timeSigNum - 1;

export const liveTempo = tempo => clamp(tempo, ...TEMPO_RANGE);

/** The master's mixer also holds the tempo and the meter. */
export const withTiming = ({Mixer, envelopes}, project, nextId) => {
  const {tempo, tempoChanges} = project;
  const Tempo = amount(nextId, liveTempo(tempo), [60, 200]);
  const TimeSignature = choice(nextId, meterCode(project));
  const steps = tempoChanges.flatMap((change, index) =>
    [tempoChanges[index - 1] ?? project, change].map(side => ({
      tick: change.tick,
      value: liveTempo(side.tempo),
    })),
  );
  return {
    Mixer: {
      ...Mixer,
      Tempo,
      TimeSignature,
      GlobalGrooveAmount: amount(nextId, 100, [0, 131.25]),
      CrossFade: amount(nextId, 0, SIDES),
      TempoAutomationViewBottom: 60,
      TempoAutomationViewTop: 200,
    },
    envelopes: [
      envelope(TimeSignature, [], 'EnumEvent'),
      envelope(Tempo, steps),
      ...envelopes,
    ],
  };
};
