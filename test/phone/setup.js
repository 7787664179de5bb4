import 'react-native-gesture-handler/jestSetup';
import {TurboModuleRegistry} from 'react-native';
import {turboModule} from './phone';

const {getEnforcing} = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    name === 'Kilnbeat' ? turboModule : getEnforcing(name),
  );

// Stand-ins for the libraries' native halves.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () => ({
  useNetInfoInstance: () => ({netInfo: {isConnected: false}}),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({open: jest.fn()}));
