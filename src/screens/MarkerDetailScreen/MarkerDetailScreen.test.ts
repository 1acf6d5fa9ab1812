import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {
  doublePressButton,
  fillField,
  pressButton,
} from '../../../test/interactions';
import {openMapView, openMarkerDetail} from '../../../test/openScreens';
import {failDatabaseStatements} from '../../../test/seed';

it('opens the dialler with the digits of the phone', async () => {
  const {services} = await openMarkerDetail({phone: '+81 (3) 5550-0142'});

  await userEvent.press(
    screen.getByRole('link', {name: 'Call +81 (3) 5550-0142'}),
  );

  expect(services.externalLinks.openUrl).toHaveBeenCalledWith(
    'tel:+81355500142',
  );
});

it('names the app that could not be opened', async () => {
  const {services} = await openMarkerDetail({phone: '555 0142'});
  services.externalLinks.openUrl.mockRejectedValue(
    new Error('No handler for tel:'),
  );

  await userEvent.press(screen.getByRole('link'));

  expect(
    await screen.findByText('Couldn’t open the dialler'),
  ).toBeOnTheScreen();
});

it('copies the coordinates', async () => {
  const {services} = await openMarkerDetail();

  await pressButton(/^Copy coordinates/);

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    '35.68124, 139.76713',
  );
});

it('opens the editor from the prompt of a marker with only a title', async () => {
  await openMarkerDetail();

  await pressButton('Add a note, photos or contact details');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Corner Roastery',
  );
});

it('shows the changes after an edit', async () => {
  await openMarkerDetail();
  await pressButton('Edit marker');
  await fillField('Title', 'Corner Bakery');

  await pressButton('Save marker');

  expect(
    await screen.findByRole('heading', {name: 'Corner Bakery'}),
  ).toBeOnTheScreen();
});

it('shows the tags past the sixth on request', async () => {
  await openMarkerDetail({tags: ['a', 'b', 'c', 'd', 'e', 'f', 'seventh']});

  await pressButton('Show all 7');

  expect(screen.getByText('seventh')).toBeOnTheScreen();
});

it('expands a truncated note', async () => {
  await openMarkerDetail({note: 'A long note'});
  const note = screen.getByText('A long note');
  const probe = screen
    .getAllByText('A long note', {includeHiddenElements: true})
    .at(-2)!;
  await fireEvent(note, 'layout', {nativeEvent: {layout: {height: 144}}});
  await fireEvent(probe, 'layout', {nativeEvent: {layout: {height: 168}}});

  await pressButton('Show more');

  expect(note.props.numberOfLines).toBeUndefined();
});

it('marks an image whose file is missing', async () => {
  const {services} = await openMapView([{imageCount: 1}]);
  await services.files.deletePath(`${services.files.documentDirectory}/images`);
  await pressButton('List');

  await pressButton('Corner Roastery');

  expect(await screen.findByText('Photo unavailable')).toBeOnTheScreen();
});

it('counts the images that a deletion would remove', async () => {
  await openMarkerDetail({imageCount: 4});

  await pressButton('Delete marker');

  expect(
    screen.getByText('Delete “Corner Roastery” and its 4 photos?'),
  ).toBeOnTheScreen();
});

it('returns to the map without the deleted marker', async () => {
  await openMarkerDetail();
  await pressButton('Delete marker');

  await pressButton('Delete');

  expect(await screen.findByText('Add your first marker')).toBeOnTheScreen();
});

it('closes only the detail on a double tap of Back', async () => {
  await openMarkerDetail();

  await doublePressButton('Back');

  expect(await screen.findByLabelText('Search Tokyo coffee')).toBeOnTheScreen();
});

it('offers Undo after a double tap of Delete', async () => {
  await openMarkerDetail();
  await pressButton('Delete marker');

  await doublePressButton('Delete');

  expect(await screen.findByRole('button', {name: 'Undo'})).toBeOnTheScreen();
});

it('removes a toast when a sheet opens', async () => {
  await openMarkerDetail();
  await pressButton(/^Copy coordinates/);
  await screen.findByText('Coordinates copied');

  await pressButton('Delete marker');

  expect(
    screen.queryByText('Coordinates copied', {includeHiddenElements: true}),
  ).not.toBeOnTheScreen();
});

it('reports a failed deletion', async () => {
  const {services} = await openMarkerDetail();
  await pressButton('Delete marker');
  failDatabaseStatements(services, /^COMMIT/);

  await pressButton('Delete');

  expect(
    await screen.findByText('Couldn’t delete this marker. Try again.'),
  ).toBeOnTheScreen();
});

describe('Undo after the screen has closed', () => {
  async function deleteMarker() {
    const app = await openMarkerDetail();
    await pressButton('Delete marker');
    await pressButton('Delete');
    await screen.findByText('Add your first marker');
    return app;
  }

  it('restores the marker', async () => {
    await deleteMarker();

    await pressButton('Undo');

    expect(await screen.findByText('Corner Roastery')).toBeOnTheScreen();
  });

  it('points to Recently deleted if it fails', async () => {
    const {services} = await deleteMarker();
    failDatabaseStatements(services, /^COMMIT/);

    await pressButton('Undo');

    expect(
      await screen.findByText(
        'Couldn’t undo that. Try Recently deleted, in Settings.',
      ),
    ).toBeOnTheScreen();
  });
});
