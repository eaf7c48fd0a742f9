import { expect, test } from 'vitest';
import { isWebUrl } from './links';

test.each(['https://example.com/a?b=c', 'HTTP://example.com'])('%s is a web URL', (url) => {
  expect(isWebUrl(url)).toBe(true);
});

test.each([
  'javascript:alert(1)',
  'intent://scan',
  'file:///a',
  ' https://example.com',
  'https://',
  'data:,https://example.com',
])('"%s" is not a web URL', (url) => {
  expect(isWebUrl(url)).toBe(false);
});
