import {act, screen, waitFor} from '@testing-library/react-native';

import {findMarkerDraft} from '@/database/markerDraftRepository';

import type {FakeServices} from '../../../test/fakes/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {
  chooseFromLibrary,
  listImageLabels,
  openExistingMarkerEditor,
  openNewMarkerEditor,
  saveMarker,
  waitUntilEditorCloses,
} from '../../../test/markerEditor';
import {renderApp} from '../../../test/renderApp';
import {
  failDatabaseStatements,
  listImageFiles,
  runWithNotebook,
} from '../../../test/seed';

function readDraft(services: FakeServices) {
  return runWithNotebook(services, ({database}) => findMarkerDraft(database));
}

async function openCamera({imagePicker}: FakeServices) {
  await pressButton('Add photos');
  await pressButton('Take a photo');
  await waitFor(() => expect(imagePicker.captureWithCamera).toHaveBeenCalled());
}

async function restartDuringCapture(services: FakeServices) {
  jest
    .mocked(services.imagePicker.captureWithCamera)
    .mockReturnValue(new Promise(() => {}));
  await openCamera(services);
  await screen.unmount();
  await renderApp(services);
  await screen.findByText('Your unsaved changes are still here');
}

async function recoverNewMarker() {
  const editor = await openNewMarkerEditor();
  await fillField('Title', 'Kiosk');
  editor.services.imagePicker.queueImages(2);
  await chooseFromLibrary();
  await screen.findByRole('button', {name: /^Remove photo 2/});
  await restartDuringCapture(editor.services);
  return editor;
}

it('saves a new marker with its images after a kill during a capture', async () => {
  const editor = await recoverNewMarker();

  const marker = await saveMarker(editor);

  expect(marker).toMatchObject({title: 'Kiosk', latitude: 35.5});
  expect(listImageLabels(editor.services, marker)).toEqual([
    'picked 1',
    'picked 2',
  ]);
});

it('saves the changes to an existing marker after a kill during a capture', async () => {
  const editor = await openExistingMarkerEditor({imageCount: 1});
  await fillField('Note', 'Closed on Mondays');
  await restartDuringCapture(editor.services);

  const marker = await saveMarker(editor);

  expect(marker.note).toBe('Closed on Mondays');
  expect(listImageLabels(editor.services, marker)).toEqual(['image 1']);
});

it('deletes a recovered draft and its image files on Discard', async () => {
  const {services} = await recoverNewMarker();
  await pressButton('Close');

  await pressButton('Discard');

  await waitFor(async () => expect(await listImageFiles(services)).toEqual([]));
  expect(await readDraft(services)).toBeNull();
});

it('keeps a recovered draft on Keep editing', async () => {
  const {services} = await recoverNewMarker();
  await pressButton('Close');

  await pressButton('Keep editing');

  expect((await readDraft(services))?.values.images).toHaveLength(2);
});

it('deletes the draft of a cancelled capture when the editor closes unchanged', async () => {
  const {services} = await openNewMarkerEditor();
  await openCamera(services);

  await pressButton('Close');

  await waitUntilEditorCloses();
  expect(await readDraft(services)).toBeNull();
});

it('stores changes when the app enters the background', async () => {
  const {services} = await openNewMarkerEditor();
  await fillField('Title', 'Kiosk');

  await act(() => services.appLifecycle.setState('background'));

  await waitFor(async () =>
    expect((await readDraft(services))?.values.title).toBe('Kiosk'),
  );
});

it('captures an image even if the draft cannot be stored', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {services} = await openNewMarkerEditor();
  failDatabaseStatements(services, /INSERT INTO marker_draft/);
  services.imagePicker.queueImages(1);

  await openCamera(services);

  expect(
    await screen.findByRole('button', {name: /^Remove photo 1/}),
  ).toBeOnTheScreen();
});
