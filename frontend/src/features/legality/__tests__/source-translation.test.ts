import { translateSourceText } from '../source-translation';

const TRANSLATIONS = {
  de: {
    '{} runways': 'Pisten von {}',
    '{} grass runways': 'Graspisten von {}',
    'Closed runways': 'Gesperrte Pisten',
    'Within {} of an airport': 'Im Umkreis von {} um einen Flughafen',
  },
};

it.each([
  ['prefers an exact key', 'Closed runways', 'Gesperrte Pisten'],
  ['carries the text of a leading placeholder over', 'Zürich runways', 'Pisten von Zürich'],
  [
    'carries the text of an inner placeholder over',
    'Within 5 km of an airport',
    'Im Umkreis von 5 km um einen Flughafen',
  ],
  ['prefers the longest matching key', 'Birrfeld grass runways', 'Graspisten von Birrfeld'],
  ['keeps replacement patterns in the carried text', '$& {} runways', 'Pisten von $& {}'],
  ['keeps a text in which the two parts of a key overlap', 'Within of an airport', 'Within of an airport'],
  ['keeps a text without an entry', 'Nature reserve', 'Nature reserve'],
  ['keeps the name of an object property', 'constructor', 'constructor'],
  ['keeps an empty text', '', ''],
])('%s', (_name, text, expectedText) => {
  expect(translateSourceText(text, TRANSLATIONS, 'de')).toBe(expectedText);
});

it('keeps a text in a language without a table', () => {
  expect(translateSourceText('Zürich runways', TRANSLATIONS, 'fr')).toBe('Zürich runways');
});

it('keeps the text of a source without translations', () => {
  expect(translateSourceText('Zürich runways', undefined, 'de')).toBe('Zürich runways');
});
