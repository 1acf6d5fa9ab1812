import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

import {getFileName} from '@/models/filePath';
import type {DocumentService, LocalDocument} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';
import type {OutgoingFile} from '@/services/ShareService';

import {convertPathToUri, convertUriToPath} from './fileUri';
import {listenForIncomingDocuments} from './incomingDocuments';

export function createDocumentService(files: FileService): DocumentService {
  return {
    pickDocument: () => pickDocument(files),
    saveDocument,
    subscribeToIncomingDocuments: listenForIncomingDocuments(files),
  };
}

async function pickDocument(files: FileService): Promise<LocalDocument | null> {
  // Providers report inconsistent MIME types, so a filter would hide valid files.
  const selection = await pick({type: types.allFiles}).catch(ignoreCancel);
  if (selection === null) {
    return null;
  }
  const [{uri, name}] = selection;
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  return {path, fileName: name ?? '', sizeBytes: await files.getFileSize(path)};
}

async function saveDocument({
  path,
  mimeType,
}: OutgoingFile): Promise<'saved' | 'cancelled'> {
  const results = await saveDocuments({
    sourceUris: [convertPathToUri(path)],
    fileName: getFileName(path),
    mimeType,
    // iOS moves the source by default.
    copy: true,
  }).catch(ignoreCancel);
  if (results === null) {
    return 'cancelled';
  }
  const [{error}] = results;
  if (error) {
    throw new Error(`saveDocuments failed: ${error}`);
  }
  return 'saved';
}

function ignoreCancel(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
