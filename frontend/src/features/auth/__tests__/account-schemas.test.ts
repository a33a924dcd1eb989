import { resetConfirmationSchema, signInSchema } from '../account-schemas';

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
