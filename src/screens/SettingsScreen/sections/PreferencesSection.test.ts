import {screen} from '@testing-library/react-native';

import {openSettings} from '../../../../test/account';
import {pressButton, pressRadio} from '../../../../test/interactions';

it('remembers the units after a restart', async () => {
  const {restartApp} = await openSettings();
  await pressRadio('Miles');

  await restartApp();
  await pressButton('Settings');

  expect(screen.getByRole('radio', {name: 'Miles'})).toBeChecked();
});
