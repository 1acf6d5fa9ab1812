import {act, waitFor} from '@testing-library/react-native';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {renderDataHook} from '../../test/renderDataHook';
import {seedMapBook, seedPreferences} from '../../test/seed';
import {useDeleteMapBook} from './mapBooks';
import {usePreferences, useUpdatePreferences} from './preferences';

async function renderWithLastMap() {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  await seedPreferences(services, {lastMapId: mapId});
  const {result} = await renderDataHook(services, () => ({
    preferences: usePreferences().data,
    updatePreferences: useUpdatePreferences().mutateAsync,
    deleteMapBook: useDeleteMapBook().mutateAsync,
  }));
  await waitFor(() =>
    expect(result.current.preferences).toEqual({
      units: 'km',
      markerSort: 'newest',
      mapType: 'standard',
      lastMapId: mapId,
    }),
  );
  return {result, mapId};
}

it('changes only the given preference', async () => {
  const {result, mapId} = await renderWithLastMap();

  await act(() => result.current.updatePreferences({units: 'mi'}));

  await waitFor(() =>
    expect(result.current.preferences).toEqual({
      units: 'mi',
      markerSort: 'newest',
      mapType: 'standard',
      lastMapId: mapId,
    }),
  );
});

it('clears lastMapId when its map is deleted', async () => {
  const {result, mapId} = await renderWithLastMap();

  await act(() => result.current.deleteMapBook(mapId));

  await waitFor(() => expect(result.current.preferences?.lastMapId).toBeNull());
});

it('stores null for a lastMapId whose map does not exist', async () => {
  const {result} = await renderWithLastMap();

  await act(() => result.current.updatePreferences({lastMapId: 'missing'}));

  await waitFor(() => expect(result.current.preferences?.lastMapId).toBeNull());
});

it.each([{markerSort: 'distance'}, {mapType: 'terrain'}] as const)(
  'stores %j',
  async changes => {
    const {result} = await renderWithLastMap();

    await act(() => result.current.updatePreferences(changes));

    await waitFor(() =>
      expect(result.current.preferences).toMatchObject(changes),
    );
  },
);
