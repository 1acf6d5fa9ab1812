import {AppState} from 'react-native';

import {createAppLifecycleService} from './appLifecycle';

it.each([
  ['active', [['active']]],
  ['inactive', [['inactive']]],
  ['background', [['background']]],
  ['unknown', []],
] as const)('translates the state %s to the calls %j', (state, expected) => {
  const listener = jest.fn();
  createAppLifecycleService().subscribe(listener);
  const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitChange(state);

  expect(listener.mock.calls).toEqual(expected);
});
