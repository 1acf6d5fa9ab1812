// Playwright imports this module in Node, so it must not import an image.

export const LONGEST_MAP_NAME =
  'Every place in Chicago that anyone ever told us not to miss!';
export const ANTIMERIDIAN_MAP_NAME = 'Across the date line';
export const EMPTY_MAP_NAME = 'Someday';

export const LONGEST_MARKER_TITLE =
  'The Original Lakeshore Coffee Roasting Company, Bakery, Reading Room and Rooftop Garden (north door)';
export const CJK_MARKER_TITLE =
  '湖のほとりにある小さな自家焙煎珈琲店と古本屋・芝加哥湖畔咖啡馆・시카고 호숫가 카페';
export const EMOJI_MARKER_TITLE = '☕️🥐 Sunday brunch 👨‍👩‍👧‍👦🇵🇹🎷🌇🚲🍰🌿📚';
export const RIGHT_TO_LEFT_MARKER_TITLE =
  'مقهى البحيرة للقهوة المختصة والحلويات الشرقية في وسط المدينة';
export const UNBROKEN_MARKER_TITLE =
  'Kaffeespezialitätenröstereiverkaufsstellenöffnungszeitenauskunftsschalter';
