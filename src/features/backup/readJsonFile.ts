import {TextDecoder, getBOMEncoding} from '@exodus/bytes/encoding-lite.js';

import type {FileService} from '@/services/FileService';

const CHUNK_SIZE_BYTES = 256 * 1024;
const MAX_BOM_SIZE_BYTES = 3;
/** The maps, markers and tags are the objects directly inside the root object. */
const RECORD_DEPTH = 2;

/**
 * Gives the result of JSON.parse without ever holding the file's bytes or text,
 * which for 10,000 long notes take 170 MB. Each record is parsed alone, and
 * the placeholder `{"index": n}` replaces it in the remaining root text.
 * A streaming parser written in JavaScript is over ten times slower without a JIT.
 * Throws SyntaxError for invalid JSON and TypeError for an invalid encoding.
 */
export async function readJsonFile(
  files: FileService,
  path: string,
  chunkSizeBytes = CHUNK_SIZE_BYTES,
): Promise<unknown> {
  const firstBytes = await files.readBytes(path, {
    offset: 0,
    length: MAX_BOM_SIZE_BYTES,
  });
  const decoder = new TextDecoder(getBOMEncoding(firstBytes) ?? 'utf-8', {
    fatal: true,
  });
  const parser = createRecordParser();
  for (let offset = 0; ; offset += chunkSizeBytes) {
    const bytes = await files.readBytes(path, {offset, length: chunkSizeBytes});
    const isLastChunk = bytes.length < chunkSizeBytes;
    parser.appendText(decoder.decode(bytes, {stream: !isLastChunk}));
    if (isLastChunk) {
      return parser.getResult();
    }
  }
}

function createRecordParser() {
  const records: unknown[] = [];
  let rootText = '';
  /** The unfinished record or root text segment from earlier chunks. */
  let pendingText = '';
  let depth = 0;
  let isInString = false;
  let isFirstCharacterEscaped = false;

  function appendText(text: string): void {
    if (text === '') {
      return;
    }
    let segmentStart = 0;
    function takeSegment(end: number): string {
      const segment = pendingText + text.slice(segmentStart, end);
      pendingText = '';
      segmentStart = end;
      return segment;
    }

    let escapedIndex = isFirstCharacterEscaped ? 0 : -1;
    for (const {0: character, index} of text.matchAll(/["\\{}]/g)) {
      if (index === escapedIndex) {
        continue;
      }
      if (character === '\\') {
        escapedIndex = index + 1;
      } else if (character === '"') {
        isInString = !isInString;
      } else if (character === '{' && !isInString) {
        depth += 1;
        if (depth === RECORD_DEPTH) {
          rootText += `${takeSegment(index)}{"index":${records.length}}`;
        }
      } else if (character === '}' && !isInString) {
        if (depth === RECORD_DEPTH) {
          records.push(JSON.parse(takeSegment(index + 1)));
        }
        depth -= 1;
      }
    }
    isFirstCharacterEscaped = escapedIndex === text.length;
    pendingText += text.slice(segmentStart);
  }

  function getResult(): unknown {
    return insertRecords(JSON.parse(rootText + pendingText), records, 1);
  }

  return {appendText, getResult};
}

function insertRecords(
  value: unknown,
  records: unknown[],
  depth: number,
): unknown {
  if (Array.isArray(value)) {
    return value.map(item => insertRecords(item, records, depth));
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (depth === RECORD_DEPTH) {
    return records[(value as {index: number}).index];
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      insertRecords(item, records, depth + 1),
    ]),
  );
}
