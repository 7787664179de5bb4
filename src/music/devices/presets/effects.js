import {mapValues, zipObject} from 'lodash-es';
import {DEVICES} from '..';
import {Component} from '../../song/components';

/** Each preset lists every value, in the order of its device's parameters; a choice by its name. */
// prettier-ignore
const ROWS = {
  [Component.eq]: {
    Flat: ['Low shelf', 100, 0, 0.71, 'Bell', 500, 0, 0.71, 'Bell', 2500, 0, 0.71, 'High shelf', 8000, 0, 0.71],
    'Clear the Lows': ['Low cut', 160, 0, 0.71, 'Bell', 350, -2.5, 1, 'Bell', 2500, 0, 0.71, 'High shelf', 8000, 0, 0.71],
    'Drum Punch': ['Low cut', 28, 0, 0.71, 'Bell', 70, 3, 1.2, 'Bell', 400, -3.5, 1.1, 'High shelf', 5000, 2.5, 0.71],
    'Bass Weight': ['Low cut', 30, 0, 0.71, 'Bell', 80, 3.5, 0.9, 'Bell', 280, -3, 1.2, 'Bell', 1100, 2, 1],
    Presence: ['Low cut', 90, 0, 0.71, 'Bell', 300, -2, 1, 'Bell', 3200, 3.5, 0.8, 'High shelf', 10000, 2, 0.71],
    Air: ['Low shelf', 100, 0, 0.71, 'Bell', 500, 0, 0.71, 'Bell', 3000, -1, 1, 'High shelf', 11000, 4.5, 0.6],
    Telephone: ['Low cut', 450, 0, 1, 'Bell', 900, 2, 1, 'Bell', 1900, 4, 1.4, 'High cut', 3200, 0, 1.1],
  },
  [Component.compressor]: {
    Gentle: [-16, 2, 20, 180, 12, 3, 1],
    'Mix Glue': [-9, 2, 30, 200, 6, 1.5, 1],
    'Drum Snap': [-14, 4, 25, 80, 3, 3, 1],
    'Even Bass': [-20, 4, 8, 150, 6, 5, 1],
    'Parallel Crush': [-30, 8, 1, 70, 3, 20, 0.35],
    'Side-chain Pump': [-30, 6, 1, 140, 6, 0, 1],
  },
  [Component.limiter]: {
    Safety: [0, -1, 120],
    Streaming: [4, -1, 160],
    Loud: [9, -1, 60],
    'Catch Peaks': [0, -6, 30],
  },
  [Component.filter]: {
    Mellow: ['Low 12', 2000, 0.1, 0, 0.5],
    'Next Room': ['Low 24', 380, 0.15, 0, 0.5],
    'Thin Out': ['High', 600, 0.25, 0, 0.5],
    'Slow Tide': ['Low 24', 1400, 0.45, 22, 0.12],
    Wah: ['Band', 900, 0.5, 14, 2],
  },
  [Component.drive]: {
    Warmth: ['Tube', 8, 14000, -2, 1],
    Tape: ['Soft', 10, 9000, -3, 1],
    Crunch: ['Tube', 22, 6000, -5, 1],
    Fuzz: ['Hard', 34, 4000, -4, 1],
    Folded: ['Fold', 24, 8000, -4, 0.7],
    'Parallel Dirt': ['Hard', 26, 5000, -2, 0.3],
  },
  [Component.chorus]: {
    Classic: [0.6, 0.4, 12, 0, 1, 0.5],
    Widen: [0.2, 0.25, 20, 0, 1, 0.35],
    Ensemble: [1.1, 0.55, 16, 0.15, 1, 0.6],
    Flanger: [0.15, 0.9, 2.5, 0.7, 0.4, 0.5],
    'Worn Tape': [0.9, 0.3, 8, 0, 0, 1],
  },
  [Component.delay]: {
    'Dotted Eighth': ['1/8D', 0.35, 0.7, 160, 6000, 0.25],
    Slapback: ['1/16', 0.05, 0, 120, 4500, 0.25],
    'Ping-pong': ['1/8', 0.5, 1, 200, 9000, 0.3],
    Dub: ['1/4D', 0.72, 0.4, 320, 2400, 0.35],
    Triplets: ['1/4T', 0.42, 0.8, 240, 5000, 0.25],
  },
  [Component.reverb]: {
    Hall: [0.6, 2, 15, 6000, 140, 1, 0.25],
    Booth: [0.05, 0.3, 0, 7000, 120, 0.7, 0.2],
    Room: [0.25, 0.8, 6, 5500, 120, 0.9, 0.22],
    Plate: [0.4, 2.4, 0, 12000, 240, 1, 0.25],
    Cathedral: [0.9, 5.5, 40, 4500, 120, 1, 0.35],
    Cavern: [1, 11, 90, 3000, 180, 1, 0.5],
  },
};

export const EFFECT_PRESETS = mapValues(ROWS, (rows, componentId) => {
  const {params} = DEVICES[componentId];
  return Object.entries(rows).map(([name, values]) => ({
    name,
    params: zipObject(
      params.map(({key}) => key),
      values.map((value, at) => params[at].choices?.indexOf(value) ?? value),
    ),
  }));
});
