import type {PreviewSettings} from './previewSettings';

export const DATA_SETS = ['empty', 'everyday', 'extremes'] as const;
export type DataSet = (typeof DATA_SETS)[number];

/** What the app's page offers to the dev panel and to Playwright. */
export interface PreviewControls {
  getSettings(): PreviewSettings;
  updateSettings(changes: Partial<PreviewSettings>): void;
  /** Reloads the page, which replaces all data before the app mounts. */
  restartWithData(dataSet: DataSet): void;
  /** Keeps the database rows, so that the app finds their files missing. */
  deleteImageFiles(): Promise<void>;
  clearSecureStorage(): void;
  /** Backgrounds the app, advances both clocks and activates the app. */
  runInBackground(durationMs: number): void;
  /** Simulates "Open with Pinfolio". */
  receiveDocument(file: File): Promise<void>;
  /** Counts database, file and map work in progress, but no simulated delay. */
  countPendingOperations(): number;
}

declare global {
  interface Window {
    /** Defined once the data is loaded. */
    previewControls: PreviewControls;
  }
}
