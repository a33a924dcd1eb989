import { createResponseError } from '../api-error';
import { getErrorMessage } from '../error-message';

const buildError = (code: string) => createResponseError(400, { code, message: 'server text', requestId: 'request-1' });

it('shows the translation of the error code, and not the message of the server', () => {
  expect(getErrorMessage(buildError('email_taken'))).toBe('There is already an account with this email.');
});

it('shows a general text for an error code that a newer server added', () => {
  expect(getErrorMessage(buildError('new_code'))).toBe('Something went wrong. Please try again.');
});
