import {convertPathToUri, convertUriToPath} from './fileUri';

describe.each([
  ['/cache/a.jpg', 'file:///cache/a.jpg'],
  ['/cache/a b#1?.jpg', 'file:///cache/a%20b%231%3F.jpg'],
  ['/cache/100%é.jpg', 'file:///cache/100%25%C3%A9.jpg'],
])('%s', (path, uri) => {
  it('is encoded as a URI', () => {
    expect(convertPathToUri(path)).toBe(uri);
  });

  it('is decoded from its URI', () => {
    expect(convertUriToPath(uri)).toBe(path);
  });
});

it('rejects a URI with another scheme', () => {
  expect(() => convertUriToPath('content://media/1')).toThrow(
    'Expected a file:// URI, received "content://media/1"',
  );
});
