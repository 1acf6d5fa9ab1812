import {readFileSync} from 'node:fs';
import {basename} from 'node:path';

import type {FileService} from '@/services/FileService';
import type {OutgoingFile, ShareService} from '@/services/ShareService';

/** A file as it was when it left the app. */
export interface CapturedFile {
  fileName: string;
  mimeType: string;
  content: Buffer;
}

export interface FakeShare extends ShareService {
  sharedFiles: CapturedFile[];
  sharedTexts: string[];
}

export function createFakeShare(files: FileService): FakeShare {
  const sharedFiles: CapturedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    shareFile: jest.fn(async file => {
      sharedFiles.push(captureFile(files, file));
    }),
    shareText: jest.fn(async text => {
      sharedTexts.push(text);
    }),
  };
}

export function captureFile(
  files: FileService,
  {path, mimeType}: OutgoingFile,
): CapturedFile {
  if (!path.startsWith(`${files.cacheDirectory}/`)) {
    throw new Error(`path ${path} is outside cacheDirectory`);
  }
  return {fileName: basename(path), mimeType, content: readFileSync(path)};
}
