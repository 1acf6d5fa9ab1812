import {onlineManager} from '@tanstack/react-query';
import {act, waitFor} from '@testing-library/react-native';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {buildMarkerFields} from '../../test/fields';
import {renderDataHook} from '../../test/renderDataHook';
import {seedMapBook, seedMarker} from '../../test/seed';
import {
  useMapBookImageCount,
  useMapBooks,
  useMarkerCoordinates,
} from './mapBooks';
import {useDeleteMarkers} from './markerSelection';
import {
  useCreateMarker,
  useMarker,
  useMarkers,
  useTags,
  useUpdateMarker,
} from './markers';

async function renderMarkerHooks() {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  const {id: markerId} = await seedMarker(services, mapId, {
    title: 'Old',
    tags: ['old'],
    imageCount: 1,
  });
  const {result} = await renderDataHook(services, () => ({
    data: {
      mapBooks: useMapBooks().data,
      markers: useMarkers(mapId).data,
      marker: useMarker(markerId).data,
      coordinates: useMarkerCoordinates(mapId).data,
      imageCount: useMapBookImageCount(mapId).data,
      tags: useTags().data,
    },
    createMarker: useCreateMarker().mutateAsync,
    updateMarker: useUpdateMarker().mutateAsync,
    deleteMarkers: useDeleteMarkers().mutateAsync,
  }));
  await waitFor(() => expect(result.current.data.tags).toHaveLength(1));
  return {result, mapId, markerId};
}

afterEach(() => onlineManager.setOnline(true));

it('refreshes the lists after a marker is created', async () => {
  const {result, mapId} = await renderMarkerHooks();
  const fields = buildMarkerFields({title: 'New', tags: ['new']});

  await act(() => result.current.createMarker({mapId, fields}));

  await waitFor(() =>
    expect(result.current.data).toMatchObject({
      mapBooks: [{markerCount: 2}],
      markers: [{title: 'New'}, {title: 'Old'}],
      tags: [{name: 'new'}, {name: 'old'}],
    }),
  );
});

it('refreshes every view of a marker after it is updated', async () => {
  const {result, markerId} = await renderMarkerHooks();
  const fields = buildMarkerFields({title: 'New', latitude: 1, tags: ['new']});

  await act(() => result.current.updateMarker({markerId, fields}));

  await waitFor(() =>
    expect(result.current.data).toMatchObject({
      markers: [{title: 'New'}],
      marker: {title: 'New'},
      coordinates: [{latitude: 1}],
      imageCount: 0,
      tags: [{name: 'new'}],
    }),
  );
});

it('refreshes every view of a marker after it is deleted', async () => {
  const {result, markerId} = await renderMarkerHooks();

  await act(() => result.current.deleteMarkers([markerId]));

  await waitFor(() =>
    expect(result.current.data).toMatchObject({
      mapBooks: [{markerCount: 0}],
      markers: [],
      marker: null,
      coordinates: [],
      tags: [],
    }),
  );
});

it('reads and writes while offline', async () => {
  onlineManager.setOnline(false);
  const {result, markerId} = await renderMarkerHooks();

  await act(() => result.current.deleteMarkers([markerId]));

  await waitFor(() => expect(result.current.data.markers).toEqual([]));
});
