import { expect, test } from 'vitest';
import { readCredentials } from './readCredentials';

test('each credential comes from the variable of its secret', () => {
  expect(
    readCredentials({
      KRX_API_KEY: 'a',
      OPENDART_API_KEY: 'b',
      ECOS_API_KEY: 'c',
      SEC_CONTACT: 'd',
    }),
  ).toEqual({
    krxKey: 'a',
    openDartKey: 'b',
    ecosKey: 'c',
    secContact: 'd',
  });
});

test('the error names every missing variable', () => {
  expect(() => readCredentials({ KRX_API_KEY: 'a', ECOS_API_KEY: ' ', SEC_CONTACT: 'd' })).toThrow(
    'Set OPENDART_API_KEY, ECOS_API_KEY in the environment',
  );
});
