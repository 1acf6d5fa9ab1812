import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {pressButton} from '../../test/interactions';
import {ConfirmSheet} from './ConfirmSheet';
import {Screen} from './Screen';

it.each([
  {isBusy: false, expectedCallCount: 1},
  {isBusy: true, expectedCallCount: 0},
])(
  'calls onCancel $expectedCallCount times when isBusy is $isBusy',
  async ({isBusy, expectedCallCount}) => {
    const onCancel = jest.fn();
    const sheet = (
      <ConfirmSheet
        title="Delete this backup?"
        message="This can’t be undone."
        confirmLabel="Delete"
        isBusy={isBusy}
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />
    );
    await render(
      <GestureHandlerRootView>
        <Screen overlay={sheet}>{null}</Screen>
      </GestureHandlerRootView>,
    );

    await pressButton('Cancel');

    expect(onCancel).toHaveBeenCalledTimes(expectedCallCount);
  },
);
