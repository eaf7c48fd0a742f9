import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getTier } from './limits';

test('an entitlement gives PRO exactly while the current time is before its expiry', () => {
  const property = fc.property(fc.nat(), fc.integer({ min: -2, max: 2 }), (expiresAt, offset) => {
    expect(getTier({ isPro: true, expiresAt }, expiresAt + offset)).toBe(
      offset < 0 ? 'pro' : 'free',
    );
  });
  fc.assert(property, { seed: 1 });
});

test('an entitlement without an expiry is free', () => {
  expect(getTier({ isPro: true, expiresAt: null }, 0)).toBe('free');
});
