export type ImagePickerResult =
  | {status: 'picked'; paths: string[]}
  | {status: 'cancelled'}
  | {status: 'cameraDenied'}
  | {status: 'cameraUnavailable'};

/** Picked paths are temporary copies. Any other failure rejects. */
export interface ImagePickerService {
  /** Resolves with at most `maxCount` paths; `maxCount` must be positive. */
  pickFromLibrary(maxCount: number): Promise<ImagePickerResult>;
  captureWithCamera(): Promise<ImagePickerResult>;
  /** Deletes every temporary copy that the picker has made. */
  deleteTemporaryFiles(): Promise<void>;
}
