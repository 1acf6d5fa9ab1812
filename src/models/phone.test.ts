import {getPhoneUrl, phoneSchema} from './phone';

it.each([
  ['+1 (312) 555-0100', '+1 (312) 555-0100'],
  ['\u202a+1 312 555 0100\u202c', '+1 312 555 0100'],
  ['\u200e\u2066555 0100\u2069', '555 0100'],
  ['＋８１（３）１２３４－５６７８', '+81(3)1234-5678'],
  ['０３ー１２３４', '03-1234'],
  ['01\u00a023\u202f45', '01 23 45'],
  ['1\u20112\u20133\u20144\u22125', '1-2-3-4-5'],
  ['٠١٢ ۳۴۵ ६७८', '012 345 678'],
  ['1'.repeat(30), '1'.repeat(30)],
  ['  ', null],
])('reads the phone number %j as %j', (text, expectedPhone) => {
  expect(phoneSchema.parse(text)).toBe(expectedPhone);
});

it.each(['abc', '()', '+', '- -', '555 0100 ext 2', '*#06#'])(
  'rejects the phone number %j',
  text => {
    expect(phoneSchema.safeParse(text).error?.issues).toMatchObject([
      {message: 'Use only digits, spaces and + - ( ).'},
    ]);
  },
);

it('rejects a phone number of 31 characters', () => {
  expect(phoneSchema.safeParse('1'.repeat(31)).error?.issues).toMatchObject([
    {message: 'Phone numbers can be up to 30 characters.'},
  ]);
});

it.each([
  ['+1 (312) 555-0100', 'tel:+13125550100'],
  ['(03) 1234-5678', 'tel:0312345678'],
  ['(+351) 21 000 0000', 'tel:+351210000000'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('dials %j as %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});
