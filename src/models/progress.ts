export interface Progress {
  itemKind: 'image' | 'marker';
  completedCount: number;
  totalCount: number;
}

export interface ProgressControls {
  signal: AbortSignal;
  /** Null starts a step whose progress cannot be measured. */
  onProgress: (progress: Progress | null) => void;
}
