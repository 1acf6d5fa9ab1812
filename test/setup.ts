import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {act} from 'react';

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

// React Query and FlatList update components from timers, which can fire
// between any two steps of a test.
const scheduleTimeout = setTimeout;
Object.assign(globalThis, {
  setTimeout: (
    callback: (...args: unknown[]) => void,
    delayMs?: number,
    ...args: unknown[]
  ) => scheduleTimeout(() => runInAct(() => callback(...args)), delayMs),
});

// The five-minute garbage collection timers would keep the process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

afterAll(deleteTemporaryDirectories);

function runInAct(callback: () => void): void {
  // Testing Library turns this flag off while it waits, and act() then warns.
  if (Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT')) {
    act(() => {
      callback();
    });
  } else {
    callback();
  }
}
