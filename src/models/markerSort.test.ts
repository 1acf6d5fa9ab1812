import type {Marker} from './marker';
import {getEffectiveSort, sortMarkers} from './markerSort';

const ORIGIN = {latitude: 0, longitude: 179.9};
const MARKERS = [
  {title: 'Stop 10', longitude: 179, createdAt: '2026-01-02T00:00:00Z'},
  {title: 'stop 2', longitude: -179.9, createdAt: '2026-01-01T00:00:00Z'},
  {title: 'Étoile', longitude: 170, createdAt: '2026-01-03T00:00:00Z'},
].map(fields => ({latitude: 0, ...fields}) as Marker);

it.each([
  ['newest', ORIGIN, ['Étoile', 'Stop 10', 'stop 2']],
  ['name', ORIGIN, ['Étoile', 'stop 2', 'Stop 10']],
  ['distance', ORIGIN, ['stop 2', 'Stop 10', 'Étoile']],
  ['distance', null, ['Étoile', 'Stop 10', 'stop 2']],
] as const)(
  'sorts by %s from the origin %j',
  (sort, origin, expectedTitles) => {
    const markers = sortMarkers(MARKERS, sort, origin);

    expect(markers.map(({title}) => title)).toEqual(expectedTitles);
  },
);

it('reports newest as the effective sort for distance without an origin', () => {
  expect(getEffectiveSort('distance', null)).toBe('newest');
});
