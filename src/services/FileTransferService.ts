export interface TransferRequest {
  url: string;
  /** The source of an upload or the destination of a download. */
  path: string;
  headers: Record<string, string>;
  onProgress: (transferredBytes: number) => void;
}

export interface UploadRequest extends TransferRequest {
  mimeType: string;
}

export interface TransferResponse {
  /** Any HTTP status. Null if no response arrived, which an iOS upload reports instead of rejecting. */
  statusCode: number | null;
  /** The response text of an upload. Empty for a download. */
  body: string;
}

export interface Transfer {
  /**
   * May never settle: on iOS after a download loses its connection, and after
   * `cancel`. The caller applies its own timeout.
   */
  response: Promise<TransferResponse>;
  /** Best effort: an Android upload runs on. Harmless after the transfer ends. */
  cancel(): void;
}

/** Streams a file natively, so its bytes never enter JavaScript memory. */
export interface FileTransferService {
  /** Sends the file as the body of a PUT request. */
  uploadFile(request: UploadRequest): Transfer;
  /**
   * A status other than 2xx writes no file, and a failure may leave a partial
   * one. If the directory of `path` is missing, iOS reports 200 and writes
   * nothing, so verify the file.
   */
  downloadFile(request: TransferRequest): Transfer;
}
