import {act, screen} from '@testing-library/react-native';

import {writeFakeImage} from '../../../test/fakes/FakeImageResizer';
import {pressButton} from '../../../test/interactions';
import {
  blockImageResizer,
  chooseFromLibrary,
  listImageLabels,
  openExistingMarkerEditor,
  openNewMarkerEditor,
  saveMarker,
  waitForSavedMarker,
} from '../../../test/markerEditor';

it('saves library images in the picked order', async () => {
  const editor = await openExistingMarkerEditor({imageCount: 1});
  editor.services.imagePicker.queueImages(2);

  await chooseFromLibrary();

  const marker = await saveMarker(editor);
  expect(listImageLabels(editor.services, marker)).toEqual([
    'image 1',
    'picked 1',
    'picked 2',
  ]);
});

it('saves a camera image', async () => {
  const editor = await openExistingMarkerEditor();
  editor.services.imagePicker.queueImages(1);

  await captureWithCamera();

  expect((await saveMarker(editor)).imageCount).toBe(1);
});

it('shows a spinner for each pending import', async () => {
  await openEditorWithPendingImports(3);

  expect(screen.getAllByLabelText('Adding photo')).toHaveLength(3);
});

it('waits for pending imports before it saves', async () => {
  const {editor, unblockResizer} = await openEditorWithPendingImports(2);

  await pressButton('Save marker');
  await unblockResizer();

  expect((await waitForSavedMarker(editor)).imageCount).toBe(2);
});

it('closes beneath a file that arrives while Save waits', async () => {
  const {editor, unblockResizer} = await openEditorWithPendingImports(1);
  await pressButton('Save marker');
  await act(() =>
    editor.services.documents.receiveDocument({
      fileName: 'trip.csv',
      content: 'name,lat,lon\nA,1,2',
    }),
  );
  await screen.findByText('1 marker ready');

  await unblockResizer();
  await waitForSavedMarker(editor);

  expect(screen.getByText('1 marker ready')).toBeOnTheScreen();
});

it('stays open when an import fails while Save waits', async () => {
  const {editor, unblockResizer} = await openEditorWithPendingImports(1);
  await pressButton('Save marker');

  await editor.services.imagePicker.deleteTemporaryFiles();
  await unblockResizer();

  await screen.findByRole('button', {name: 'Save marker', busy: false});
  expect(screen.getByText('1 photo couldn’t be added.')).toBeOnTheScreen();
});

it('counts pending imports against the selection limit', async () => {
  const {editor} = await openEditorWithPendingImports(3);

  await chooseFromLibrary();

  expect(editor.services.imagePicker.pickFromLibrary).toHaveBeenLastCalledWith(
    97,
  );
});

it('deletes temporary files only after the last of two selections', async () => {
  const {editor, unblockResizer} = await openEditorWithPendingImports(1);
  const {imagePicker} = editor.services;
  imagePicker.queueImages(2);
  await chooseFromLibrary();

  await unblockResizer();

  await screen.findByText('Photos · 3 of 100');
  expect(imagePicker.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

it('counts failed imports and keeps the others', async () => {
  const {services} = await openNewMarkerEditor();
  const missingPath = `${services.files.cacheDirectory}/missing.jpg`;
  services.imagePicker.queueResult({
    status: 'picked',
    paths: [missingPath, writeFakeImage(services.files), missingPath],
  });

  await chooseFromLibrary();

  expect(
    await screen.findByText('2 photos couldn’t be added.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Photos · 1 of 100')).toBeOnTheScreen();
});

it('names full storage as the cause of a failed import', async () => {
  const {services} = await openNewMarkerEditor();
  jest.spyOn(services.files, 'getFreeSpaceBytes').mockResolvedValue(0);
  services.imagePicker.queueImages(1);

  await chooseFromLibrary();

  expect(
    await screen.findByText(
      '1 photo couldn’t be added. Your phone’s storage is full.',
    ),
  ).toBeOnTheScreen();
});

it('reports a picker failure', async () => {
  const {services} = await openNewMarkerEditor();
  jest
    .mocked(services.imagePicker.pickFromLibrary)
    .mockRejectedValue(new Error('Image picker failed'));

  await chooseFromLibrary();

  expect(
    await screen.findByText('Couldn’t get your photos. Try again.'),
  ).toBeOnTheScreen();
});

it('offers the app settings when the camera is denied', async () => {
  const {services} = await openNewMarkerEditor();
  services.imagePicker.queueResult({status: 'cameraDenied'});
  await captureWithCamera();
  await screen.findByText('Camera access is off');

  await pressButton('Open Settings');

  expect(services.externalLinks.openAppSettings).toHaveBeenCalledTimes(1);
});

it('offers the library when the camera is unavailable', async () => {
  const {services} = await openNewMarkerEditor();
  services.imagePicker.queueResult({status: 'cameraUnavailable'});
  services.imagePicker.queueImages(2);
  await captureWithCamera();
  await screen.findByText('The camera isn’t available');

  await pressButton('Choose from library');

  expect(await screen.findByText('Photos · 2 of 100')).toBeOnTheScreen();
});

async function captureWithCamera() {
  await pressButton('Add photos');
  await pressButton('Take a photo');
}

async function openEditorWithPendingImports(imageCount: number) {
  const editor = await openExistingMarkerEditor();
  const unblockResizer = blockImageResizer(editor.services);
  editor.services.imagePicker.queueImages(imageCount);
  await chooseFromLibrary();
  await screen.findAllByLabelText('Adding photo');
  return {editor, unblockResizer};
}
