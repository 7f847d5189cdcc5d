import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

setUpTests();

// Screens wait for a real server, on machines that may be busy.
configure({ asyncUtilTimeout: 20_000 });

// Replies from the real server arrive between a test's steps, where no `act` call can wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
