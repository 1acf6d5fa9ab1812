/** The keys are stored in users' data, so they never change. */
export const MARKER_ICON_LABELS = {
  pin: 'Pin',
  star: 'Star',
  heart: 'Heart',
  flag: 'Flag',
  home: 'Home',
  work: 'Work',
  people: 'People',
  check: 'Tick',
  warning: 'Warning',
  idea: 'Idea',
  bookmark: 'Bookmark',
  event: 'Event',
  restaurant: 'Restaurant',
  coffee: 'Coffee',
  bakery: 'Bakery',
  pizza: 'Pizza',
  noodles: 'Noodles',
  sandwich: 'Sandwich',
  seafood: 'Seafood',
  iceCream: 'Ice cream',
  cake: 'Cake',
  beer: 'Beer',
  wine: 'Wine',
  cocktail: 'Cocktail',
  hotel: 'Hotel',
  airport: 'Airport',
  train: 'Train',
  car: 'Car',
  boat: 'Boat',
  viewpoint: 'Viewpoint',
  park: 'Park',
  mountain: 'Mountain',
  camping: 'Camping',
  beach: 'Beach',
  cycling: 'Cycling',
  hiking: 'Hiking',
  shop: 'Shop',
  market: 'Market',
  museum: 'Museum',
  books: 'Books',
  music: 'Music',
  art: 'Art',
  health: 'Health',
  fuel: 'Fuel',
  parking: 'Parking',
  bank: 'Bank',
  school: 'School',
  repair: 'Repair',
} as const;

export type MarkerIconId = keyof typeof MARKER_ICON_LABELS;

export interface MarkerIconGroup {
  label: string;
  iconIds: MarkerIconId[];
}

export const MARKER_ICON_GROUPS: MarkerIconGroup[] = [
  {
    label: 'General',
    iconIds: [
      'pin',
      'star',
      'heart',
      'flag',
      'home',
      'work',
      'people',
      'check',
      'warning',
      'idea',
      'bookmark',
      'event',
    ],
  },
  {
    label: 'Food and drink',
    iconIds: [
      'restaurant',
      'coffee',
      'bakery',
      'pizza',
      'noodles',
      'sandwich',
      'seafood',
      'iceCream',
      'cake',
      'beer',
      'wine',
      'cocktail',
    ],
  },
  {
    label: 'Travel',
    iconIds: ['hotel', 'airport', 'train', 'car', 'boat', 'viewpoint'],
  },
  {
    label: 'Outdoors',
    iconIds: ['park', 'mountain', 'camping', 'beach', 'cycling', 'hiking'],
  },
  {
    label: 'Shopping and culture',
    iconIds: ['shop', 'market', 'museum', 'books', 'music', 'art'],
  },
  {
    label: 'Services',
    iconIds: ['health', 'fuel', 'parking', 'bank', 'school', 'repair'],
  },
];

export const MARKER_ICON_IDS = MARKER_ICON_GROUPS.flatMap(
  group => group.iconIds,
);

export const DEFAULT_MARKER_ICON_ID: MarkerIconId = 'pin';
