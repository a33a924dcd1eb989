import { de } from '../de/translations';
import { en } from '../en/translations';
import { fr } from '../fr/translations';

/** Lists each key with its placeholders, as in "common.tooLong {{max}}". */
function listSignatures(node: object, prefix = ''): string[] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, ...(value.match(/{{\w+}}/g) ?? []).sort()].join(' ')]
      : listSignatures(value, `${prefix}${key}.`),
  );
}

it.each([
  ['French', fr],
  ['German', de],
])('has the English keys and placeholders in %s', (_name, translations) => {
  expect(listSignatures(translations).sort()).toEqual(listSignatures(en).sort());
});

it('has no breaking space before French punctuation', () => {
  expect(JSON.stringify(fr).match(/\S+ [;:?!»]/g)).toBeNull();
});
