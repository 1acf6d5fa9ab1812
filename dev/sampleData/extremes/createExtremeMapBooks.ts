import {
  MAX_IMAGES_PER_MARKER,
  MAX_MAP_BOOKS,
  MAX_MAP_PURPOSE_LENGTH,
  MAX_MARKERS_PER_MAP,
  MAX_NOTE_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_TAGS_PER_MARKER,
  MAX_TAG_LENGTH,
} from '@/models/limits';
import {MARKER_ICON_IDS} from '@/models/markerIcons';
import {PALETTE} from '@/models/palette';

import type {SampleImageName} from '../images';
import type {SampleMapBook, SampleMarker} from '../types';
import {
  ANTIMERIDIAN_MAP_NAME,
  CJK_MARKER_TITLE,
  EMOJI_MARKER_TITLE,
  EMPTY_MAP_NAME,
  LONGEST_MAP_NAME,
  LONGEST_MARKER_TITLE,
  RIGHT_TO_LEFT_MARKER_TITLE,
  UNBROKEN_MARKER_TITLE,
} from './names';

const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const EXTREME_TITLES = [
  LONGEST_MARKER_TITLE,
  CJK_MARKER_TITLE,
  EMOJI_MARKER_TITLE,
  RIGHT_TO_LEFT_MARKER_TITLE,
  UNBROKEN_MARKER_TITLE,
];
const SMALL_IMAGE_NAMES: SampleImageName[] = [
  'latteSmall',
  'skylineSmall',
  'pastriesSmall',
  'tramSmall',
  'mountainLakeSmall',
];

/** Returns `MAX_MAP_BOOKS` maps, most recently updated first. */
export function createExtremeMapBooks(): SampleMapBook[] {
  const edgeCases: SampleMapBook[] = [
    {
      name: LONGEST_MAP_NAME,
      purpose: repeatToLength(
        'Tips from friends, neighbours, taxi drivers and the backs of menus. ',
        MAX_MAP_PURPOSE_LENGTH,
      ),
      color: 'Purple',
      hoursSinceUpdate: 0,
      markers: Array.from({length: MAX_MARKERS_PER_MAP}, (_, index) =>
        index === 0 ? createLargestMarker() : createSpiralMarker(index),
      ),
    },
    {
      name: ANTIMERIDIAN_MAP_NAME,
      purpose: 'Sailing east through Fiji',
      color: 'Teal',
      hoursSinceUpdate: 3,
      markers: [
        {
          title: 'Last stop west',
          position: [-17.6, 179],
          icon: ['boat', 'Teal'],
        },
        {
          title: 'First stop east',
          position: [-17.2, -179],
          icon: ['beach', 'Amber'],
        },
      ],
    },
    {name: EMPTY_MAP_NAME, color: 'Slate', hoursSinceUpdate: 5, markers: []},
  ];
  const numberedMapBooks = Array.from(
    {length: MAX_MAP_BOOKS - edgeCases.length},
    (_, index) => ({
      name: `Day trip ${index + 1}`,
      color: getCyclicItem(PALETTE, index).label,
      hoursSinceUpdate: (index + 1) * 7 * 24,
      markers: [],
    }),
  );
  return [...edgeCases, ...numberedMapBooks];
}

function createLargestMarker(): SampleMarker {
  return {
    ...createSpiralMarker(0),
    note: repeatToLength(
      'Go in by the north door and take the stairs to the reading room. The menu changes every week, so ask what was roasted last.\n\n',
      MAX_NOTE_LENGTH,
    ),
    tags: Array.from({length: MAX_TAGS_PER_MARKER}, (_, index) =>
      repeatToLength(
        `${index + 10} reasons to come back again`,
        MAX_TAG_LENGTH,
      ),
    ),
    // Only the cover is full size, which keeps the import of the others fast.
    imageNames: Array.from({length: MAX_IMAGES_PER_MARKER}, (_, index) =>
      index === 0 ? 'terrace' : getCyclicItem(SMALL_IMAGE_NAMES, index),
    ),
    phone: '+1 (312) 555-0199 '.padEnd(MAX_PHONE_LENGTH, '0'),
    website:
      'https://reservations.lakeshore-coffee-roasting-company.example.org/locations/chicago/rooftop-garden?guests=12&seating=outdoor',
  };
}

/** Distributes markers evenly on a spiral that stays west of the lake. */
function createSpiralMarker(index: number): SampleMarker {
  const angleRadians = index * GOLDEN_ANGLE_RADIANS;
  const radiusDegrees = 0.004 * Math.sqrt(index);
  return {
    title: EXTREME_TITLES[index] ?? `Recommendation ${index + 1}`,
    position: [
      41.885 + radiusDegrees * Math.sin(angleRadians),
      -87.68 + radiusDegrees * Math.cos(angleRadians),
    ],
    icon: [
      getCyclicItem(MARKER_ICON_IDS, index),
      getCyclicItem(PALETTE, index).label,
    ],
  };
}

/** Ends with a period, because validation trims trailing whitespace. */
function repeatToLength(text: string, length: number): string {
  return `${''.padEnd(length - 1, text)}.`;
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`No item at index ${index}; items is empty`);
  }
  return item;
}
