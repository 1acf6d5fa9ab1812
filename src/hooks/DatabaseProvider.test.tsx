import {render, screen, userEvent} from '@testing-library/react-native';
import {Text} from 'react-native';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {createDataProviders} from '../../test/renderDataHook';
import {failDatabaseStatements, seedMapBook} from '../../test/seed';
import {useMapBooks} from './mapBooks';

function FirstMapName() {
  return <Text>{useMapBooks().data?.[0]?.name}</Text>;
}

it('shows the existing data when a failed open is retried', async () => {
  const services = createFakeServices();
  await seedMapBook(services, {name: 'Lisbon'});
  const clearFailure = failDatabaseStatements(services, /PRAGMA/);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await render(<FirstMapName />, {wrapper: createDataProviders(services)});
  const retryButton = await screen.findByRole('button', {name: 'Try again'});

  clearFailure();
  await userEvent.press(retryButton);

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});
