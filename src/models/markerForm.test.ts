import {type MarkerFormValues, markerFormSchema} from './markerForm';

const VALUES: MarkerFormValues = {
  title: ' Corner Roastery ',
  note: '',
  phone: '',
  website: '',
  coordinate: {latitude: 1, longitude: 2},
  iconId: 'coffee',
  iconColour: '#1A6FE0',
  tags: [],
  pendingTagText: '',
  images: [],
};
const TWENTY_TAGS = [...'abcdefghijklmnopqrst'];

it('requires only a title', () => {
  expect(markerFormSchema.parse(VALUES)).toEqual({
    title: 'Corner Roastery',
    note: '',
    phone: null,
    website: null,
    latitude: 1,
    longitude: 2,
    iconId: 'coffee',
    iconColour: '#1A6FE0',
    tags: [],
    images: [],
  });
});

it('saves the text left in the tag field', () => {
  const {tags} = markerFormSchema.parse({
    ...VALUES,
    tags: ['Food'],
    pendingTagText: 'food; quiet ',
  });

  expect(tags).toEqual(['Food', 'quiet']);
});

it('does not count a repeated tag toward the limit', () => {
  const {tags} = markerFormSchema.parse({
    ...VALUES,
    tags: TWENTY_TAGS,
    pendingTagText: 'A',
  });

  expect(tags).toEqual(TWENTY_TAGS);
});

it.each([
  ['title', 100],
  ['note', 5000],
  ['pendingTagText', 30],
])('accepts a %s of %i emoji', (field, length) => {
  const result = markerFormSchema.safeParse({
    ...VALUES,
    [field]: '😀'.repeat(length),
  });

  expect(result.success).toBe(true);
});

it.each([
  ['title', 'Enter a title.', '\0 '],
  ['title', 'Titles can be up to 100 characters.', 'a'.repeat(101)],
  ['note', 'Notes can be up to 5,000 characters.', 'a'.repeat(5001)],
  ['pendingTagText', 'Tags can be up to 30 characters.', 'a'.repeat(31)],
  ['pendingTagText', 'A marker can have up to 20 tags.', `${TWENTY_TAGS},u`],
  ['images', 'A marker can have up to 100 photos.', Array(101).fill({})],
])('reports on %s: %s', (field, message, value) => {
  const {error} = markerFormSchema.safeParse({...VALUES, [field]: value});

  expect(error?.issues).toMatchObject([{path: [field], message}]);
});

it('reports every invalid field in one pass', () => {
  const {error} = markerFormSchema.safeParse({
    ...VALUES,
    title: '',
    phone: 'abc',
    website: 'not a url',
    coordinate: {latitude: 91, longitude: 0},
    pendingTagText: 'a'.repeat(31),
  });

  expect(error?.issues.map(issue => issue.path[0])).toEqual([
    'title',
    'phone',
    'website',
    'coordinate',
    'pendingTagText',
  ]);
});
