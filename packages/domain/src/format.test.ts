import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, formatDate, formatNumber, formatPercent, formatPrice } from './format';

test('formatNumber groups integers as Intl does', () => {
  const property = fc.property(fc.maxSafeInteger(), (value) => {
    expect(formatNumber(value)).toBe(value.toLocaleString('en-US'));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [0.936, '+93.6%'],
  [-0.05, '-5.0%'],
  [-0.0001, '0.0%'],
  [12.345, '+1,234.5%'],
])('a signed ratio of %d reads %s', (ratio, expected) => {
  expect(formatPercent(ratio, { isSigned: true })).toBe(expected);
});

test.each([
  [38_250, 'KR', 'en', '₩38,250'],
  [38_250, 'KR', 'ko', '38,250원'],
  [342.9, 'US', 'ko', '$342.90'],
])('a price of %d in %s reads, in %s, %s', (price, region, language, expected) =>
  expect(formatPrice(price, region, language)).toBe(expected),
);

test.each([
  [14.8e9, 'KRW', 'en', '₩14.8B'],
  [14.8e9, 'KRW', 'ko', '148억'],
  [-21e9, 'KRW', 'en', '-₩21B'],
  [999.7e9, 'KRW', 'en', '₩1T'],
  [523.4e9, 'KRW', 'ko', '5,234억'],
  [2.96e12, 'KRW', 'ko', '2.96조'],
  [100e9, 'USD', 'en', '$100B'],
  [1.2e12, 'USD', 'ko', '1.2조 달러'],
  [5e6, 'CNY', 'en', '5M CNY'],
  [0, 'KRW', 'en', '₩0'],
])('an amount of %d %s reads, in %s, %s', (amount, currency, language, expected) => {
  expect(formatAmount(amount, currency, language)).toBe(expected);
});

test.each([
  ['en', 'numeric', '12/1'],
  ['en', 'weekday', 'Tue, Dec 1'],
  ['en', 'long', 'Dec 1, 2026'],
  ['ko', 'short', '12월 1일'],
  ['ko', 'weekday', '12월 1일 화요일'],
])('2026-12-01 in %s and the %s style reads %s', (language, style, expected) => {
  expect(formatDate('2026-12-01', language, style)).toBe(expected);
});
