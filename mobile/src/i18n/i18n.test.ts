import { enResources } from './enResources';
import { createI18n } from './i18n';
import { koResources } from './koResources';

/** Every `{{placeholder}}` of a resource tree, prefixed with the key of its text. */
function listPlaceholders(resource: object | string, key = ''): string[] {
  // An English singular may spell out its count, as in "Last day".
  if (key.endsWith('_one')) return [];
  return typeof resource === 'string'
    ? (resource.match(/{{\w+}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`)
    : Object.entries(resource).flatMap(([name, child]) =>
        listPlaceholders(child, `${key}.${name}`),
      );
}

test('Korean and English texts use the same placeholders', () => {
  expect(new Set(listPlaceholders(koResources))).toEqual(new Set(listPlaceholders(enResources)));
});

test.each(['KT&G <b>', '{{label}}', '$t(common:retry)'])(
  'the value %s is inserted as text',
  (label) => {
    expect(createI18n('en').t('needsPro', { label })).toBe(`${label}, needs PRO`);
  },
);
