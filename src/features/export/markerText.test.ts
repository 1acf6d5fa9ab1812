import {parseCoordinateInput} from '@/models/coordinateInput';

import {buildMarkerFields} from '../../../test/fields';
import {formatMarkerText} from './markerText';

const MARKER = buildMarkerFields({
  note: 'Door code 1234',
  phone: '555 0142',
  website: 'https://example.org',
});

it('lists the title, position, map link and contact details, without the note', () => {
  expect(formatMarkerText(MARKER).split('\n')).toEqual([
    'Corner Roastery',
    '35.68124, 139.76713',
    'https://www.google.com/maps/search/?api=1&query=35.68124%2C139.76713',
    '555 0142',
    'https://example.org',
  ]);
});

it('gives the position when pasted into the app', () => {
  expect(parseCoordinateInput(formatMarkerText(MARKER))).toMatchObject({
    coordinate: {latitude: 35.68124, longitude: 139.76713},
  });
});
