/** Edges are a sound's start, the marks between its slices and its end, as shares of its file. */
import {clamp, minBy, range} from 'lodash-es';

const SHORTEST_SLICE_SECONDS = 0.01;

export const shortestSliceFrac = ({frames, sampleRateHz}) =>
  Math.min((SHORTEST_SLICE_SECONDS * sampleRateHz) / frames, 1 / 128);

/** The index of the edge nearest a place, if it is within reach; else −1. */
export const edgeNear = (edges, frac, reachFrac) => {
  const distanceOf = index => Math.abs(edges[index] - frac);
  const nearest = minBy(range(edges.length), distanceOf);
  return distanceOf(nearest) <= reachFrac ? nearest : -1;
};

/** As near to `frac` as an edge can go while it stays `gapFrac` from its neighbours. */
export const edgeMovedTo = (edges, index, frac, gapFrac) =>
  clamp(
    frac,
    Math.min(index > 0 ? edges[index - 1] + gapFrac : 0, edges[index]),
    Math.max(
      index < edges.length - 1 ? edges[index + 1] - gapFrac : 1,
      edges[index],
    ),
  );
