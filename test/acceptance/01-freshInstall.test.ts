import {screen} from '@testing-library/react-native';

import {renderApp} from '../renderApp';

it('opens a fresh install on the empty map list, without a lock prompt', async () => {
  await renderApp();

  expect(await screen.findByText('No maps yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Create a map'})).toBeEnabled();
  expect(screen.queryByText(/passcode/i)).not.toBeOnTheScreen();
});
