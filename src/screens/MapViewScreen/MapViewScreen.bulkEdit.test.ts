import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  fillField,
  installBackButton,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';
import {
  listImageFiles,
  readMarkers,
  seedMapBook,
  seedMarkers,
} from '../../../test/seed';

/** Selects Bakery and Kiosk, but not Park. A second map is named Lisbon. */
async function selectTwoMarkers({targetMarkerCount = 0} = {}) {
  const services = createFakeServices();
  const {id: targetMapId} = await seedMapBook(services, {name: 'Lisbon'});
  await seedMarkers(services, targetMapId, targetMarkerCount);
  const {mapId} = await openMapView(
    [
      {title: 'Park', tags: ['quiet'], iconId: 'park', iconColour: '#12853F'},
      {title: 'Kiosk', tags: ['quiet'], iconId: 'shop'},
      {title: 'Bakery', tags: [], iconId: 'bakery', imageCount: 1},
    ],
    services,
  );
  await pressButton('List');
  await fireEvent(
    await screen.findByRole('button', {name: 'Bakery'}),
    'longPress',
  );
  await pressCheckbox('Kiosk');
  return {
    services,
    readSourceMarkers: () => readMarkers(services, mapId),
    readTargetMarkers: () => readMarkers(services, targetMapId),
  };
}

async function transferToLisbon(action: 'Move' | 'Copy') {
  await pressButton(action);
  await pressRadio('Lisbon');
  await pressButton(action);
}

it('starts an empty selection from the Select button', async () => {
  await openMapView([{}]);
  await pressButton('List');

  await pressButton('Select markers');

  expect(screen.getByRole('heading', {name: '0 selected'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
});

it('selects every listed marker on Select all', async () => {
  await selectTwoMarkers();

  await pressButton('Select all');

  expect(screen.getByRole('heading', {name: '3 selected'})).toBeOnTheScreen();
});

it('excludes markers that a filter hides from the selection', async () => {
  await selectTwoMarkers();

  await pressCheckbox('quiet');

  expect(screen.getByRole('heading', {name: '1 selected'})).toBeOnTheScreen();
});

it('ends the selection and stays on the map on Android Back', async () => {
  const pressBack = installBackButton();
  await selectTwoMarkers();

  await pressBack();

  expect(
    await screen.findByRole('button', {name: 'Select markers'}),
  ).toBeOnTheScreen();
});

it('moves the selected markers to another map', async () => {
  const {readSourceMarkers, readTargetMarkers} = await selectTwoMarkers();

  await transferToLisbon('Move');

  await screen.findByText('2 markers moved to “Lisbon”');
  expect(await readSourceMarkers()).toMatchObject([{title: 'Park'}]);
  expect(await readTargetMarkers()).toHaveLength(2);
});

it('moves markers into a map that is created in the picker', async () => {
  await selectTwoMarkers();
  await pressButton('Move');
  await pressButton('New map');
  await fillField('Name', 'Porto');
  await pressButton('Save');

  await pressButton('Move');

  expect(
    await screen.findByText('2 markers moved to “Porto”'),
  ).toBeOnTheScreen();
});

it('copies the selected markers with image files of their own', async () => {
  const {services, readTargetMarkers} = await selectTwoMarkers();

  await transferToLisbon('Copy');

  await screen.findByText('2 markers copied to “Lisbon”');
  expect(await readTargetMarkers()).toHaveLength(2);
  expect(await listImageFiles(services)).toHaveLength(2);
});

it('gives the numbers and moves nothing when the target map lacks capacity', async () => {
  const {readSourceMarkers} = await selectTwoMarkers({targetMarkerCount: 99});

  await transferToLisbon('Move');

  await screen.findByText(
    /“Lisbon” has 99 of 100 markers, so there’s no room for 2 more/,
  );
  expect(await readSourceMarkers()).toHaveLength(3);
});

it('adds a tag to the selected markers', async () => {
  const {readSourceMarkers} = await selectTwoMarkers();
  await pressButton('Tag');
  await fillField('Tag name', ' visited ');

  await pressButton('Add tag');

  await screen.findByText('Tag “visited” added');
  expect(await readSourceMarkers()).toMatchObject([
    {tags: ['visited']},
    {tags: ['quiet', 'visited']},
    {tags: ['quiet']},
  ]);
});

it('removes a tag from the selected markers', async () => {
  const {readSourceMarkers} = await selectTwoMarkers();
  await pressButton('Tag');
  await pressRadio('Remove a tag');
  await pressRadio('quiet');

  await pressButton('Remove tag');

  await screen.findByText('Tag “quiet” removed');
  expect(await readSourceMarkers()).toMatchObject([
    {tags: []},
    {tags: []},
    {tags: ['quiet']},
  ]);
});

it('keeps each icon when only the color changes', async () => {
  const {readSourceMarkers} = await selectTwoMarkers();
  await pressButton('Icon');
  await pressRadio('Pink');

  await pressButton('Apply');

  await screen.findByText('2 markers changed');
  expect(await readSourceMarkers()).toMatchObject([
    {iconId: 'bakery', iconColour: '#CF2F80'},
    {iconId: 'shop', iconColour: '#CF2F80'},
    {iconId: 'park', iconColour: '#12853F'},
  ]);
});

it('deletes the selected markers after confirmation', async () => {
  const {readSourceMarkers} = await selectTwoMarkers();
  await pressButton('Delete');
  await screen.findByRole('heading', {
    name: 'Delete 2 markers and their 1 photo?',
  });

  await pressButton('Delete');

  await screen.findByText('2 markers deleted');
  expect(await readSourceMarkers()).toMatchObject([{title: 'Park'}]);
});

it('lists deleted markers again after Undo', async () => {
  await selectTwoMarkers();
  await pressButton('Delete');
  await pressButton('Delete');
  await screen.findByText('1 marker');

  await pressButton('Undo');

  expect(await screen.findByText('3 markers')).toBeOnTheScreen();
});

it('closes the sheet of a selection that another screen ends', async () => {
  const {services} = await selectTwoMarkers();
  await pressButton('Delete');
  await act(() =>
    services.documents.receiveDocument({
      fileName: 'Stops.csv',
      content: 'title,latitude,longitude\nStop,1,2',
    }),
  );
  await screen.findByText('1 marker ready');

  await pressButton('Close');

  expect(
    await screen.findByRole('button', {name: 'Select markers'}),
  ).toBeOnTheScreen();
});
