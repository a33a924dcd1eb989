import { deferText, resolveText } from '../deferred-text';
import { i18n } from '../i18n';

it('translates a deferred text into the language of the moment at which it is resolved', () => {
  const text = deferText('common.tooShort', { min: 8 });
  expect(resolveText(text, i18n.getFixedT('de'))).toBe(i18n.t('common.tooShort', { lng: 'de', min: 8 }));
});

it('translates a deferred text without values', () => {
  expect(resolveText(deferText('common.required'), i18n.t)).toBe('Fill in this field.');
});

it('leaves translated text unchanged', () => {
  const text = 'Saisissez une heure : 09:00 (locale).';
  expect(resolveText(text, i18n.t)).toBe(text);
});
