import {mapBookFormSchema} from './mapBookForm';

const VALUES = {name: ' Tokyo coffee ', purpose: ' ', colour: '#1A6FE0'};

it('trims the name and stores a blank purpose as null', () => {
  expect(mapBookFormSchema.parse(VALUES)).toEqual({
    name: 'Tokyo coffee',
    purpose: null,
    colour: '#1A6FE0',
  });
});

it('counts lengths in code points', () => {
  const values = {...VALUES, name: '😀'.repeat(60), purpose: '😀'.repeat(200)};

  expect(mapBookFormSchema.parse(values)).toEqual(values);
});

it.each([
  ['name', 'Enter a name.', ' \u200b'],
  ['name', 'Names can be up to 60 characters.', 'a'.repeat(61)],
  ['purpose', 'The purpose can be up to 200 characters.', 'a'.repeat(201)],
  ['colour', 'Choose a colour.', 'blue'],
])('reports on %s: %s', (field, message, value) => {
  const {error} = mapBookFormSchema.safeParse({...VALUES, [field]: value});

  expect(error?.issues).toMatchObject([{path: [field], message}]);
});
