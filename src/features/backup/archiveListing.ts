import type {ZipEntry} from '@/services/ZipService';

import {
  DATA_FILE_NAME,
  IMAGE_DIRECTORY_NAME,
  MAX_DATA_SIZE_BYTES,
  MAX_IMAGE_SIZE_BYTES,
  assertFileSize,
} from './backupFormat';
import {InvalidBackupError} from './errors';

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH = /^([a-z]:)?\/|(^|\/)\.\.(\/|$)/i;

export interface BackupEntries {
  /** Empty, or the wrapping directories with a trailing slash. */
  rootPrefix: string;
  dataEntry: ZipEntry;
  imageEntries: ZipEntry[];
}

/** Locates and checks the backup in an archive's listing, before anything is extracted. */
export function findBackupEntries(entries: readonly ZipEntry[]): BackupEntries {
  const unsafeEntry = entries.find(({path}) => UNSAFE_PATH.test(path));
  if (unsafeEntry !== undefined) {
    throw new InvalidBackupError({kind: 'unsafePath', path: unsafeEntry.path});
  }
  const fileEntries = entries.filter(entry => !entry.isDirectory);
  const [dataEntry, secondDataEntry] = fileEntries.filter(
    ({path}) =>
      `/${path}`.endsWith(`/${DATA_FILE_NAME}`) &&
      !path.startsWith('__MACOSX/'),
  );
  if (dataEntry === undefined) {
    throw new InvalidBackupError({kind: 'foreignArchive'});
  }
  if (secondDataEntry !== undefined) {
    throw new InvalidBackupError({kind: 'multipleBackups'});
  }
  const rootPrefix = dataEntry.path.slice(0, -DATA_FILE_NAME.length);
  const imageEntries = fileEntries.filter(({path}) =>
    path.startsWith(`${rootPrefix}${IMAGE_DIRECTORY_NAME}/`),
  );
  assertFileSize(dataEntry.sizeBytes, MAX_DATA_SIZE_BYTES);
  imageEntries.forEach(entry =>
    assertFileSize(entry.sizeBytes, MAX_IMAGE_SIZE_BYTES),
  );
  return {rootPrefix, dataEntry, imageEntries};
}
