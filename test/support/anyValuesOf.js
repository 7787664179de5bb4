import fc from 'fast-check';
import {DEVICES} from '../../src/music/devices';
import {travelToValue} from '../../src/music/params/spec';

/** Any setting of all of a built-in device's parameters. */
export const anyValuesOf = componentId =>
  fc.record(
    Object.fromEntries(
      DEVICES[componentId].params.map(spec => [
        spec.key,
        fc.nat(100).map(percent => travelToValue(percent / 100, spec)),
      ]),
    ),
  );
