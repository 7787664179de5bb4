import {range} from 'lodash-es';
import {BEND_CENTRE, Cc, Rpn} from './constants';

/** Bank selects, parameter numbers with their data, and channel modes: none of them is a control. */
const NOT_CONTROLS = new Set([0, 32, 38, 96, 97, ...range(120, 128)]);

const RESET_VALUES = {bend: 0, pressure: 0, cc1: 0, cc11: 127, cc64: 0};
const NO_PARAMETER = 0x3fff;

/**
 * Gathers one track's channel messages into `track.notes` and `track.controls`. A control is
 * `{tick, channel, key, value}`, whose key is a controller's, 'program' or 'bendSemis'. `tally`
 * hears of each 'note', 'event' and 'keyPressure'.
 */
export const createMessageReader = (track, tally) => {
  /** By channel and pitch: `{notes, ended}`. Notes end in the order in which they began. */
  const struck = new Map();
  const parameters = new Array(16).fill(NO_PARAMETER);

  const addControl = (tick, channel, key, value) => {
    tally('event');
    track.controls.push({tick, channel, key, value});
  };

  const startNote = (startTick, channel, pitch, velocity) => {
    tally('note');
    const note = {startTick, endTick: null, channel, pitch, velocity};
    const key = channel * 128 + pitch;
    if (!struck.has(key)) {
      struck.set(key, {notes: [], ended: 0});
    }
    struck.get(key).notes.push(note);
    track.notes.push(note);
  };

  const endNote = (tick, channel, pitch) => {
    const queue = struck.get(channel * 128 + pitch);
    if (queue && queue.ended < queue.notes.length) {
      queue.notes[queue.ended++].endTick = tick;
    }
  };

  const takeController = (tick, channel, cc, value) => {
    if (cc === Cc.rpnHigh) {
      parameters[channel] = (parameters[channel] & 0x7f) | (value << 7);
    } else if (cc === Cc.rpnLow) {
      parameters[channel] = (parameters[channel] & ~0x7f) | value;
    } else if (cc === Cc.nrpnHigh || cc === Cc.nrpnLow) {
      parameters[channel] = NO_PARAMETER;
    } else if (cc === Cc.dataEntry) {
      if (parameters[channel] === Rpn.bendRange) {
        addControl(tick, channel, 'bendSemis', value);
      } else if (parameters[channel] === Rpn.mpeZone && value > 0) {
        track.mpeManagerChannel = channel;
      }
    } else if (cc === Cc.resetAll) {
      Object.entries(RESET_VALUES).forEach(([key, rest]) =>
        addControl(tick, channel, key, rest),
      );
    } else if (!NOT_CONTROLS.has(cc)) {
      addControl(tick, channel, `cc${cc}`, value);
    }
  };

  return (tick, status, first, second) => {
    const channel = status & 0x0f;
    switch (status >> 4) {
      case 0x8:
        return endNote(tick, channel, first);
      case 0x9:
        return (second > 0 ? startNote : endNote)(tick, channel, first, second);
      case 0xa:
        return tally('keyPressure');
      case 0xb:
        return takeController(tick, channel, first, second);
      case 0xc:
        return addControl(tick, channel, 'program', first);
      case 0xd:
        return addControl(tick, channel, 'pressure', first);
      default:
        return addControl(
          tick,
          channel,
          'bend',
          (first + second * 128) / BEND_CENTRE - 1,
        );
    }
  };
};
