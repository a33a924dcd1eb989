import { z } from 'zod';

import { deferText } from '@/services/deferred-text';
import { i18n } from '@/services/i18n';
import { countCharacters, createTextSchema } from '@/services/text-schema';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_DISPLAY_NAME_LENGTH = 40;
const RESET_CODE_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;
/** The limit of bcrypt. */
const MAX_PASSWORD_BYTES = 72;

const email = createTextSchema({ min: 1, max: MAX_EMAIL_LENGTH })
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: deferText('auth.errors.invalidEmail') });

// A password is never trimmed, because spaces are part of it.
const password = z
  .string()
  .min(1, { error: deferText('common.required') })
  .refine((text) => new TextEncoder().encode(text).length <= MAX_PASSWORD_BYTES, {
    error: deferText('auth.errors.passwordTooLong'),
  });

const newPassword = password.refine((text) => countCharacters(text) >= MIN_PASSWORD_LENGTH, {
  error: deferText('common.tooShort', { min: MIN_PASSWORD_LENGTH }),
});

const displayName = createTextSchema({ min: 1, max: MAX_DISPLAY_NAME_LENGTH });

const code = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), {
    error: deferText('auth.errors.invalidCode', { length: RESET_CODE_LENGTH }),
  });

const deletionWord = z.string().refine((text) => text.trim().toUpperCase() === i18n.t('profile.deletion.word'), {
  error: deferText('profile.deletion.wordInvalid'),
});

export const signInSchema = z.object({ email, password });
export const signUpSchema = z.object({ displayName, email, password: newPassword });
export const resetRequestSchema = z.object({ email });
export const resetConfirmationSchema = z.object({ code, password: newPassword });
export const displayNameSchema = z.object({ displayName });
export const passwordChangeSchema = z.object({ currentPassword: password, newPassword });
export const accountDeletionSchema = z.object({ password, word: deletionWord });
