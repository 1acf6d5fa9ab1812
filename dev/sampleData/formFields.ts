import {type MapBookFields, mapBookFormSchema} from '@/models/mapBookForm';
import {
  type MarkerFields,
  type MarkerFormValues,
  markerFormSchema,
} from '@/models/markerForm';
import type {StoredImage} from '@/models/markerImage';
import {PALETTE} from '@/models/palette';

import type {ColorLabel, SampleMapBook, SampleMarker} from './types';

// Samples pass through the form schemas, so they hold only values that a user could save.

export function parseMapBookFields(sample: SampleMapBook): MapBookFields {
  return mapBookFormSchema.parse({
    name: sample.name,
    purpose: sample.purpose ?? '',
    colour: getColorHex(sample.color),
  });
}

export function parseMarkerFields(
  sample: SampleMarker,
  images: StoredImage[],
): MarkerFields {
  const [latitude, longitude] = sample.position;
  const [iconId, color] = sample.icon;
  return markerFormSchema.parse({
    title: sample.title,
    note: sample.note ?? '',
    phone: sample.phone ?? '',
    website: sample.website ?? '',
    coordinate: {latitude, longitude},
    iconId,
    iconColour: getColorHex(color),
    tags: sample.tags ?? [],
    pendingTagText: '',
    images,
  } satisfies MarkerFormValues);
}

function getColorHex(label: ColorLabel): string {
  const color = PALETTE.find(candidate => candidate.label === label);
  if (color === undefined) {
    throw new Error(`PALETTE has no color with label ${label}`);
  }
  return color.hex;
}
