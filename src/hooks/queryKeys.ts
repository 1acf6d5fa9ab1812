/** Invalidating a key also invalidates every key that starts with it. */
export const queryKeys = {
  database: ['database'],
  mapBooks: ['database', 'mapBooks'],
  mapBook: (mapId: string): string[] => ['database', 'mapBook', mapId],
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
  markerDetails: ['database', 'marker'],
  marker: (markerId: string): string[] => [
    ...queryKeys.markerDetails,
    markerId,
  ],
  tags: ['database', 'tags'],
  preferences: ['database', 'preferences'],
  session: ['database', 'session'],
  entitlement: ['database', 'session', 'entitlement'],
  backupRecords: ['database', 'session', 'backupRecords'],
  lockSettings: ['database', 'lockSettings'],
  biometryKind: ['biometryKind'],
  billingProduct: ['billingProduct'],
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
