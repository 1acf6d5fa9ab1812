import {z} from 'zod';

import {coordinateSchema} from '@/models/coordinate';
import {hexColorSchema} from '@/models/fieldRules';
import {DEFAULT_MARKER_ICON_ID, MARKER_ICON_IDS} from '@/models/markerIcons';
import {PALETTE_HEX} from '@/models/palette';

import {InvalidBackupError} from './errors';

export const SCHEMA_VERSION = 1;
export const DATA_FILE_NAME = 'data.json';
export const IMAGE_DIRECTORY_NAME = 'images';

// The server enforces the same sizes.
export const MAX_DATA_SIZE_BYTES = 256 * 1024 * 1024;
export const MAX_IMAGE_SIZE_BYTES = 20 * 1024 * 1024;

/** In UTF-16 code units: twice the longest note that the editor accepts. */
const MAX_TEXT_LENGTH = 20_000;

/**
 * Independent of the editors' rules, which can change between releases while
 * stored text must stay restorable. SQLite's text functions stop at a NUL.
 */
const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .overwrite(text => text.replaceAll('\0', ''));
const nonBlankTextSchema = textSchema.regex(/\S/);
/** The app opens this value, so no other scheme is safe. */
const websiteSchema = textSchema.regex(/^https?:\/\//i);

/** Lists sort timestamps as text, so every spelling becomes the stored one. */
const timestampSchema = z.iso
  .datetime({offset: true})
  .transform(timestamp => new Date(timestamp).toISOString());

/** A later release may add icons and colors without a new schemaVersion. */
const colorSchema = hexColorSchema.catch(PALETTE_HEX.blue);
const iconIdSchema = z.enum(MARKER_ICON_IDS).catch(DEFAULT_MARKER_ICON_ID);

export const backupMapBookSchema = z.object({
  id: z.guid(),
  name: nonBlankTextSchema,
  purpose: createOptionalSchema(textSchema),
  colour: colorSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const backupImageSchema = z.object({
  id: z.guid(),
  // This value becomes part of a file path and a URL.
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  sizeBytes: z.int().positive(),
  width: z.int().nonnegative(),
  height: z.int().nonnegative(),
  createdAt: timestampSchema,
});

export const backupMarkerSchema = z.object({
  id: z.guid(),
  mapId: z.guid(),
  title: nonBlankTextSchema,
  note: textSchema,
  phone: createOptionalSchema(textSchema),
  website: createOptionalSchema(websiteSchema),
  ...coordinateSchema.shape,
  iconId: iconIdSchema,
  iconColour: colorSchema,
  tags: z.array(nonBlankTextSchema),
  images: z.array(backupImageSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type BackupMapBook = z.output<typeof backupMapBookSchema>;
export type BackupImage = z.output<typeof backupImageSchema>;
export type BackupMarker = z.output<typeof backupMarkerSchema>;

/** An absent or empty value becomes null. */
function createOptionalSchema(schema: z.ZodString) {
  return schema
    .or(z.literal(''))
    .nullish()
    .transform(text => text || null);
}

/** Relative to the directory of data.json. Equal images share one file. */
export function getImageEntryPath(sha256: string): string {
  return `${IMAGE_DIRECTORY_NAME}/${sha256}.jpg`;
}

export function getDistinctImages<Image extends {sha256: string}>(
  images: readonly Image[],
): Image[] {
  return [...new Map(images.map(image => [image.sha256, image])).values()];
}

export function assertSchemaVersion(schemaVersion: number): void {
  if (schemaVersion > SCHEMA_VERSION) {
    throw new InvalidBackupError({kind: 'newerVersion', schemaVersion});
  }
}

export function assertFileSize(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new InvalidBackupError({
      kind: 'fileTooLarge',
      sizeBytes,
      maxSizeBytes,
    });
  }
}
