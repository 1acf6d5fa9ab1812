import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/interactions';
import {
  listImageLabels,
  openExistingMarkerEditor,
  saveMarker,
} from '../../../test/markerEditor';

it('removes an image', async () => {
  const editor = await openExistingMarkerEditor({imageCount: 3});

  await pressButton('Remove photo 2');

  const marker = await saveMarker(editor);
  expect(listImageLabels(editor.services, marker)).toEqual([
    'image 1',
    'image 3',
  ]);
});

it('labels one image as the cover', async () => {
  await openExistingMarkerEditor({imageCount: 3});

  expect(screen.getAllByText('Cover')).toHaveLength(1);
});

it('shows at most eight images in the form', async () => {
  await openExistingMarkerEditor({imageCount: 9});

  expect(screen.getAllByRole('button', {name: /^Remove photo/})).toHaveLength(
    8,
  );
});

it('removes the ninth image through Show all', async () => {
  const editor = await openExistingMarkerEditor({imageCount: 9});

  await pressButton('Show all 9 photos');
  await pressButton('Remove photo 9');
  await pressButton('Done');

  expect((await saveMarker(editor)).imageCount).toBe(8);
});

it('disables adding at 100 images and gives the reason', async () => {
  await openExistingMarkerEditor({imageCount: 100});

  expect(screen.getByRole('button', {name: 'Add photos'})).toBeDisabled();
  expect(screen.getByText(/^This marker has 100 photos/)).toBeOnTheScreen();
});

it.each([
  ['moveUp', ['image 2', 'image 1', 'image 3']],
  ['moveDown', ['image 1', 'image 3', 'image 2']],
])(
  'saves the order after the accessibility action %s',
  async (actionName, expectedLabels) => {
    const editor = await openExistingMarkerEditor({imageCount: 3});
    await pressButton('Reorder photos');

    await fireEvent(
      screen.getByRole('button', {name: 'Photo 2 of 3'}),
      'accessibilityAction',
      {nativeEvent: {actionName}},
    );
    await pressButton('Done');

    const marker = await saveMarker(editor);
    expect(listImageLabels(editor.services, marker)).toEqual(expectedLabels);
  },
);

it.each([
  ['Photo 1 of 2', {name: 'moveDown', label: 'Move down'}],
  ['Photo 2 of 2', {name: 'moveUp', label: 'Move up'}],
])('offers no move out of the list for %s', async (name, expectedAction) => {
  await openExistingMarkerEditor({imageCount: 2});

  await pressButton('Reorder photos');

  expect(screen.getByRole('button', {name})).toHaveProp(
    'accessibilityActions',
    [expectedAction],
  );
});
