import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {fillField, pressButton} from '../interactions';
import {renderApp} from '../renderApp';
import {seedMapBooks} from '../seed';

it('creates the 100th map, then disables New map with the limit message', async () => {
  const services = createFakeServices();
  await seedMapBooks(services, 99);
  await renderApp(services);

  await pressButton('New map');
  await fillField('Name', 'The last one');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByText('100 of 100 maps')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'New map'})).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'You have 100 maps, the most you can keep. Delete one to add another.',
  );
});
