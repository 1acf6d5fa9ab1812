import * as fc from 'fast-check';

import {
  countCodePoints,
  decodePercentEncoding,
  normalizeMultilineText,
  normalizeSingleLineText,
  truncateText,
} from './text';

it.each([
  ['', 0],
  ['abc', 3],
  ['😀𠮷', 2],
  ['e\u0301', 2],
  ['👨‍👩‍👧', 5],
  ['\ud83d', 1],
])('counts the code points of %j as %i', (text, expectedCount) => {
  expect(countCodePoints(text)).toBe(expectedCount);
});

describe('normalizeMultilineText', () => {
  it.each([
    ['removes NUL and other control characters', 'a\0b\u001b\u007fc', 'abc'],
    ['replaces a lone high surrogate', 'a\ud83db', 'a\ufffdb'],
    ['replaces a lone low surrogate', '😀\ude00', '😀\ufffd'],
    ['converts line breaks to LF', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
    ['keeps blank lines and tabs', 'a\n\n\tb', 'a\n\n\tb'],
    ['keeps joiners and variation selectors', '👨‍👩‍👧 ❤️', '👨‍👩‍👧 ❤️'],
    ['treats invisible text as blank', ' \u200b\u3000\u200e ', ''],
  ])('%s', (_name, text, expectedText) => {
    expect(normalizeMultilineText(text)).toBe(expectedText);
  });

  it('returns text that survives UTF-8 encoding', () => {
    const codeUnit = fc.constantFrom(0, 0x20, 0x61, 0xd83d, 0xde00);
    fc.assert(
      fc.property(fc.array(codeUnit), codeUnits => {
        const text = normalizeMultilineText(String.fromCharCode(...codeUnits));
        expect(Buffer.from(text).toString()).toBe(text);
      }),
      {seed: 1},
    );
  });
});

it('joins pasted lines in single-line text', () => {
  expect(normalizeSingleLineText(' Corner \r\n\tRoastery ')).toBe(
    'Corner Roastery',
  );
});

it.each([
  ['abcd', 'abcd'],
  ['abcde', 'abc…'],
  ['ab cde', 'ab…'],
  ['😀😀😀😀😀', '😀😀😀…'],
])('truncates %j to four code points', (text, expectedText) => {
  expect(truncateText(text, 4)).toBe(expectedText);
});

it.each([
  ['Caf%C3%A9', 'Café'],
  ['100% Pizza', '100% Pizza'],
])('decodes the percent-encoding of %j as %j', (text, expectedText) => {
  expect(decodePercentEncoding(text)).toBe(expectedText);
});
