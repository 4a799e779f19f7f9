import { fromMrzBirthDate, fromMrzExpiryDate, parseTypedDate, toMrzDate } from '@/core/mrz/dates';

import { CURRENT_DATE } from './zones';

describe('parseTypedDate', () => {
  test.each([
    '1.2.1990.',
    '01/02/1990',
    '01021990',
    '1. 2. 1990',
    ' 1. 2. 1990. ',
    '1,2,1990',
    '01-02-1990',
    '1 2 1990',
    '1990-02-01',
  ])('reads %j as 1 February 1990', (text) => {
    expect(parseTypedDate(text)).toEqual(new Date(1990, 1, 1));
  });

  test.each(['', '1.2.90', '010290', '1021990', '29.2.2023', '1.13.1990', '0.1.1990', '1.2.0990'])(
    'refuses %j',
    (text) => {
      expect(parseTypedDate(text)).toBeUndefined();
    },
  );
});

describe('MRZ dates', () => {
  test('toMrzDate returns YYMMDD', () => {
    expect(toMrzDate(new Date(2005, 1, 3))).toBe('050203');
  });

  test.each([
    ['350630', new Date(1935, 5, 30)],
    ['000229', new Date(2000, 1, 29)],
    ['270110', new Date(2027, 0, 10)],
    ['270111', new Date(1927, 0, 11)],
  ])('birth date %s is not in the future', (yymmdd, expected) => {
    expect(fromMrzBirthDate(yymmdd, CURRENT_DATE)).toEqual(expected);
  });

  test.each([
    ['660630', new Date(2066, 5, 30)],
    ['250101', new Date(2025, 0, 1)],
    ['950712', new Date(1995, 6, 12)],
  ])('expiry date %s is at most 60 years ahead', (yymmdd, expected) => {
    expect(fromMrzExpiryDate(yymmdd, CURRENT_DATE)).toEqual(expected);
  });
});
