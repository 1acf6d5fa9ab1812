import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';

import {
  startLoopbackServer,
  stopLoopbackServer,
} from './fakeApi/loopbackServer';
import {deleteTemporaryDirectories} from './node/temporaryDirectory';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The default of one second is too short for a cold cache on two cores.
configure({asyncUtilTimeout: 15_000});

// The five-minute garbage collection timers would keep the process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

beforeAll(startLoopbackServer);
afterAll(stopLoopbackServer);
afterAll(deleteTemporaryDirectories);
