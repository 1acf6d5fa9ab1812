/** Path-based access to the browser's origin private file system (OPFS). */

const TEMPORARY_DIRECTORY = '/temporary';

export async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

async function resolveEntry(path: string) {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parent: await getDirectory(path.slice(0, separatorIndex)),
    name: path.slice(separatorIndex + 1),
  };
}

export async function readFile(path: string): Promise<File> {
  const {parent, name} = await resolveEntry(path);
  const handle = await parent.getFileHandle(name);
  return handle.getFile();
}

export async function writeFile(path: string, content: Blob): Promise<void> {
  const {parent, name} = await resolveEntry(path);
  const handle = await parent.getFileHandle(name, {create: true});
  const stream = await handle.createWritable();
  await stream.write(content);
  await stream.close();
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
}
