import {createImportedMarker} from './createImportedMarker';
import type {SourceItem} from './sourceFile';

const COORDINATE = {latitude: 48.8584, longitude: 2.2945};

function convertItem(fields: Partial<SourceItem>) {
  return createImportedMarker(
    {position: [COORDINATE], title: 'A', ...fields},
    COORDINATE,
    '#1A6FE0',
    'doc.kml',
  );
}

it.each([
  [undefined, '48.85840, 2.29450'],
  ['1 High Street', '1 High Street'],
])('titles an unnamed point whose address is %s', (address, title) => {
  expect(convertItem({title: ' ', address})).toMatchObject({
    title,
    adjustments: [{kind: 'titleGenerated'}],
  });
});

it('truncates a title by code points and keeps it whole in the note', () => {
  const title = '🍕'.repeat(101);

  expect(convertItem({title})).toMatchObject({
    title: `${'🍕'.repeat(99)}…`,
    note: `Title: ${title}`,
    adjustments: [{kind: 'truncated', field: 'title'}],
  });
});

it('truncates and reports a long note', () => {
  expect(convertItem({note: 'n'.repeat(5001)})).toMatchObject({
    note: `${'n'.repeat(4999)}…`,
    adjustments: [{kind: 'truncated', field: 'note'}],
  });
});

it.each([
  ['phone', 'ask inside', 'Cosy\nPhone: ask inside'],
  ['website', 'ftp://example.org', 'Cosy\nWebsite: ftp://example.org'],
])('moves an invalid %s to the note', (field, value, note) => {
  expect(convertItem({note: 'Cosy', [field]: value})).toMatchObject({
    [field]: null,
    note,
    adjustments: [{kind: 'movedToNote', field}],
  });
});

it('keeps a moved value when the note is full', () => {
  const marker = convertItem({note: 'n'.repeat(5000), phone: 'abc'});

  expect(marker.note).toBe(`${'n'.repeat(4988)}…\nPhone: abc`);
});

it('splits tags and merges those that differ only in case', () => {
  expect(convertItem({tags: ['Food; bars', 'food']}).tags).toEqual([
    'Food',
    'bars',
  ]);
});

it('truncates and reports a long tag', () => {
  expect(convertItem({tags: ['t'.repeat(31)]})).toMatchObject({
    tags: [`${'t'.repeat(29)}…`],
    adjustments: [{kind: 'truncated', field: 'tags'}],
  });
});

it('moves tags past the twentieth to the note', () => {
  const tags = Array.from({length: 22}, (_, index) => `t${index + 1}`);

  expect(convertItem({tags})).toMatchObject({
    tags: tags.slice(0, 20),
    note: 'Tags: t21, t22',
    adjustments: [{kind: 'movedToNote', field: 'tags'}],
  });
});

it('moves the URL of a remote image to the note', () => {
  expect(
    convertItem({imageReferences: ['https://example.org/a.jpg']}),
  ).toMatchObject({
    imagePaths: [],
    note: 'https://example.org/a.jpg',
    adjustments: [{kind: 'movedToNote', field: 'images'}],
  });
});

it.each([
  '../a.jpg',
  'images\\..\\..\\a.jpg',
  'file:///a.jpg',
  'data:image/png;base64,AA',
])('drops and reports the image %s', reference => {
  expect(convertItem({imageReferences: [reference]})).toMatchObject({
    imagePaths: [],
    adjustments: [{kind: 'imagesDropped', count: 1}],
  });
});

it('drops and reports images past the hundredth', () => {
  const imageReferences = Array.from(
    {length: 103},
    (_, index) => `${index}.jpg`,
  );

  expect(convertItem({imageReferences})).toMatchObject({
    imagePaths: imageReferences.slice(0, 100),
    adjustments: [{kind: 'imagesDropped', count: 3}],
  });
});
