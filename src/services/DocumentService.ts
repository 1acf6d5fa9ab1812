import type {OutgoingFile} from './ShareService';

export interface LocalDocument {
  /** A copy inside `cacheDirectory`, which the caller deletes. It has no extension. */
  path: string;
  /** The original name. It is untrusted text, and its extension may be missing or wrong. */
  fileName: string;
  sizeBytes: number;
}

export type IncomingDocument =
  | {status: 'received'; document: LocalDocument}
  | {status: 'unreadable'; fileName: string};

export interface DocumentService {
  /** Offers files of every type. Resolves with null on a cancel, and rejects if the copy fails. */
  pickDocument(): Promise<LocalDocument | null>;
  /** The system's "Save as". It keeps the source file, and rejects if the copy fails. */
  saveDocument(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
  /**
   * Reports each "Open with Pinfolio" once, the one that launched the app
   * included. Subscribe from one place. Returns the unsubscribe function.
   */
  subscribeToIncomingDocuments: (
    listener: (incoming: IncomingDocument) => void,
  ) => () => void;
}
