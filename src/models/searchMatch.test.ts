import * as fc from 'fast-check';

import {matchesSearchText} from './search';
import {findMarkerMatch, findMatchRange} from './searchMatch';

function getMatchedText(text: string, searchText: string) {
  const range = findMatchRange(text, searchText);
  return range && text.slice(range.start, range.end);
}

describe('findMatchRange', () => {
  it.each([
    ['Krähenfuß Café', 'cafe', 'Café'],
    ['Krähenfuß Café', 'fus', 'fuß'],
    ['Cafe\u0301 Sol', 'cafe', 'Cafe\u0301'],
    ['😀 İSTANBUL', 'istan', 'İSTAN'],
    ['ﾊﾟﾝ ﾊﾝ', 'パン', 'ﾊﾟﾝ'],
    ['open   until\nlate', 'until late', 'until\nlate'],
    ['a 👩‍💻 b', '👩', '👩‍💻'],
    ['Café', 'tea', null],
    ['Café', ' ', null],
  ])('in %j finds %j as %j', (text, searchText, expected) => {
    expect(getMatchedText(text, searchText)).toBe(expected);
  });

  it('returns the first of several matches in a long text', () => {
    const text = `${'fuß '.repeat(1000)}tea and tea`;

    expect(findMatchRange(text, 'tea')).toEqual({start: 4000, end: 4003});
  });

  it('finds a matching range whenever the text matches', () => {
    const unit = fc.constantFrom(...'aeßﬃİ \n\u0301\u200bﾊﾟ한😀´');
    fc.assert(
      fc.property(
        fc.string({unit, maxLength: 400, size: 'max'}),
        fc.string({unit}),
        (before, after) => {
          const text = `${before}Straße${after}`;

          expect(
            matchesSearchText(getMatchedText(text, 'strasse')!, 'strasse'),
          ).toBe(true);
        },
      ),
      {seed: 1},
    );
  });
});

describe('findMarkerMatch', () => {
  const marker = {
    title: 'Corner Roastery',
    tags: ['Quiet', 'roast'],
    note: 'Quiet before nine.\nAsk the owner for a table on the terrace upstairs\nCash only',
  };

  it.each([
    ['roast', {field: 'title', text: 'Corner Roastery', start: 7, end: 12}],
    ['quiet', {field: 'tag', text: 'Quiet', start: 0, end: 5}],
    ['only', {field: 'note', text: 'Cash only', start: 5, end: 9}],
    [
      'terrace',
      {
        field: 'note',
        text: '…a table on the terrace upstairs',
        start: 16,
        end: 23,
      },
    ],
    [
      'upstairs cash',
      {
        field: 'note',
        text: '…on the terrace upstairs Cash only',
        start: 16,
        end: 29,
      },
    ],
    ['teahouse', null],
  ])('describes the match of %j', (searchText, expected) => {
    expect(findMarkerMatch(marker, searchText)).toEqual(expected);
  });

  it('truncates a long line between characters', () => {
    const note = `${'😀'.repeat(50)}tea${'😀'.repeat(200)}`;

    expect(findMarkerMatch({...marker, note}, 'tea')?.text).toBe(
      `…${'😀'.repeat(16)}tea${'😀'.repeat(120)}…`,
    );
  });
});
