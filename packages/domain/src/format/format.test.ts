import { expect, test } from 'vitest';
import {
  formatCompact,
  formatDate,
  formatDateTime,
  formatMoney,
  formatNumericDate,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatRate,
  formatTime,
  formatWeekdayTime,
} from '..';

test('money is grouped, rounded half up, and never shows a negative zero', () => {
  expect(formatMoney('1234567.005', 'THB')).toBe('฿1,234,567.01');
  expect(formatMoney('-3.2', 'USD')).toBe('-$3.20');
  expect(formatMoney('50', 'HKD', { signed: true })).toBe('+HK$50.00');
  expect(formatMoney('-0.004', 'THB', { signed: true })).toBe('฿0.00');
  expect(formatMoney('90071992547409931.01', 'THB')).toBe('฿90,071,992,547,409,931.01');
});

test('prices keep their places and quantities drop their zeros', () => {
  expect(['20', '20.5', '12.3457', '20.066666'].map((price) => formatPrice(price))).toEqual([
    '20.00',
    '20.50',
    '12.3457',
    '20.0667',
  ]);
  expect(['1200.00', '0.00000001'].map((units) => formatQuantity(units))).toEqual([
    '1,200',
    '0.00000001',
  ]);
});

test('percentages, rates and volumes', () => {
  expect(formatPercent('2.5', { signed: true })).toBe('+2.50%');
  expect(formatRate('0.0000749')).toBe('0.00749%');
  expect(['950', '12540', '999999', '3421000000'].map(formatCompact)).toEqual([
    '950',
    '12.5K',
    '1M',
    '3.42B',
  ]);
});

test('a leap day shows its Buddhist year in Thai only', () => {
  expect(formatDate('2000-02-29', 'th')).toBe('29 ก.พ. 2543');
  expect(formatDate('2000-02-29', 'en')).toBe('29 Feb 2000');
  expect(formatNumericDate('2000-02-29', 'th')).toBe('29/02/2543');
});

test('instants show in Bangkok time, wherever the phone is', () => {
  expect(formatDateTime('2026-12-31T17:05:09Z', 'th')).toBe('1 ม.ค. 2570 00:05 น.');
  expect(formatTime('2026-12-31T17:05:09Z', { seconds: true })).toBe('00:05:09');
  expect(formatWeekdayTime('2027-01-07T02:30:00Z', 'en')).toBe('Thu 7 Jan 09:30');
});
