import {formatFileSize} from './fileSize';

it.each([
  [12, '1 KB'],
  [840_000, '820 KB'],
  [1_048_000, '1 MB'],
  [20 * 1024 ** 2, '20 MB'],
  [1_500_000_000, '1.4 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
