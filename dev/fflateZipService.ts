import {type Zippable, unzipSync, zipSync} from 'fflate';

import {getParentDirectory} from '@/models/filePath';
import type {FileService} from '@/services/FileService';
import type {ZipEntry, ZipService} from '@/services/ZipService';

/** The file operations that archiving needs and `FileService` lacks. */
interface ArchiveStorage {
  /** Resolves with the paths of all files in the tree, relative to `directory`. */
  listFileTree(directory: string): Promise<string[]>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
}

/** Reads and writes real zip files in memory, for the preview and for tests. */
export function createFflateZipService(
  files: FileService,
  {listFileTree, writeBytes}: ArchiveStorage,
): ZipService {
  // A test that replaces methods of `files` must not observe the archiver's calls.
  const {createDirectory, pathExists, readBytes} = files;
  return {
    async createArchive(sourceDirectory, archivePath, signal) {
      if (await pathExists(archivePath)) {
        throw new Error(`archivePath ${archivePath} already exists`);
      }
      const contents: Zippable = {};
      for (const path of await listFileTree(sourceDirectory)) {
        signal?.throwIfAborted();
        contents[path] = await readBytes(`${sourceDirectory}/${path}`);
      }
      await writeBytes(archivePath, zipSync(contents, {level: 1}));
    },

    async listEntries(archivePath) {
      const entries: ZipEntry[] = [];
      unzipSync(await readBytes(archivePath), {
        filter({name, originalSize}) {
          const isDirectory = name.endsWith('/');
          entries.push({path: name, sizeBytes: originalSize, isDirectory});
          return false;
        },
      });
      return entries;
    },

    async extractEntries(archivePath, outputDirectory, entryPaths, signal) {
      const contents = unzipSync(await readBytes(archivePath), {
        filter: ({name}) => !name.endsWith('/') && isSelected(name, entryPaths),
      });
      for (const [entryPath, bytes] of Object.entries(contents)) {
        signal?.throwIfAborted();
        if (entryPath.split('/').includes('..')) {
          throw new Error(`Entry ${entryPath} leaves outputDirectory`);
        }
        const path = `${outputDirectory}/${entryPath}`;
        await createDirectory(getParentDirectory(path));
        await writeBytes(path, bytes);
      }
    },
  };
}

function isSelected(entryPath: string, selection: readonly string[]): boolean {
  return selection.some(path =>
    `${entryPath}/`.startsWith(path.replace(/\/?$/, '/')),
  );
}
