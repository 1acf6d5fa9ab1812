import {readFileSync} from 'node:fs';

import {createGeoUrl, createMapAppLinks, createWebMapUrl} from './mapAppLinks';

const TARGET = {
  title: 'Tom & Co (old) #1',
  latitude: -33.8568,
  longitude: 5e-7,
};

it('keeps the title inside the label of a geo URL', () => {
  expect(createGeoUrl(TARGET)).toBe(
    'geo:0,0?q=-33.8568,0.0000005(Tom%20%26%20Co%20%28old%29%20%231)',
  );
});

it('creates the URL of each iOS map app', () => {
  expect(createMapAppLinks(TARGET).map(({url}) => url)).toEqual([
    'maps://?ll=-33.8568,0.0000005&q=Tom%20%26%20Co%20(old)%20%231',
    'comgooglemaps://?q=-33.8568,0.0000005',
    'waze://?ll=-33.8568,0.0000005&navigate=yes',
    'om://map?v=1&ll=-33.8568,0.0000005&n=Tom%20%26%20Co%20(old)%20%231',
    'osmandmaps://?lat=-33.8568&lon=0.0000005&z=16&title=Tom%20%26%20Co%20(old)%20%231',
  ]);
});

it.each(createMapAppLinks(TARGET))(
  'declares the scheme of $appName in Info.plist',
  ({url}) => {
    const [scheme] = url.split(':');

    expect(readFileSync('ios/Pinfolio/Info.plist', 'utf8')).toContain(
      `<string>${scheme}</string>`,
    );
  },
);

it('creates a URL for the browser', () => {
  expect(createWebMapUrl(TARGET)).toBe(
    'https://www.google.com/maps/search/?api=1&query=-33.8568%2C0.0000005',
  );
});
