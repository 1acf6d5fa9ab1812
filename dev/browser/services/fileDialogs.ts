import type {OutgoingFile} from '@/services/ShareService';

import {readFile} from './opfs';

type ChooserOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>;

/** Resolves with no files on a cancel. */
export function chooseFiles(options: ChooserOptions = {}): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true}, options);
  document.body.append(input);

  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export async function startDownload({
  path,
  mimeType,
}: OutgoingFile): Promise<void> {
  const file = await readFile(path);
  // The bytes are copied, because the app may delete the file before the download ends.
  const blob = new Blob([await file.arrayBuffer()], {type: mimeType});
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = file.name;
  link.click();
}
