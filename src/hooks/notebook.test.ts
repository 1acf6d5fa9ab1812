import {act, waitFor} from '@testing-library/react-native';
import {useState} from 'react';

import {replaceNotebook} from '@/features/notebook/replaceNotebook';

import {createFakeServices} from '../../test/fakes/createFakeServices';
import {buildMarkerFields} from '../../test/fields';
import {renderDataHook} from '../../test/renderDataHook';
import {seedMapBook, seedMarker} from '../../test/seed';
import {useNotebook} from './DatabaseProvider';
import {useDeleteMarkers} from './markerSelection';
import {useCreateMarker} from './markers';
import {useNotebookCounts, useRefreshNotebook} from './notebook';
import {useRecentlyDeleted} from './recentlyDeleted';
import {useNotebookSearch} from './search';

async function renderNotebookHooks() {
  const services = createFakeServices();
  const {id: mapId} = await seedMapBook(services);
  const marker = await seedMarker(services, mapId);
  const {result} = await renderDataHook(services, function useHooks() {
    const [searchText, setSearchText] = useState('roastery');
    return {
      setSearchText,
      notebook: useNotebook(),
      counts: useNotebookCounts().data,
      search: useNotebookSearch(searchText).data,
      deletedItems: useRecentlyDeleted().data,
      createMarker: useCreateMarker().mutateAsync,
      deleteMarkers: useDeleteMarkers().mutateAsync,
      refreshNotebook: useRefreshNotebook(),
    };
  });
  const waitForMarkerCount = (markerCount: number) =>
    waitFor(() =>
      expect(result.current).toMatchObject({
        counts: {markerCount},
        search: {markerCount},
      }),
    );
  await waitForMarkerCount(1);
  return {result, mapId, marker, waitForMarkerCount};
}

it('refreshes counts and search results after a marker is created', async () => {
  const {result, mapId, waitForMarkerCount} = await renderNotebookHooks();

  await act(() =>
    result.current.createMarker({mapId, fields: buildMarkerFields()}),
  );

  await waitForMarkerCount(2);
});

it('refreshes counts and search results on request', async () => {
  const {result, waitForMarkerCount} = await renderNotebookHooks();
  await replaceNotebook(result.current.notebook, {mapBooks: [], markers: []});

  await act(() => result.current.refreshNotebook());

  await waitForMarkerCount(0);
});

it('refreshes Recently deleted after a deletion', async () => {
  const {result, marker} = await renderNotebookHooks();

  await act(() => result.current.deleteMarkers([marker.id]));

  await waitFor(() =>
    expect(result.current.deletedItems).toMatchObject([{id: marker.id}]),
  );
});

describe('typing while the database is busy', () => {
  async function typeDuringTransaction() {
    const {result} = await renderNotebookHooks();
    const {database} = result.current.notebook;
    const {promise, resolve: endTransaction} = Promise.withResolvers<void>();
    database.runTransaction(() => promise);
    const selectRows = jest.spyOn(database, 'selectRows');
    for (const searchText of ['t', 'te', 'tea']) {
      await act(() => result.current.setSearchText(searchText));
    }
    return {result, endTransaction, selectRows};
  }

  it('keeps the previous results meanwhile', async () => {
    const {result, endTransaction} = await typeDuringTransaction();

    expect(result.current.search?.searchText).toBe('roastery');
    endTransaction();
  });

  it('skips superseded searches and shows the latest', async () => {
    const {result, endTransaction, selectRows} = await typeDuringTransaction();

    endTransaction();

    await waitFor(() => expect(result.current.search?.searchText).toBe('tea'));
    expect(selectRows.mock.calls.flat(2)).not.toContain('te');
  });
});
