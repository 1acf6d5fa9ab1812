import {screen, waitFor} from '@testing-library/react-native';

import {
  doublePressButton,
  fillField,
  installBackButton,
  pressButton,
} from '../../../test/interactions';
import {
  blockImageResizer,
  chooseFromLibrary,
  openExistingMarkerEditor,
  openNewMarkerEditor,
  waitUntilEditorCloses,
} from '../../../test/markerEditor';
import {listImageFiles, readMarkers} from '../../../test/seed';

it('closes without a prompt when nothing changed', async () => {
  await openExistingMarkerEditor({tags: ['quiet'], imageCount: 1});

  await pressButton('Close');

  expect(
    await screen.findByRole('button', {name: 'Edit marker'}),
  ).toBeOnTheScreen();
});

it.each([
  ['an edited title', () => fillField('Title', 'Renamed')],
  ['pending tag text', () => fillField('Tags', 'wifi')],
  ['a removed tag', () => pressButton('Remove tag quiet')],
  ['a removed image', () => pressButton('Remove photo 1')],
])('prompts before discarding %s', async (_, applyChange) => {
  await openExistingMarkerEditor({tags: ['quiet'], imageCount: 1});
  await applyChange();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('prompts on Android Back', async () => {
  const pressBackButton = installBackButton();
  await openNewMarkerEditor();
  await fillField('Title', 'Kiosk');

  await pressBackButton();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('closes only the open dialog on Android Back', async () => {
  const pressBackButton = installBackButton();
  await openNewMarkerEditor();
  await pressButton('Adjust position');

  await pressBackButton();

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

it('prompts while an import is pending', async () => {
  const {services} = await openNewMarkerEditor();
  blockImageResizer(services);
  services.imagePicker.queueImages(1);
  await chooseFromLibrary();

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the input on Keep editing', async () => {
  await openNewMarkerEditor();
  await fillField('Title', 'Kiosk');
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kiosk');
});

it('leaves the marker unchanged on Discard', async () => {
  const {services, mapId} = await openExistingMarkerEditor({imageCount: 1});
  await fillField('Title', 'Renamed');
  await pressButton('Remove photo 1');

  await discardChanges();

  expect(await readMarkers(services, mapId)).toMatchObject([
    {title: 'Corner Roastery', imageCount: 1},
  ]);
});

it('closes only the editor on a double tap of Discard', async () => {
  await openExistingMarkerEditor();
  await fillField('Title', 'Renamed');
  await pressButton('Close');

  await doublePressButton('Discard');

  expect(
    await screen.findByRole('button', {name: 'Edit marker'}),
  ).toBeOnTheScreen();
});

it('deletes imported files on Discard', async () => {
  const {services} = await openNewMarkerEditor();
  services.imagePicker.queueImages(2);
  await chooseFromLibrary();
  await screen.findByText('Photos · 2 of 100');

  await discardChanges();

  await waitFor(async () => expect(await listImageFiles(services)).toEqual([]));
});

it('cancels a save that waits for imports on Discard', async () => {
  const {services, mapId} = await openNewMarkerEditor();
  const unblockResizer = blockImageResizer(services);
  await fillField('Title', 'Kiosk');
  services.imagePicker.queueImages(1);
  await chooseFromLibrary();
  await pressButton('Save marker');

  await discardChanges();
  await unblockResizer();

  await waitFor(() =>
    expect(services.imagePicker.deleteTemporaryFiles).toHaveBeenCalled(),
  );
  expect(await readMarkers(services, mapId)).toEqual([]);
});

async function discardChanges() {
  await pressButton('Close');
  await pressButton('Discard');
  await waitUntilEditorCloses();
}
