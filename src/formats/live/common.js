/** What tracks, clips and the set itself have in common. */
import {minBy, sumBy} from 'lodash-es';
import {TICKS_PER_QUARTER} from '../../music/time';

export const beats = ticks => ticks / TICKS_PER_QUARTER;

export const OBJECT_IDS = {LomId: 0, LomIdView: 0};
export const LIST_WRAPPER = {$: {LomId: 0}};

export const NO_SCALE = {RootNote: 0, Name: 'Major'};

export const timeline = (Events = {}) => ({
  Events,
  AutomationTransformViewState: {
    IsTransformPending: false,
    TimeAndValueTransforms: {},
  },
});

export const grid = SnapToGrid => ({
  FixedNumerator: 1,
  FixedDenominator: 16,
  GridIntervalPixel: 20,
  Ntoles: 2,
  SnapToGrid,
  Fixed: false,
});

export const NO_FOLLOW_ACTION = {
  FollowTime: 4,
  IsLinked: true,
  LoopIterations: 1,
  FollowActionA: 4,
  FollowActionB: 0,
  FollowChanceA: 100,
  FollowChanceB: 0,
  JumpIndexA: 1,
  JumpIndexB: 1,
  FollowActionEnabled: false,
};

/** A set stores only an index into Live's palette. These are near its first colours. */
const PALETTE = [
  ...['#FF94A6', '#FFA529', '#CC9927', '#F7F47C', '#BFFB00', '#1AFF2F'],
  ...['#25FFA8', '#5CFFE8', '#8BC5FF', '#5480E4', '#92A7FF', '#D86CE4'],
  ...['#E553A0', '#FFFFFF', '#FF3636', '#F66C03', '#99724B', '#FFF034'],
  ...['#87FF67', '#3DC300', '#00BFAF', '#19E9FF', '#10A4EE', '#007DC0'],
];

const channelOf = (color, at) => parseInt(color.slice(at, at + 2), 16);

export const colorIndex = color =>
  PALETTE.indexOf(
    minBy(PALETTE, near =>
      sumBy([1, 3, 5], at => (channelOf(near, at) - channelOf(color, at)) ** 2),
    ),
  );
