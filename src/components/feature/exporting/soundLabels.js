import {FLOAT_BITS} from '../../../formats/wavHeader';

export const SPAN_LABELS = {song: 'Whole song', loop: 'Loop range'};

export const depthLabel = bits =>
  bits === FLOAT_BITS ? `${bits}-bit float` : `${bits}-bit`;

export const rateLabel = sampleRateHz => `${sampleRateHz / 1000} kHz`;
