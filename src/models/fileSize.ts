import {formatNumber} from './formatting';

const UNITS = ['KB', 'MB', 'GB'];

/** For example "820 KB" or "1.4 GB". A unit is 1,024 of the previous one. */
export function formatFileSize(sizeBytes: number): string {
  let value = Math.max(sizeBytes / 1024, 1);
  let unitIndex = 0;
  while (value >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  const roundedValue = Number(value.toFixed(value < 10 ? 1 : 0));
  return `${formatNumber(roundedValue)} ${UNITS[unitIndex]}`;
}

export function sumSizeBytes(entries: readonly {sizeBytes: number}[]): number {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
}
