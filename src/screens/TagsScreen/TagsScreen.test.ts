import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {fillField, pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import {seedMapBook, seedMarker} from '../../../test/seed';

/** Seeds one marker, in a map of its own, for each list of tags. */
async function openTags(tagLists: string[][]) {
  const services = createFakeServices();
  for (const tags of tagLists) {
    const {id: mapId} = await seedMapBook(services);
    await seedMarker(services, mapId, {tags});
  }
  await renderApp(services);
  await pressButton('Settings');
  await pressButton('Tags');
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', {name: /, \d+ markers?$/})
    .map(row => row.props.accessibilityLabel);
}

it('explains an empty list', async () => {
  await openTags([]);

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

it('filters tags by the search text', async () => {
  await openTags([['café', 'wifi']]);

  await fillField('Search tags', 'CAFE');

  expect(listRowLabels()).toEqual(['café, 1 marker']);
});

it('renames a tag in every map', async () => {
  await openTags([['cofee'], ['cofee']]);
  await pressButton('cofee, 2 markers');
  await fillField('Tag name', 'coffee');

  await pressButton('Rename');

  await screen.findByRole('button', {name: /^coffee,/});
  expect(listRowLabels()).toEqual(['coffee, 2 markers']);
});

it('merges a tag into an existing one', async () => {
  await openTags([['wlan'], ['wlan', 'wifi'], ['wifi']]);
  await pressButton('wlan, 2 markers');
  await pressButton('Merge with wifi');

  await pressButton('Merge tags');

  await screen.findByText('3 markers');
  expect(listRowLabels()).toEqual(['wifi, 3 markers']);
});

it('rejects a blank name', async () => {
  await openTags([['wifi']]);
  await pressButton('wifi, 1 marker');
  await fillField('Tag name', ' ');

  await pressButton('Rename');

  expect(await screen.findByText('Enter a tag.')).toBeOnTheScreen();
});
