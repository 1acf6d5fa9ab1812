import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {fillField, pressButton} from '../../../test/interactions';
import {openNewMarkerEditor} from '../../../test/markerEditor';
import {readMarkers} from '../../../test/seed';

it.each([
  ['Title', ' ', 'Enter a title.'],
  ['Phone', 'abc', 'Use only digits, spaces and + - ( ).'],
  ['Website', 'not a url', 'Enter a web address like example.org.'],
])('shows a field error for %s "%s"', async (label, text, expectedMessage) => {
  await openNewMarkerEditor();
  await fillField(label, text);

  await pressButton('Save marker');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('saves nothing while a field is invalid', async () => {
  const {services, mapId} = await openNewMarkerEditor();

  await pressButton('Save marker');

  await screen.findByText('Enter a title.');
  expect(await readMarkers(services, mapId)).toEqual([]);
});

it('clears an error when the field is corrected', async () => {
  await openNewMarkerEditor();
  await pressButton('Save marker');
  await screen.findByText('Enter a title.');

  await fillField('Title', 'Kiosk');

  expect(screen.queryByText('Enter a title.')).not.toBeOnTheScreen();
});

it('scrolls to the topmost invalid field', async () => {
  await openNewMarkerEditor();
  for (const [label, y] of [
    ['Title', 200],
    ['Phone', 800],
    ['Website', 900],
  ] as const) {
    await fireEvent(screen.getByLabelText(label), 'layout', {
      nativeEvent: {layout: {y}},
    });
    await fillField(label, 'only a title');
  }

  await pressButton('Save marker');

  await screen.findByText('Enter a web address like example.org.');
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({y: 788});
});
