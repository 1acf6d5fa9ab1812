const NOTEBOOK = ['database', 'notebook'];
const AGGREGATES = [...NOTEBOOK, 'aggregates'];

/** Invalidating a key also invalidates every key that starts with it. */
export const queryKeys = {
  database: ['database'],
  notebook: NOTEBOOK,
  /** Queries over all maps, which any write to a map or marker can change. */
  aggregates: AGGREGATES,
  mapBooks: [...AGGREGATES, 'mapBooks'],
  tags: [...AGGREGATES, 'tags'],
  notebookCounts: [...AGGREGATES, 'counts'],
  recentlyDeleted: [...AGGREGATES, 'recentlyDeleted'],
  search: (searchText: string): string[] => [
    ...AGGREGATES,
    'search',
    searchText,
  ],
  mapBook: (mapId: string): string[] => [...NOTEBOOK, 'mapBook', mapId],
  markers: (mapId: string): string[] => [
    ...queryKeys.mapBook(mapId),
    'markers',
  ],
  markerCoordinates: (mapId: string): string[] => [
    ...queryKeys.mapBook(mapId),
    'coordinates',
  ],
  imageCount: (mapId: string): string[] => [
    ...queryKeys.mapBook(mapId),
    'imageCount',
  ],
  marker: (markerId: string): string[] => [...NOTEBOOK, 'marker', markerId],
  markerDraft: [...NOTEBOOK, 'markerDraft'],
  preferences: ['database', 'preferences'],
  session: ['database', 'session'],
  entitlement: ['database', 'session', 'entitlement'],
  backupRecords: ['database', 'session', 'backupRecords'],
  lockSettings: ['database', 'lockSettings'],
  biometryKind: ['biometryKind'],
  billingProduct: ['billingProduct'],
  knownLocation: ['knownLocation'],
  importDestinations: [...AGGREGATES, 'importDestinations'],
  importFile: (documentPath: string): string[] => ['importFile', documentPath],
  cloudBackups: (userId: string): string[] => ['cloudBackups', userId],
  route: (origin: string, destination: string): string[] => [
    'route',
    origin,
    destination,
  ],
  panorama: (position: string): string[] => ['panorama', position],
  thumbnailUri: (relativePath: string): string[] => [
    'thumbnailUri',
    relativePath,
  ],
  imageUri: (relativePath: string): string[] => ['imageUri', relativePath],
};
