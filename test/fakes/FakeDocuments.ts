import {randomUUID} from 'node:crypto';
import {statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import type {
  DocumentService,
  IncomingDocument,
  LocalDocument,
} from '@/services/DocumentService';
import type {FileService} from '@/services/FileService';
import {createEventQueue} from '@/services/eventQueue';

import {type CapturedFile, captureFile} from './FakeShare';

export interface FakeDocument {
  fileName: string;
  content: string | Uint8Array;
  /** Reported instead of the size of `content`. */
  sizeBytes?: number;
}

export interface FakeDocuments extends DocumentService {
  savedFiles: CapturedFile[];
  saveResult: 'saved' | 'cancelled';
  /** Each pick consumes one queued document, and is cancelled if none is queued. */
  queueDocument(document: FakeDocument): void;
  /** "Open with Pinfolio". Call it before rendering for a cold start, and inside `act` after. */
  receiveDocument(document: FakeDocument): void;
  receiveUnreadableDocument(fileName: string): void;
}

export function createFakeDocuments(files: FileService): FakeDocuments {
  const queuedDocuments: FakeDocument[] = [];
  const {emitEvent, subscribe} = createEventQueue<IncomingDocument>();

  function writeLocalCopy(document: FakeDocument): LocalDocument {
    const path = join(files.cacheDirectory, randomUUID());
    writeFileSync(path, document.content);
    const {fileName, sizeBytes = statSync(path).size} = document;
    return {path, fileName, sizeBytes};
  }

  const documents: FakeDocuments = {
    savedFiles: [],
    saveResult: 'saved',
    pickDocument: jest.fn(async () => {
      const document = queuedDocuments.shift();
      return document ? writeLocalCopy(document) : null;
    }),
    saveDocument: jest.fn(async file => {
      if (documents.saveResult === 'saved') {
        documents.savedFiles.push(captureFile(files, file));
      }
      return documents.saveResult;
    }),
    subscribeToIncomingDocuments: subscribe,
    queueDocument(document) {
      queuedDocuments.push(document);
    },
    receiveDocument: document =>
      emitEvent({status: 'received', document: writeLocalCopy(document)}),
    receiveUnreadableDocument: fileName =>
      emitEvent({status: 'unreadable', fileName}),
  };
  return documents;
}
