const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`Expected a ${FILE_SCHEME} URI, received "${uri}"`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}
