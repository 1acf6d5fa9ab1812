// Path-based access to the browser's origin private file system (OPFS).

declare global {
  interface FileSystemFileHandle {
    /** Browsers implement this for OPFS, but TypeScript's dom library omits it. */
    move(parent: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

export const DOCUMENT_DIRECTORY = '/documents';
export const CACHE_DIRECTORY = '/cache';
const TEMPORARY_DIRECTORY = '/temporary';

/** Each lookup is a round trip to the browser process, so handles are cached. */
const directoriesByPath = new Map<string, FileSystemDirectoryHandle>();

export async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  if (path === '') {
    return navigator.storage.getDirectory();
  }
  let directory = directoriesByPath.get(path);
  if (directory === undefined) {
    const {parent, name} = await resolveEntry(path, options);
    // These two always exist on a phone.
    const isSystemDirectory = [DOCUMENT_DIRECTORY, CACHE_DIRECTORY].includes(
      path,
    );
    directory = await parent.getDirectoryHandle(name, {
      create: isSystemDirectory,
      ...options,
    });
    directoriesByPath.set(path, directory);
  }
  return directory;
}

async function resolveEntry(
  path: string,
  options?: FileSystemGetDirectoryOptions,
) {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parent: await getDirectory(path.slice(0, separatorIndex), options),
    name: path.slice(separatorIndex + 1),
  };
}

async function getFileHandle(path: string, options?: FileSystemGetFileOptions) {
  const {parent, name} = await resolveEntry(path);
  return parent.getFileHandle(name, options);
}

export async function readFile(path: string): Promise<File> {
  const handle = await getFileHandle(path);
  return handle.getFile();
}

export async function moveFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  const handle = await getFileHandle(sourcePath);
  const {parent, name} = await resolveEntry(destinationPath);
  await handle.move(parent, name);
}

export async function writeFile(
  path: string,
  content: FileSystemWriteChunkType,
): Promise<void> {
  const handle = await getFileHandle(path, {create: true});
  const stream = await handle.createWritable();
  await stream.write(content);
  await stream.close();
}

export async function appendText(path: string, text: string): Promise<void> {
  const handle = await getFileHandle(path, {create: true});
  await writeFile(path, new Blob([await handle.getFile(), text]));
}

/** Resolves with the paths of all files in the tree, relative to `path`. */
export async function listFileTree(path: string): Promise<string[]> {
  const filePaths: string[] = [];
  for await (const {kind, name} of (await getDirectory(path)).values()) {
    if (kind === 'file') {
      filePaths.push(name);
    } else {
      const childPaths = await listFileTree(`${path}/${name}`);
      filePaths.push(...childPaths.map(childPath => `${name}/${childPath}`));
    }
  }
  return filePaths;
}

/** Resolves with the path of a new file in `directory`. */
export async function writeTemporaryFile(
  content: Blob,
  directory: string = TEMPORARY_DIRECTORY,
): Promise<string> {
  const path = `${directory}/${crypto.randomUUID()}`;
  await getDirectory(directory, {create: true});
  await writeFile(path, content);
  return path;
}

export async function pathExists(path: string): Promise<boolean> {
  try {
    await getDirectory(path);
    return true;
  } catch (error) {
    const errorName = error instanceof DOMException ? error.name : null;
    if (errorName === 'NotFoundError') {
      return false;
    }
    // The path is a file.
    if (errorName === 'TypeMismatchError') {
      return true;
    }
    throw error;
  }
}

export async function deletePath(path: string): Promise<void> {
  if (await pathExists(path)) {
    const {parent, name} = await resolveEntry(path);
    await parent.removeEntry(name, {recursive: true});
  }
  if (directoriesByPath.has(path)) {
    directoriesByPath.clear();
  }
}
