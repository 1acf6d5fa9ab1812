import {z} from 'zod';

import {coordinateSchema} from '@/models/coordinate';
import {hexColorSchema} from '@/models/fieldRules';
import {mapBookFormSchema} from '@/models/mapBookForm';
import {markerFormSchema} from '@/models/markerForm';
import {DEFAULT_MARKER_ICON_ID} from '@/models/markerIcons';
import {PALETTE_HEX} from '@/models/palette';
import {tagSchema} from '@/models/tagForm';

import {InvalidBackupError} from './errors';

export const SCHEMA_VERSION = 1;
export const DATA_FILE_NAME = 'data.json';
export const IMAGE_DIRECTORY_NAME = 'images';

// The server enforces the same sizes.
export const MAX_DATA_SIZE_BYTES = 256 * 1024 * 1024;
export const MAX_IMAGE_SIZE_BYTES = 20 * 1024 * 1024;

const markerFields = markerFormSchema.in.shape;

/** Lists sort timestamps as text, so every spelling becomes the stored one. */
const timestampSchema = z.iso
  .datetime({offset: true})
  .transform(timestamp => new Date(timestamp).toISOString());

/** A later release may add icons and colors without a new schemaVersion. */
const colorSchema = hexColorSchema.catch(PALETTE_HEX.blue);
const iconIdSchema = markerFields.iconId.catch(DEFAULT_MARKER_ICON_ID);

export const backupMapBookSchema = z.object({
  id: z.guid(),
  name: mapBookFormSchema.shape.name,
  purpose: mapBookFormSchema.shape.purpose.nullable().default(null),
  colour: colorSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const backupImageSchema = z.object({
  id: z.guid(),
  // This value becomes part of a file path and a URL.
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  sizeBytes: z.int().positive(),
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: timestampSchema,
});

export const backupMarkerSchema = z.object({
  id: z.guid(),
  mapId: z.guid(),
  title: markerFields.title,
  note: markerFields.note,
  phone: markerFields.phone.nullable().default(null),
  website: markerFields.website.nullable().default(null),
  ...coordinateSchema.shape,
  iconId: iconIdSchema,
  iconColour: colorSchema,
  tags: z.array(tagSchema),
  images: z.array(backupImageSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type BackupMapBook = z.output<typeof backupMapBookSchema>;
export type BackupImage = z.output<typeof backupImageSchema>;
export type BackupMarker = z.output<typeof backupMarkerSchema>;

/** Relative to the directory of data.json. Equal images share one file. */
export function getImageEntryPath(sha256: string): string {
  return `${IMAGE_DIRECTORY_NAME}/${sha256}.jpg`;
}

export function getDistinctImages<Image extends {sha256: string}>(
  images: readonly Image[],
): Image[] {
  return [...new Map(images.map(image => [image.sha256, image])).values()];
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

export function sumSizeBytes(entries: readonly {sizeBytes: number}[]): number {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
}
