import type {ApiClient} from './createApiClient';
import type {ApiSchemas} from './schemas';

export type CloudBackup = ApiSchemas['Backup'];

/** Replaces this session's unfinished backup, whose uploaded files the new one inherits. */
export function startBackup(
  api: ApiClient,
  data: ApiSchemas['BackupManifest'],
): Promise<CloudBackup> {
  return api.sendAuthorizedRequest({method: 'POST', url: '/backups', data});
}

export function fetchMissingFiles(
  api: ApiClient,
  backupId: string,
): Promise<ApiSchemas['MissingFiles']> {
  return api.sendAuthorizedRequest({
    method: 'GET',
    url: `/backups/${backupId}/missing`,
  });
}

export function completeBackup(
  api: ApiClient,
  backupId: string,
): Promise<CloudBackup> {
  return api.sendAuthorizedRequest({
    method: 'POST',
    url: `/backups/${backupId}/complete`,
  });
}

/** Resolves with the completed backups, newest first. */
export async function fetchBackups(api: ApiClient): Promise<CloudBackup[]> {
  const {backups} = await api.sendAuthorizedRequest<ApiSchemas['BackupList']>({
    method: 'GET',
    url: '/backups',
  });
  return backups;
}

/** Also succeeds if another phone deleted the backup first. */
export function deleteBackup(api: ApiClient, backupId: string): Promise<void> {
  return api.sendAuthorizedRequest({
    method: 'DELETE',
    url: `/backups/${backupId}`,
    validateStatus: status => status === 204 || status === 404,
  });
}

export function getBackupDataUrl(backupId: string): string {
  return `/backups/${backupId}/data`;
}

export function getBackupImageUrl(backupId: string, sha256: string): string {
  return `/backups/${backupId}/images/${sha256}`;
}
