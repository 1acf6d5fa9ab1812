import {tagSchema} from './tagForm';

it('normalizes spacing and drops a trailing separator', () => {
  expect(tagSchema.parse('  street   food, ')).toBe('street food');
});

it.each([
  [' ', 'Enter a tag.'],
  ['food, work', 'Enter one tag, without commas or semicolons.'],
  ['a'.repeat(31), 'Tags can be up to 30 characters.'],
])('rejects %j', (text, expectedMessage) => {
  expect(tagSchema.safeParse(text).error?.issues).toMatchObject([
    {message: expectedMessage},
  ]);
});
