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
