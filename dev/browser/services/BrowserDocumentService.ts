import type {
  DocumentService,
  IncomingDocument,
  LocalDocument,
} from '@/services/DocumentService';
import {createEventQueue} from '@/services/eventQueue';

import {chooseFiles, startDownload} from './fileDialogs';
import {CACHE_DIRECTORY, writeTemporaryFile} from './opfs';

const incomingDocuments = createEventQueue<IncomingDocument>();

async function writeLocalCopy(file: File): Promise<LocalDocument> {
  const path = await writeTemporaryFile(file, CACHE_DIRECTORY);
  return {path, fileName: file.name, sizeBytes: file.size};
}

/** Simulates "Open with Pinfolio". */
export async function receiveDocument(file: File): Promise<void> {
  incomingDocuments.emitEvent({
    status: 'received',
    document: await writeLocalCopy(file),
  });
}

export function createBrowserDocumentService(): DocumentService {
  return {
    async pickDocument() {
      const [file] = await chooseFiles();
      return file ? writeLocalCopy(file) : null;
    },
    async saveDocument(file) {
      await startDownload(file);
      return 'saved';
    },
    subscribeToIncomingDocuments: incomingDocuments.subscribe,
  };
}
