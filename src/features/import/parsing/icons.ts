import {
  DEFAULT_MARKER_ICON_ID,
  MARKER_ICON_IDS,
  MARKER_ICON_LABELS,
  type MarkerIconId,
} from '@/models/markerIcons';

import {splitWords} from './words';

/** Words in the icon names of Garmin, OsmAnd, Organic Maps, Mapstr and Maki. */
const ICON_ALIASES: Record<string, MarkerIconId> = {
  anchor: 'boat',
  bar: 'cocktail',
  bicycle: 'cycling',
  cafe: 'coffee',
  camp: 'camping',
  campground: 'camping',
  campsite: 'camping',
  food: 'restaurant',
  gas: 'fuel',
  hospital: 'health',
  house: 'home',
  library: 'books',
  lodging: 'hotel',
  medical: 'health',
  medicine: 'health',
  peak: 'mountain',
  pharmacy: 'health',
  pub: 'beer',
  residence: 'home',
  scenic: 'viewpoint',
  shopping: 'shop',
  sights: 'viewpoint',
  summit: 'mountain',
  trail: 'hiking',
};

const ICON_IDS_BY_NAME = new Map<string, MarkerIconId>([
  ...Object.entries(ICON_ALIASES),
  ...MARKER_ICON_IDS.flatMap(iconId =>
    [iconId, MARKER_ICON_LABELS[iconId]].map(
      name => [splitWords(name).join(''), iconId] as const,
    ),
  ),
]);

/** Matches a name such as "iceCream", "Flag, Blue" or "special_star". */
export function findIconId(iconName: string): MarkerIconId {
  if (iconName === '') {
    return DEFAULT_MARKER_ICON_ID;
  }
  const words = splitWords(iconName);
  const [iconId = DEFAULT_MARKER_ICON_ID] = [words.join(''), ...words].flatMap(
    name => ICON_IDS_BY_NAME.get(name) ?? [],
  );
  return iconId;
}
