import {createHash, randomUUID} from 'node:crypto';

import type {ApiSchemas} from '@/api/schemas';

import type {FakeApi} from './createFakeApi';
import type {FakeRequest, FakeResponse} from './loopbackServer';
import {createErrorResponse, createResponse, parseBody} from './responses';

interface StoredBackup {
  userId: string;
  backup: ApiSchemas['Backup'];
  imageIds: string[];
}

/** Adds the backup routes to `api`. */
export function installFakeBackups({auth, entitlements, routes}: FakeApi) {
  const backupsById = new Map<string, StoredBackup>();
  const filesByHash = new Map<string, Buffer>();

  /** `fileHash` is the image in the URL, or else the backup's data.json. */
  function requireBackup(
    handler: (
      stored: StoredBackup,
      fileHash: string,
      request: FakeRequest,
    ) => FakeResponse,
  ) {
    return auth.requireSession((request, userId) => {
      const [, , backupId = '', , imageId] = request.operation.split('/');
      const stored = backupsById.get(backupId);
      return stored?.userId === userId
        ? handler(stored, imageId ?? stored.backup.data.sha256, request)
        : createErrorResponse(404, 'not_found');
    });
  }

  const putFile = requireBackup((_, fileHash, {body}) => {
    if (createHash('sha256').update(body).digest('hex') !== fileHash) {
      return createErrorResponse(400, 'hash_mismatch');
    }
    filesByHash.set(fileHash, body);
    return {status: 204};
  });

  const getFile = requireBackup((_, fileHash) =>
    filesByHash.has(fileHash)
      ? {status: 200, body: filesByHash.get(fileHash)}
      : createErrorResponse(404, 'file_missing'),
  );

  Object.assign(routes, {
    'POST /backups': auth.requireSession((request, userId) => {
      if (!entitlements.isEntitled(userId)) {
        return createErrorResponse(403, 'entitlement_required');
      }
      const {images, ...manifest} = parseBody<'BackupManifest'>(request);
      const backup: ApiSchemas['Backup'] = {
        ...manifest,
        id: randomUUID(),
        status: 'uploading',
        createdAt: '2026-05-01T12:00:00Z',
        completedAt: null,
        sizeBytes: images.reduce(
          (sum, image) => sum + image.sizeBytes,
          manifest.data.sizeBytes,
        ),
      };
      backupsById.set(backup.id, {
        userId,
        backup,
        imageIds: images.map(image => image.sha256),
      });
      return createResponse<'Backup'>(backup, 201);
    }),
    'GET /backups': auth.requireSession((_, userId) =>
      createResponse<'BackupList'>({
        backups: [...backupsById.values()]
          .filter(
            stored =>
              stored.userId === userId && stored.backup.status === 'done',
          )
          .map(stored => stored.backup)
          .reverse()
          .slice(0, 3),
      }),
    ),
    'GET /backups/*/missing': requireBackup(({imageIds}, dataHash) =>
      createResponse<'MissingFiles'>({
        isDataMissing: !filesByHash.has(dataHash),
        imageIds: imageIds.filter(imageId => !filesByHash.has(imageId)),
      }),
    ),
    'POST /backups/*/complete': requireBackup(
      ({backup, imageIds}, dataHash) => {
        if ([dataHash, ...imageIds].some(hash => !filesByHash.has(hash))) {
          return createErrorResponse(409, 'backup_incomplete');
        }
        backup.status = 'done';
        backup.completedAt = backup.createdAt;
        return createResponse<'Backup'>(backup);
      },
    ),
    'DELETE /backups/*': requireBackup(({backup}) => {
      backupsById.delete(backup.id);
      return {status: 204};
    }),
    'PUT /backups/*/data': putFile,
    'PUT /backups/*/images/*': putFile,
    'GET /backups/*/data': getFile,
    'GET /backups/*/images/*': getFile,
  });

  return {backupsById, filesByHash};
}

/** Drops the connection of each request after the first `successCount`, until the returned function is called. */
export function disconnectRoute(
  {routes}: FakeApi,
  route: string,
  successCount = 0,
): () => void {
  const handler = routes[route]!;
  let requestCount = 0;
  routes[route] = request =>
    ++requestCount > successCount ? 'disconnect' : handler(request);
  return () => {
    routes[route] = handler;
  };
}
