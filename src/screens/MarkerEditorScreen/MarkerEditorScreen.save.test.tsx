import {screen} from '@testing-library/react-native';

import {
  doublePressButton,
  fillField,
  pressButton,
  pressRadio,
} from '../../../test/interactions';
import {
  deleteAllRows,
  openExistingMarkerEditor,
  openNewMarkerEditor,
  saveMarker,
  waitUntilEditorCloses,
} from '../../../test/markerEditor';
import {
  failDatabaseStatements,
  readMarkers,
  seedMarkers,
  simulateFullDatabase,
} from '../../../test/seed';

it('saves a new marker with a title only, at the pressed position and in the color of its map', async () => {
  const editor = await openNewMarkerEditor();

  await fillField('Title', 'Kiosk');

  expect(await saveMarker(editor)).toMatchObject({
    title: 'Kiosk',
    latitude: 35.5,
    longitude: 139.5,
    iconId: 'pin',
    iconColour: '#CB4D09',
  });
});

it('confirms a save with a toast', async () => {
  const editor = await openNewMarkerEditor();
  await fillField('Title', 'Kiosk');

  await saveMarker(editor);

  expect(screen.getByText('Marker saved')).toBeOnTheScreen();
});

it('saves the note, phone and website', async () => {
  const editor = await openExistingMarkerEditor();

  await fillField('Note', 'Window seats');
  await fillField('Phone', '+81 3 5550 0142');
  await fillField('Website', 'example.org');

  expect(await saveMarker(editor)).toMatchObject({
    note: 'Window seats',
    phone: '+81 3 5550 0142',
    website: 'https://example.org',
  });
});

it('saves the selected icon and color', async () => {
  const editor = await openExistingMarkerEditor();

  await pressButton('Icon and colour');
  await pressRadio('Coffee');
  await pressRadio('Teal');
  await pressButton('Done');

  expect(await saveMarker(editor)).toMatchObject({
    iconId: 'coffee',
    iconColour: '#0B8288',
  });
});

it('keeps the fields that an edit does not change', async () => {
  const fields = {
    note: 'Upstairs',
    phone: '555 0100',
    website: 'https://example.org',
    tags: ['quiet'],
    iconId: 'star' as const,
    imageCount: 2,
  };
  const editor = await openExistingMarkerEditor(fields);

  await fillField('Title', 'Renamed');

  expect(await saveMarker(editor)).toMatchObject({...fields, title: 'Renamed'});
});

it('creates one marker for two presses on Save before a render', async () => {
  const {services, mapId} = await openNewMarkerEditor();
  await fillField('Title', 'Kiosk');

  await doublePressButton('Save marker');
  await waitUntilEditorCloses();
  expect(await readMarkers(services, mapId)).toHaveLength(1);
});

it('keeps the input of a failed save for a retry', async () => {
  const editor = await openNewMarkerEditor();
  await fillField('Title', 'Kiosk');
  const restoreDatabase = failDatabaseStatements(
    editor.services,
    /INSERT INTO markers/,
  );
  await pressButton('Save marker');
  await screen.findByText(/^Couldn’t save this marker/);

  restoreDatabase();

  expect(await saveMarker(editor)).toMatchObject({title: 'Kiosk'});
});

it('reports full storage', async () => {
  const {services} = await openExistingMarkerEditor();
  simulateFullDatabase(services);

  await pressButton('Save marker');

  expect(
    await screen.findByText(/^Your phone’s storage is full/),
  ).toBeOnTheScreen();
});

it('reports a map that reached 100 markers during the edit', async () => {
  const {services, mapId} = await openNewMarkerEditor();
  await fillField('Title', 'Kiosk');
  await seedMarkers(services, mapId, 100);

  await pressButton('Save marker');

  expect(
    await screen.findByText('This map has 100 markers, the most it can hold.'),
  ).toBeOnTheScreen();
});

it.each([
  ['map_books', openNewMarkerEditor, /^This map was deleted/],
  ['markers', openExistingMarkerEditor, /^This marker was deleted/],
])(
  'reports a row of %s that was deleted during the edit',
  async (tableName, openEditor, expectedMessage) => {
    const {services} = await openEditor();
    await fillField('Title', 'Kiosk');
    await deleteAllRows(services, tableName);

    await pressButton('Save marker');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);
