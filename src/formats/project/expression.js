import {mapValues, range} from 'lodash-es';
import {
  EXPRESSION_KEYS,
  RESTING_EXPRESSION,
} from '../../music/notes/noteFields';

const valueAlong = (values, share) => {
  const place = share * (values.length - 1);
  const before = values[Math.floor(place)];
  return before + (values[Math.ceil(place)] - before) * (place % 1);
};

/** A note's expression with lists of one length. Values with no ticks spread evenly over it. */
export const timedExpression = ({mpe, durationTicks}) => {
  const length = Math.max(
    ...EXPRESSION_KEYS.map(name => mpe[name]?.length ?? 0),
  );
  if (length === 0) {
    return null;
  }
  const shares = range(length).map(index => index / Math.max(length - 1, 1));
  const stretched = (rest, values = []) =>
    values.length === length
      ? values
      : shares.map(share => (values.length ? valueAlong(values, share) : rest));
  return {
    ...mpe,
    ticks:
      mpe.ticks?.length === length
        ? mpe.ticks
        : shares.map(share => Math.round(share * durationTicks)),
    ...mapValues(RESTING_EXPRESSION, (rest, name) =>
      stretched(rest, mpe[name]),
    ),
  };
};
