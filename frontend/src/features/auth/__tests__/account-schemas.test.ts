import { resolveText } from '@/services/deferred-text';
import { i18n } from '@/services/i18n';

import { accountDeletionSchema, resetConfirmationSchema, signInSchema } from '../account-schemas';

it('ignores case and surrounding spaces in an email', () => {
  expect(signInSchema.parse({ email: ' Pilot@Example.com\n', password: 'secret' }).email).toBe('pilot@example.com');
});

it('keeps the spaces of a password', () => {
  expect(signInSchema.parse({ email: 'pilot@example.com', password: ' secret ' }).password).toBe(' secret ');
});

it.each([
  ['é'.repeat(36), true],
  ['é'.repeat(37), false],
  ['🚁'.repeat(7), false],
])('counts the bytes and code points of the new password %s', (password, isValid) => {
  expect(resetConfirmationSchema.safeParse({ code: '12345678', password }).success).toBe(isValid);
});

it.each(['1234 5678', '1234-5678', ' 12345678\n'])('reads the pasted code %j', (code) => {
  expect(resetConfirmationSchema.parse({ code, password: 'long enough' }).code).toBe('12345678');
});

it('has a translated error for a wrong deletion word', () => {
  const message = accountDeletionSchema.safeParse({ password: 'secret', word: 'no' }).error?.issues[0]?.message ?? '';
  expect(resolveText(message, i18n.t)).toBe('Type the word as shown.');
});
