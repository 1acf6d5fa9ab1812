import {isRelockDue, maskEmail} from './lock';

it.each([
  {wallTimeMs: 59_999, monotonicTimeMs: 59_999, expected: false},
  {wallTimeMs: 60_000, monotonicTimeMs: 0, expected: true},
  {wallTimeMs: 0, monotonicTimeMs: 60_000, expected: true},
  {wallTimeMs: -1, monotonicTimeMs: 1000, expected: true},
])(
  'isRelockDue is $expected after $wallTimeMs ms of wall time and $monotonicTimeMs ms of monotonic time',
  ({expected, ...foregroundTime}) => {
    expect(
      isRelockDue({wallTimeMs: 0, monotonicTimeMs: 0}, foregroundTime),
    ).toBe(expected);
  },
);

it.each([
  ['anna@example.org', 'a•••@example.org'],
  ['a@example.org', 'a•••@example.org'],
  ['𠮷田@example.jp', '𠮷•••@example.jp'],
])('masks %s as %s', (email, expected) => {
  expect(maskEmail(email)).toBe(expected);
});
