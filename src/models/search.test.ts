import {buildMarkerFields} from '../../test/fields';
import type {Marker} from './marker';
import {filterMarkers, matchesSearchText} from './search';

describe('matchesSearchText', () => {
  it.each([
    ['krah', 'Krähenfuß'],
    ['fuss', 'Krähenfuß'],
    ['STRAẞE', 'Strasse'],
    ['café', 'Cafe\u0301'],
    ['автово', 'АВТОВО'],
    ['елка', 'Ёлка'],
    ['замок', 'за\u0301мок'],
    ['原点', '大地原点'],
    ['istanbul', 'İSTANBUL'],
    ['KADIKOY', 'Kadıköy'],
    ['οδος', 'ΟΔΌΣ'],
    ['ΚΟΣ', 'κόσμος'],
    ['pho da nang', 'Phở Đà Nẵng'],
    ['tromso', 'TROMSØ'],
    ['lodz', 'Łódź'],
    ['aero', 'Ærø'],
    ['coeur', 'Sacré-Cœur'],
    ['thingvellir', 'Þingvellir'],
    ['ﾊﾟﾝ', 'パン屋'],
    ['パン', 'ﾊﾟﾝ'],
    ['ＣＡＦＥ　２４', 'cafe 24'],
    ['서울', '서울역'.normalize('NFD')],
    ['ข้าว', 'ร้านข้าวมันไก่'],
    ['किला', 'लाल किला'],
    ['مسجد', 'مَسْجِد'],
    ['احمد', 'أحمد'],
    ['\u06a9\u06cc\u0634', '\u0643\u064a\u0634'],
    ['שלום', 'שָׁלוֹם'],
    ["joe's", 'Joe’s'],
    ['joe’s', "Joe's"],
    ['9-5', 'Open 9–5'],
    ['wi-fi', 'Wi\u2011Fi'],
    [' old  town ', 'Old\u00a0Town'],
    ['bahnhof', 'Bahn\u00adhof'],
    ['❤️', '❤'],
    ['50%', '50% off'],
    ['', 'anything'],
  ])('finds %j in %j', (searchText, text) => {
    expect(matchesSearchText(text, searchText)).toBe(true);
  });

  it.each([
    ['パン', 'バン'],
    ['ハ', 'バ'],
    ['하', '한'],
    ['мои', 'мой'],
    ['Киів', 'Київ'],
    ['ขาว', 'ข้าว'],
    ['कल', 'कुल'],
  ])(
    'keeps %j apart from %j, whose mark makes a different letter',
    (searchText, text) => {
      expect(matchesSearchText(text, searchText)).toBe(false);
    },
  );

  it.each(['%', '_', 'a_c', '.*', '[a]', '\\'])(
    'treats %j as ordinary characters',
    searchText => {
      expect(matchesSearchText('abc', searchText)).toBe(false);
    },
  );
});

describe('filterMarkers', () => {
  const markers = [
    buildMarker({title: 'Bakery', note: 'Sourdough', tags: ['Food']}),
    buildMarker({
      title: 'Canteen',
      note: 'Third floor',
      tags: ['food', 'Work'],
    }),
    buildMarker({title: 'Office', note: 'First floor', tags: ['work']}),
  ];

  it.each([
    [
      'keeps every marker for an empty filter',
      '',
      [],
      ['Bakery', 'Canteen', 'Office'],
    ],
    ['searches titles', 'bak', [], ['Bakery']],
    ['searches notes', 'dough', [], ['Bakery']],
    ['searches tags', 'wor', [], ['Canteen', 'Office']],
    ['requires every selected tag', '', ['food', 'work'], ['Canteen']],
    ['requires both the tag and the text', 'floor', ['food'], ['Canteen']],
    ['matches a selected tag whole', '', ['foo'], []],
    ['does not match across two fields', 'food work', [], []],
  ])('%s', (_name, searchText, tagNames, expectedTitles) => {
    const matches = filterMarkers(markers, {searchText, tagNames});

    expect(matches.map(marker => marker.title)).toEqual(expectedTitles);
  });
});

function buildMarker(fields: Pick<Marker, 'title' | 'note' | 'tags'>): Marker {
  return {
    ...buildMarkerFields(fields),
    id: fields.title,
    mapId: 'map',
    imageCount: 0,
    coverImagePath: null,
    createdAt: '2026-05-01T12:00:00.000Z',
    updatedAt: '2026-05-01T12:00:00.000Z',
  };
}
