import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {getMapCanvasState} from '../../../test/fakes/FakeMapCanvas';
import {
  fillField,
  pressButton,
  pressCheckbox,
} from '../../../test/interactions';
import {openMapView} from '../../../test/openScreens';

const MARKERS = [
  {
    title: 'Bakery',
    note: 'Rye on Fridays',
    tags: ['food'],
    latitude: 10,
    longitude: 20,
  },
  {title: 'Library', tags: ['quiet']},
];

async function listTitlesOnMap() {
  const {markers} = await getMapCanvasState();
  return markers.map(({title}) => title);
}

it.each(['baker', 'FRIDAY', 'foo'])(
  'finds a marker by the text "%s"',
  async searchText => {
    await openMapView(MARKERS);

    await fillField('Search Tokyo coffee', searchText);

    expect(await listTitlesOnMap()).toEqual(['Bakery']);
  },
);

it('moves the map to the matches of a search', async () => {
  await openMapView(MARKERS);
  const {handle} = await getMapCanvasState();

  await fillField('Search Tokyo coffee', 'rye');

  expect(handle.showRegion).toHaveBeenCalledWith(
    expect.objectContaining({latitude: 10, longitude: 20}),
  );
});

it('shows every marker again after the summary pill is pressed', async () => {
  await openMapView(MARKERS);
  await pressCheckbox('food');

  await pressButton('1 of 2 shown. Clear');

  expect(await listTitlesOnMap()).toEqual(['Library', 'Bakery']);
});

it('explains that a marker needs every selected tag', async () => {
  await openMapView(MARKERS);

  await pressCheckbox('food');
  await pressCheckbox('quiet');

  expect(
    screen.getByText('A marker needs every selected tag.'),
  ).toBeOnTheScreen();
});

it('names the text as the cause when one tag is selected', async () => {
  await openMapView(MARKERS);
  await pressCheckbox('food');

  await fillField('Search Tokyo coffee', 'xyz');

  expect(
    screen.getByText('No marker with this tag has that text.'),
  ).toBeOnTheScreen();
});

it('stops filtering by a tag once its last marker is deleted', async () => {
  await openMapView(MARKERS);
  await pressCheckbox('food');
  await pressButton('List');
  await pressButton('Bakery');
  await pressButton('Delete marker');

  await pressButton('Delete');

  expect(
    await screen.findByRole('button', {name: 'Library'}),
  ).toBeOnTheScreen();
});

it('does not resume filtering when a removed tag returns', async () => {
  await openMapView(MARKERS);
  await pressCheckbox('food');
  await pressButton('List');
  await pressButton('Bakery');
  await pressButton('Delete marker');
  await pressButton('Delete');
  await screen.findByRole('button', {name: 'Library'});

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', {name: 'food'})).not.toBeChecked();
});

it('scrolls the list to the first match of a search', async () => {
  await openMapView(MARKERS);
  await pressButton('List');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await fillField('Search Tokyo coffee', 'rye');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
});
