import {ParseError} from '@xmldom/xmldom';

import {createImportResult} from './createImportResult';
import {readCsv} from './csv';
import {decodeText} from './decodeText';
import {readGeoJson} from './geoJson';
import {readGpx} from './gpx';
import {MAX_IMPORT_FILE_BYTES} from './importLimits';
import type {
  ColumnChoice,
  ImportFailure,
  ImportFileResult,
  ImportFormat,
} from './importResult';
import {readKml} from './kml';
import type {SourceFile} from './sourceFile';
import {hasZipSignature} from './zipSignature';

const XML_ROOT = /<(?:[\w.-]+:)?(gpx|kml|Document|Folder|Placemark)[\s/>]/;
const JSON_START = /^\s*(\{|\[\s*[{\]])/;
const OPENING_CODE_FENCE = /^\s*```\w*/;
const BINARY_SAMPLE_LENGTH = 1000;
/** Database exports can hold a stray NUL character. */
const MAX_TEXT_NUL_COUNT = 5;

/** The user's corrections to what is otherwise detected. */
export interface ParseOptions {
  columnChoice?: ColumnChoice;
  /** A WHATWG encoding label, such as "windows-1251". */
  encoding?: string;
}

/**
 * Reads KML, GPX, GeoJSON or CSV, identified by content. For an entry of an
 * archive, `fileName` is its path there, against which links and images resolve.
 */
export function parseImportFile(
  fileName: string,
  bytes: Uint8Array,
  {columnChoice, encoding}: ParseOptions = {},
): ImportFileResult {
  if (hasZipSignature(bytes)) {
    return {kind: 'archive'};
  }
  if (bytes.length > MAX_IMPORT_FILE_BYTES) {
    return {kind: 'tooLarge', limitName: 'bytes'};
  }
  const text = removeCodeFence(decodeText(bytes, encoding));
  const format = detectFormat(text, fileName);
  if (format === null) {
    return {kind: 'unknownFormat'};
  }
  const source = readSource(format, text, fileName, columnChoice);
  return source.kind === 'source'
    ? createImportResult(source, format, fileName)
    : source;
}

/** A table copied from a chat or a README keeps its Markdown fence. */
function removeCodeFence(text: string): string {
  return OPENING_CODE_FENCE.test(text)
    ? text.replace(OPENING_CODE_FENCE, '').trimEnd().replace(/```$/, '')
    : text;
}

function detectFormat(text: string, fileName: string): ImportFormat | null {
  if (/^\s*</.test(text)) {
    const rootName = XML_ROOT.exec(text)?.[1];
    if (rootName === undefined) {
      return null;
    }
    return rootName === 'gpx' ? 'gpx' : 'kml';
  }
  if (JSON_START.test(text) || /\.geojson$/i.test(fileName)) {
    return 'geojson';
  }
  const nulCount = text.slice(0, BINARY_SAMPLE_LENGTH).split('\0').length - 1;
  return nulCount > MAX_TEXT_NUL_COUNT ? null : 'csv';
}

function readSource(
  format: ImportFormat,
  text: string,
  fileName: string,
  columnChoice?: ColumnChoice,
): SourceFile | ImportFailure {
  try {
    switch (format) {
      case 'kml':
        return readKml(text, fileName);
      case 'gpx':
        return readGpx(text);
      case 'geojson':
        return readGeoJson(text);
      case 'csv':
        return readCsv(text, fileName, columnChoice);
    }
  } catch (error) {
    if (error instanceof ParseError) {
      return {
        kind: 'malformed',
        format,
        lineNumber: error.locator?.lineNumber ?? null,
      };
    }
    // JSON.parse throws SyntaxError. Nesting that overflows the stack throws RangeError.
    if (error instanceof SyntaxError || error instanceof RangeError) {
      return {kind: 'malformed', format, lineNumber: null};
    }
    throw error;
  }
}
