import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  doublePressButton,
  fillField,
  installBackButton,
  pressButton,
  pressRadio,
} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {
  readMapBooks,
  seedMapBook,
  seedMapBooks,
  simulateFullDatabase,
} from '../../../test/seed';

async function openNewMapSheet() {
  const app = await renderApp();
  await pressButton('Create a map');
  return app;
}

it('stores the name, purpose and color', async () => {
  const {services} = await openNewMapSheet();
  await fillField('Name', ' Rome ');
  await fillField('Purpose (optional)', 'Three days');
  await pressRadio('Pink');

  await pressButton('Save');
  await screen.findByLabelText('Search Rome');

  expect(await readMapBooks(services)).toMatchObject([
    {name: 'Rome', purpose: 'Three days', colour: '#CF2F80'},
  ]);
});

it('creates one map when Save is tapped twice before a render', async () => {
  const {services} = await openNewMapSheet();
  await fillField('Name', 'Rome');

  await doublePressButton('Save');
  await screen.findByLabelText('Search Rome');

  expect(await readMapBooks(services)).toHaveLength(1);
});

it('preselects a color that no map has', async () => {
  const services = createFakeServices();
  await seedMapBook(services, {colour: '#1A6FE0'});
  await renderApp(services);

  await pressButton('New map');

  expect(screen.getByRole('radio', {name: 'Teal'})).toBeChecked();
});

it('requires a name', async () => {
  await openNewMapSheet();

  await pressButton('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('counts code points from 80% of the limit', async () => {
  await openNewMapSheet();

  await fillField('Name', '🗺'.repeat(48));

  expect(screen.getByText('48 / 60')).toBeOnTheScreen();
});

it('keeps the input when storage is full', async () => {
  const {services} = await openNewMapSheet();
  await fillField('Name', 'Rome');
  simulateFullDatabase(services);

  await pressButton('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rome');
});

it('shows the limit message when the limit was reached while the sheet was open', async () => {
  const {services} = await openNewMapSheet();
  await fillField('Name', 'Rome');
  await seedMapBooks(services, 100);

  await pressButton('Save');

  expect(await screen.findByText(/^You have 100 maps/)).toBeOnTheScreen();
});

it('asks before Android Back discards input', async () => {
  const pressBack = installBackButton();
  await openNewMapSheet();
  await fillField('Name', 'Rome');

  await pressBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the input after Keep editing', async () => {
  await openNewMapSheet();
  await fillField('Name', 'Rome');
  await pressButton('Cancel');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rome');
});

it('stores nothing after Discard', async () => {
  const {services} = await openNewMapSheet();
  await fillField('Name', 'Rome');
  await pressButton('Cancel');

  await pressButton('Discard');

  expect(screen.getByText('No maps yet')).toBeOnTheScreen();
  expect(await readMapBooks(services)).toEqual([]);
});
