import {deleteMarkers} from '@/features/notebook/markers';
import type {Notebook} from '@/features/notebook/notebook';
import {restoreMarkers} from '@/features/notebook/recentlyDeleted';

import {openTestNotebook} from './openTestNotebook';
import {seedMarker} from './seed';

export async function openNotebookWithMarker() {
  const context = await openTestNotebook();
  const marker = await seedMarker(context.services, context.mapId, {
    note: 'Good coffee',
    phone: '0123',
    website: 'https://example.org',
    tags: ['Work', 'food'],
    imageCount: 2,
  });
  return {...context, marker};
}

export function deleteMarker(notebook: Notebook, markerId: string) {
  return deleteMarkers(notebook, [markerId]);
}

export function restoreMarker(notebook: Notebook, markerId: string) {
  return restoreMarkers(notebook, {markerIds: [markerId]});
}
