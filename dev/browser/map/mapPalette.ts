import {DARK_COLORS, LIGHT_COLORS} from '@/theme/colors';

export const LIGHT_MAP_PALETTE = {
  land: LIGHT_COLORS.mapLand,
  water: LIGHT_COLORS.mapWater,
  park: LIGHT_COLORS.mapPark,
  road: LIGHT_COLORS.mapRoad,
  majorRoad: LIGHT_COLORS.mapRoad,
  roadCasing: '#DDE0E6',
  motorway: '#FBEBC6',
  motorwayCasing: '#EBD5A4',
  railway: '#D5D8DF',
  campus: '#EAE9EE',
  sand: '#F5EFDA',
  grid: '#5B6B8514',
  border: '#C3C5CC',
  districtLabel: '#7C808D',
  roadLabel: LIGHT_COLORS.textTertiary,
  cityLabel: LIGHT_COLORS.textSecondary,
  parkLabel: '#47805A',
  waterLabel: '#5585C2',
};

export type MapPalette = typeof LIGHT_MAP_PALETTE;

export const DARK_MAP_PALETTE: MapPalette = {
  land: DARK_COLORS.mapLand,
  water: DARK_COLORS.mapWater,
  park: DARK_COLORS.mapPark,
  road: DARK_COLORS.mapRoad,
  majorRoad: '#33363F',
  roadCasing: '#131418',
  motorway: '#474B57',
  motorwayCasing: '#131418',
  railway: '#2B2D35',
  campus: '#1C1E24',
  sand: '#26251F',
  grid: '#A0B0CC0F',
  border: '#4A4D57',
  districtLabel: '#8A8D9A',
  roadLabel: DARK_COLORS.textTertiary,
  cityLabel: DARK_COLORS.textSecondary,
  parkLabel: '#6BA37E',
  waterLabel: '#5783B8',
};

/** The preview has no imagery or relief, so these two map types are tints. */
export const SATELLITE_MAP_PALETTE: MapPalette = {
  ...DARK_MAP_PALETTE,
  land: '#4A4F45',
  water: '#16343F',
  park: '#2F4A2A',
  road: '#73756F',
  majorRoad: '#8C8D86',
  roadCasing: '#383C35',
  motorway: '#A8A08A',
  campus: '#57574C',
  sand: '#9C9270',
  districtLabel: '#F2F2F5',
  roadLabel: '#F2F2F5',
  cityLabel: '#FFFFFF',
  parkLabel: '#BFE3B4',
  waterLabel: '#A9CFE8',
};

export const TERRAIN_MAP_PALETTE: MapPalette = {
  ...LIGHT_MAP_PALETTE,
  land: '#E6E8D3',
  water: '#A9CFE3',
  park: '#BBD8A6',
  roadCasing: '#CFD0B8',
  campus: '#E0DCC4',
};
