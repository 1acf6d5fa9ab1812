import * as fc from 'fast-check';

import {formatCoordinate} from '../coordinate';
import {createGeoUrl, createWebMapUrl} from '../mapAppLinks';
import {parseCoordinateInput} from './parseCoordinateInput';

const GOOGLE = 'https://www.google.com/maps';

function expectPosition(
  text: string,
  latitude: number,
  longitude: number,
  title: string | null = null,
) {
  expect(parseCoordinateInput(text)).toEqual({
    kind: 'position',
    coordinate: {
      latitude: expect.closeTo(latitude, 4),
      longitude: expect.closeTo(longitude, 4),
    },
    title,
  });
}

describe('coordinates', () => {
  it.each([
    '48.8584, 2.2945',
    '48.8584,2.2945',
    ' 48.8584\t2.2945\n',
    '48,8584, 2,2945',
    '48,8584,2,2945',
    '48,8584 2,2945',
    '48,8584; 2,2945',
    '(48.8584, +2.2945)',
    '48.8584° N, 2.2945° E',
    '48.8584N2.2945E',
    '"48.8584, 2.2945"',
    'Coordinates: 48.8584, 2.2945',
    'GPS: N 48° 51.504 E 002° 17.670',
    'Meet here\n48.8584, 2.2945\nat 7',
    '48°51′30.2″N 2°17′40.2″E\ufeff / \ufeff48.8584°N 2.2945°E',
    'n48.8584 e2.2945',
    '2.2945E 48.8584N',
    'lng: 2.2945, lat: 48.8584',
    '４８．８５８４，２．２９４５',
    'N 48° 51.504 E 002° 17.670',
    '48 51 30.2 N 2 17 40.2 E',
    '48º51′30,2″N, 2º17’40,2”E',
    `48°51'30.2'' 2°17'40.2''`,
  ])('reads %j', text => {
    expectPosition(text, 48.8584, 2.2945);
  });

  it.each([
    [`33°51'24.5"S 151°12'55.1"E`, -33.85681, 151.21531],
    ['−34.6037, −58.3816', -34.6037, -58.3816],
    [`-0°30', -78°30'`, -0.5, -78.5],
    ['51.4779, 0', 51.4779, 0],
    ['23N 26W', 23, -26],
    ['8FW4V75V+8Q', 48.85831, 2.29444],
    ['8fw4v75v+8q', 48.85831, 2.29444],
  ])('reads %j as %d, %d', (text, latitude, longitude) => {
    expectPosition(text, latitude, longitude);
  });
});

describe('map links', () => {
  it('prefers the marker of a Google link to its viewport center', () => {
    expectPosition(
      `${GOOGLE}/place/Caf%C3%A9+Sol/@40.1,-3.1,14z/data=!3d40.4155!4d-3.7074`,
      40.4155,
      -3.7074,
      'Café Sol',
    );
  });

  it.each([
    'geo:40.5,-3.5',
    'GEO:40.5,-3.5,600;u=30?z=12',
    `${GOOGLE}/@40.5,-3.5,14z`,
    `${GOOGLE}/search/?api=1&query=40.5%2C-3.5`,
    `${GOOGLE}/search/40.5,+-3.5/@1,2,3z`,
    `${GOOGLE}/search/pizza/@40.5,-3.5,14z`,
    `${GOOGLE}/place/40%C2%B030'00.0%22N+3%C2%B030'00.0%22W/@1,2,3z`,
    `${GOOGLE}/dir/1,2/40.5,-3.5/@5,6,7z`,
    `${GOOGLE}/dir/?api=1&origin=1,2&destination=40.5,-3.5`,
    'maps.google.co.uk/?q=loc:40.5,-3.5&ll=1,2',
    'https://maps.google.com/?q=loc:40.5+-3.5',
    'https://maps.google.com/?z=1&amp;q=40.5,-3.5',
    `${GOOGLE}?layer=c&cbll=40.5,-3.5&ll=1,2`,
    '[The mill](https://maps.google.com/?q=40.5,-3.5)',
    'here:https://maps.google.com/?q=40.5,-3.5',
    'https://maps.apple.com/?daddr=40.5,-3.5&ll=1,2',
    'https://beta.maps.apple.com/?ll=40.5,-3.5',
    'maps:?ll=40.5,-3.5',
    'https://www.openstreetmap.org/directions?route=1%2C2%3B40.5%2C-3.5#map=9/5/6',
    'https://www.openstreetmap.org/directions?from=&to=40.5%2C-3.5#map=9/5/6',
    'https://www.openstreetmap.org/?mlat=40.5&mlon=-3.5#map=9/1/2',
    'https://www.openstreetmap.org/#map=17/40.5/-3.5&layers=C',
    'https://waze.com/ul?ll=40.5%2C-3.5&navigate=yes',
    'https://www.waze.com/live-map/directions?to=ll.40.5%2C-3.5',
    'Meet at 7 (see https://example.org):\n<https://maps.apple.com/?ll=40.5,-3.5>.',
  ])('reads %j', text => {
    expectPosition(text, 40.5, -3.5);
  });

  it.each([
    'geo:0,0?q=40.5,-3.5(Old Mill)',
    'geo:40.5,-3.5?q=Old+Mill',
    `${GOOGLE}/place/Old+Mill/data=!3d1!4d2!3m5!3d40.5!4d-3.5?entry=ttu`,
    `${GOOGLE}/dir/Home/Old+Mill/@5,6,7z/data=!1d2!2d1!1d-3.5!2d40.5`,
    'https://maps.google.com/?q=Old+Mill@40.5,-3.5',
    'https://maps.apple.com/?q=Old%20Mill&ll=40.5,-3.5',
    'https://maps.apple.com/place?coordinate=40.5,-3.5&name=Old%20Mill',
  ])('reads the title in %j', text => {
    expectPosition(text, 40.5, -3.5, 'Old Mill');
  });

  it.each([
    ['https://waze.com/ul/hu4pruydqqvj', 57.64911, 10.40744],
    ['https://osm.org/go/0EEQjE--', 51.5111, 0.0556],
    [`${GOOGLE}/place/8FW4V75V+8Q`, 48.85831, 2.29444],
    ['https://plus.codes/8FW4V75V+8Q', 48.85831, 2.29444],
  ])('decodes the code in %s', (text, latitude, longitude) => {
    expectPosition(text, latitude, longitude);
  });

  it.each([
    'https://maps.app.goo.gl/Ab12',
    'Café Sol\nmaps.app.goo.gl/Ab12',
    'https://goo.gl/maps/Ab12',
    'https://maps.apple/p/Ab12',
  ])('identifies the short link %j', text => {
    expect(parseCoordinateInput(text)).toEqual({kind: 'shortLink'});
  });

  it.each([
    'geo:0,0?q=1+High+Street',
    'geo:95,2',
    'https://maps.google.com/?cid=123',
    'https://maps.google.com/?q=24+7',
    `${GOOGLE}/place/100%+Pizza/data=!4m2!3m1!1s0x1:0x2`,
    `${GOOGLE}/dir/Home/Work/@5,6,7z`,
    `${GOOGLE}/dir/Home/Work/data=!1m5!1m1!1s0x1:0x2!2m2!1d2.1!2d48.1!1m1!4e1`,
    'https://www.openstreetmap.org/directions?to=Paris#map=9/5/6',
    'https://maps.apple.com/?q=pizza&sll=1,2',
    'https://www.openstreetmap.org/node/1',
  ])('finds no position in %s', text => {
    expect(parseCoordinateInput(text)).toEqual({kind: 'linkWithoutPosition'});
  });
});

it.each([
  '',
  '24 7',
  '24/7',
  '24, 7',
  'route 66',
  '7-11',
  '48.8584',
  '48,85',
  '1 2 3 4',
  '10:30 11:45',
  '12.05.2026',
  '4.5 5',
  '1,2,3',
  '2.5 km',
  'N1 E2',
  '5 E 42nd',
  '+44 20 7946 0000',
  '91.5, 2.5',
  '48.5, 181.5',
  '48°N 2°S',
  '-48.5N 2.5E',
  `48°61'N 2°10'E`,
  'V75V+8Q Paris',
  'https://example.org/?q=1.5,2.5',
  'https://maps.google.com.example.org/?q=1,2',
])('does not take %j for a position', text => {
  expect(parseCoordinateInput(text)).toEqual({kind: 'notPosition'});
});

describe('properties', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...`019.,-+°'"NSEW %@/()?&#`,
      'geo:',
      `${GOOGLE}/place/`,
      'osm.org/go/',
      'waze://',
      'maps://',
      '?q=',
      '!3d',
      '!4d',
      '\ud83d',
    ),
    fc.string({unit: 'binary', maxLength: 3}),
  );

  it('never throws for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({unit: fragment, maxLength: 30}), text => {
        expect(() => parseCoordinateInput(text)).not.toThrow();
      }),
      {seed: 6, numRuns: 2000},
    );
  });

  it('terminates for long repetitive text', () => {
    const prefix = fc.constantFrom('', 'geo:0,0?q=', `${GOOGLE}/place/`);
    fc.assert(
      fc.property(
        prefix,
        fc.string({unit: fragment, maxLength: 3}),
        fc.constantFrom(30, 1000),
        (start, unit, count) => {
          expect(() =>
            parseCoordinateInput(`${start}${unit.repeat(count)}x`),
          ).not.toThrow();
        },
      ),
      {seed: 6},
    );
  });

  it.each([formatCoordinate, createWebMapUrl, createGeoUrl])(
    'reads any position that %p writes',
    format => {
      const createDegrees = (max: number) =>
        fc.double({min: -max, max, noNaN: true});
      fc.assert(
        fc.property(
          createDegrees(90),
          createDegrees(180),
          (latitude, longitude) => {
            expectPosition(
              format({latitude, longitude, title: ''}),
              latitude,
              longitude,
            );
          },
        ),
        {seed: 6},
      );
    },
  );
});
