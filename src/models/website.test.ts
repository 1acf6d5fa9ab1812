import * as fc from 'fast-check';

import {getWebsiteUrl, websiteSchema} from './website';

it.each([
  ['example.org', 'https://example.org'],
  ['Example.org:8080/a', 'https://Example.org:8080/a'],
  ['münchen.de', 'https://münchen.de'],
  ['HTTP://EXAMPLE.ORG', 'HTTP://EXAMPLE.ORG'],
  ['\u200e example.org\u00a0\n', 'https://example.org'],
  ['//example.org', 'https://example.org'],
  ['example.org/@user', 'https://example.org/@user'],
  ['example.org/?next=http://a.org', 'https://example.org/?next=http://a.org'],
  ['192.0.2.1:8080', 'https://192.0.2.1:8080'],
  ['http://[2001:db8::1]', 'http://[2001:db8::1]'],
  ['http://intranet', 'http://intranet'],
  [' ', null],
])('stores the website %j as %j', (text, expectedWebsite) => {
  expect(websiteSchema.parse(text)).toBe(expectedWebsite);
});

it.each([
  'not a url',
  'see example.org',
  'abc',
  'abc.',
  '3.14',
  'https://',
  'user@host',
  'user@example.org',
  'https://example.org@example.com',
  'https://https://example.org',
  'http:/example.org',
  'example..org',
  'www,example.org',
  'example.org:99999',
])('rejects the website %j', text => {
  expect(websiteSchema.safeParse(text).error?.issues).toMatchObject([
    {message: 'Enter a web address like example.org.'},
  ]);
});

it.each([
  ['javascript', 'alert(1)'],
  ['JavaScript', '//example.org/%0aalert(1)'],
  ['mailto', 'user@example.org'],
  ['tel', '5550'],
  ['ftp', '//example.org'],
  ['file', '///notes.txt'],
  ['data', 'text/html,a.b'],
  ['com.example.app', '//open'],
])('rejects the scheme %s', (scheme, remainder) => {
  expect(websiteSchema.safeParse(`${scheme}:${remainder}`).success).toBe(false);
});

it('counts the added scheme toward the length limit', () => {
  const text = 'example.org/'.padEnd(1993, 'a');

  expect(websiteSchema.safeParse(text).error?.issues).toMatchObject([
    {message: 'Web addresses can be up to 2,000 characters.'},
  ]);
});

it.each([
  ['https://example.org', 'https://example.org/'],
  ['HTTP://Example.org:8080/A', 'http://example.org:8080/A'],
  ['https://MÜNCHEN.de', 'https://xn--mnchen-3ya.de/'],
  ['https://ｅｘａｍｐｌｅ。ｏｒｇ', 'https://example.org/'],
  [
    'https://example.org/café menu?q=é',
    'https://example.org/caf%C3%A9%20menu?q=%C3%A9',
  ],
  ['https://example.org/a%20b', 'https://example.org/a%20b'],
])('opens %j as %s', (website, expectedUrl) => {
  expect(getWebsiteUrl(website)).toBe(expectedUrl);
});

it('opens a restored website that the editor would reject as stored', () => {
  expect(getWebsiteUrl('https://guest@example.org')).toBe(
    'https://guest@example.org',
  );
});

it('opens every accepted website as an ASCII http(s) URL', () => {
  const fragment = fc.constantFrom(
    'http://',
    'a.org',
    'a.org',
    ...'ü1.:/\\@%?# 。／😀',
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const website = websiteSchema.safeParse(fragments.join('')).data;
      fc.pre(typeof website === 'string');
      expect(getWebsiteUrl(website)).toMatch(/^https?:\/\/[!-~]+$/);
    }),
    {seed: 1, numRuns: 300},
  );
});
