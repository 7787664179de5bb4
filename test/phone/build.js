import {buildNative} from '../../scripts/core/native';

export default () =>
  ['phone.node', 'turbo-module'].forEach(target =>
    buildNative(target, 'release'),
  );
