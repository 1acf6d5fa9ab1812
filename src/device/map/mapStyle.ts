import type {MapStyleElement} from 'react-native-maps';

import type {ThemeColors} from '@/theme/colors';

/** A later rule overrides an earlier one. */
export function createMapStyle(colors: ThemeColors): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.mapLand),
    createColorRule('all', 'labels.text.fill', colors.textSecondary),
    createColorRule('all', 'labels.text.stroke', colors.mapLand),
    createColorRule('administrative', 'geometry.stroke', colors.controlBorder),
    createColorRule('landscape.man_made', 'geometry.stroke', colors.divider),
    createColorRule('poi.park', 'geometry', colors.mapPark),
    createColorRule('road', 'geometry.fill', colors.mapRoad),
    createColorRule('road', 'geometry.stroke', colors.divider),
    createColorRule('transit.line', 'geometry', colors.divider),
    createColorRule('water', 'geometry', colors.mapWater),
    createHiddenRule('administrative.land_parcel', 'all'),
    // Google's own icons would be mistaken for the user's markers.
    createHiddenRule('poi', 'labels.icon'),
    createHiddenRule('poi.business', 'all'),
  ];
}

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return {featureType, elementType, stylers: [{color}]};
}

function createHiddenRule(
  featureType: string,
  elementType: string,
): MapStyleElement {
  return {featureType, elementType, stylers: [{visibility: 'off'}]};
}
