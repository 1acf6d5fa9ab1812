// Import recognizes the app's own files by these values, so they never change.

export const GPX_CREATOR = 'Pinfolio';

/** Names of the Data elements of a KML Document. */
export const KML_MAP_DATA_NAMES = {
  color: 'pinfolio:color',
  purpose: 'pinfolio:purpose',
};
