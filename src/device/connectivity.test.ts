import {DeviceEventEmitter} from 'react-native';

import {createConnectivityService} from './connectivity';

// The library's JavaScript runs unchanged, on a fake of its iOS native module.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

function emitNetworkState(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected});
}

beforeEach(() => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
});

it('is online before the first network state arrives', () => {
  expect(createConnectivityService().isOnline()).toBe(true);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const connectivity = createConnectivityService();

  emitNetworkState(isConnected);

  expect(connectivity.isOnline()).toBe(expected);
});

it('notifies a listener once per change', () => {
  const listener = jest.fn();
  createConnectivityService().subscribe(listener);

  emitNetworkState(false);
  emitNetworkState(false);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('does not notify an unsubscribed listener', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivityService().subscribe(listener);

  unsubscribe();
  emitNetworkState(false);

  expect(listener).not.toHaveBeenCalled();
});

it('sends no reachability request', () => {
  createConnectivityService();

  emitNetworkState(true);

  expect(globalThis.fetch).not.toHaveBeenCalled();
});
