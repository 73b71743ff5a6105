import { describe, expect, test } from 'vitest';
import {
  formatNationalId,
  formatPhone,
  parseAccountNumber,
  parseAmount,
  parseContact,
  parseDate,
  parseEmail,
  parseNationalId,
  parseNumber,
  parsePhone,
} from '..';

const outcome = (parsed) => (parsed.ok ? String(parsed.value) : parsed.refusal.code);

test.each([
  ['1,000', '1000'],
  ['๑๐๐', '100'],
  [' 20.50 ', '20.5'],
  ['๑,๒๓๔.๕', '1234.5'],
  ['１００', '100'],
  ['฿ 500', '500'],
  ['1,000 บาท', '1000'],
  ['1000.-', '1000'],
  ['20.50 Baht', '20.5'],
  ['.5', '0.5'],
  ['20.', '20'],
  ['0.00000001', '0.00000001'],
  ['1,2,3', 'ambiguous_comma'],
  ['20,50', 'ambiguous_comma'],
  ['0,500', 'ambiguous_comma'],
  ['1.000,50', 'ambiguous_comma'],
  ['1e9', 'invalid_number'],
  ['1 00', 'invalid_number'],
  ['10²', 'invalid_number'],
  ['Infinity', 'invalid_number'],
  ['.', 'invalid_number'],
  ['9'.repeat(5000), 'invalid_number'],
  ['1000000000000', 'number_too_large'],
  ['0', 'not_positive'],
  ['−5', 'not_positive'],
  ['0.000000001', 'too_many_decimals'],
  ['  ', 'required'],
])('the number %j reads as %s', (typed, expected) => {
  expect(outcome(parseNumber(typed))).toBe(expected);
});

test('an amount stops at the satang, though trailing zeros do no harm', () => {
  expect(outcome(parseAmount('10.005'))).toBe('too_many_decimals');
  expect(outcome(parseAmount('10.5000'))).toBe('10.5');
});

describe('phone numbers', () => {
  test.each([
    '081-234-5678',
    '+66 81 234 5678',
    '๐๘๑๒๓๔๕๖๗๘',
    '+66 (0)81 234 5678',
    '66812345678',
    '0066812345678',
    '\u202a081\u2011234\u20115678\u202c',
  ])('%j is the same account', (typed) => {
    expect(outcome(parsePhone(typed))).toBe('+66812345678');
  });

  test('a number that starts 066 is not taken for a country code', () => {
    expect(outcome(parsePhone('066-123-4567'))).toBe('+66661234567');
  });

  test.each(['021234567', '081234567', '08123456789', '+1 415 555 0100'])(
    '%j is refused',
    (typed) => {
      expect(outcome(parsePhone(typed))).toBe('invalid_phone');
    },
  );

  test('is shown the way Thais write it', () => {
    expect(formatPhone('+66812345678')).toBe('081-234-5678');
  });
});

test.each([
  [' Name.Two+x@Example.CO.TH ', 'name.two+x@example.co.th'],
  ['name@example', 'invalid_email'],
  ['a..b@example.com', 'invalid_email'],
  ['a@example.com\r\nBcc: b@example.com', 'invalid_email'],
])('the e-mail %j reads as %s', (typed, expected) => {
  expect(outcome(parseEmail(typed))).toBe(expected);
});

test('the sign-in field tells a phone from an e-mail', () => {
  expect(parseContact('081 234 5678').value).toEqual({ kind: 'phone', address: '+66812345678' });
  expect(parseContact('A@b.co').value).toEqual({ kind: 'email', address: 'a@b.co' });
  expect(outcome(parseContact('name'))).toBe('invalid_email');
});

test.each([
  ['1-2345-67890-12-1', '1234567890121'],
  ['๑ ๒๓๔๕ ๖๗๘๙๐ ๑๒ ๑', '1234567890121'],
  ['1234567890122', 'invalid_national_id'],
  ['0000000000001', 'invalid_national_id'],
  ['123456789012', 'national_id_length'],
])('the national ID %j reads as %s', (typed, expected) => {
  expect(outcome(parseNationalId(typed))).toBe(expected);
});

test('a national ID is grouped as on the card', () => {
  expect(formatNationalId('1234567890121')).toBe('1-2345-67890-12-1');
});

test.each([
  ['123-4-56789-0', '004', '1234567890'],
  ['123-4-56789-0', '030', 'invalid_account_number'],
  ['๐๒๐ 123456789', '030', '020123456789'],
  ['123456789x', '004', 'invalid_account_number'],
  ['1234567890', '999', 'unknown_bank'],
])('account %j at bank %s reads as %s', (typed, bank, expected) => {
  expect(outcome(parseAccountNumber(typed, bank))).toBe(expected);
});

test.each([
  ['29/02/2543', '2000-02-29'],
  ['29-2-2000', '2000-02-29'],
  ['๒๙/๐๒/๒๕๔๓', '2000-02-29'],
  ['29022543', '2000-02-29'],
  ['2000-02-29', '2000-02-29'],
  ['29 ก.พ. 2543', '2000-02-29'],
  ['29 กุมภาพันธ์ พ.ศ. 2543', '2000-02-29'],
  ['1 มี.ค.2543', '2000-03-01'],
  ['29 February 2000', '2000-02-29'],
  ['29/02/2544', 'invalid_date'],
  ['31/04/2000', 'invalid_date'],
  ['02/29/2000', 'invalid_date'],
  ['00/01/2000', 'invalid_date'],
  ['29/02/43', 'four_digit_year_required'],
])('the date %j reads as %s', (typed, expected) => {
  expect(outcome(parseDate(typed))).toBe(expected);
});
