import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';

/** The dev server appends each mail to this file instead of sending it. */
const MAIL_LOG_PATH = path.join(ROOT_DIRECTORY, '.local/mail.log');

function findResetCode(email: string): string {
  const mails = existsSync(MAIL_LOG_PATH) ? readFileSync(MAIL_LOG_PATH, 'utf8').split('--- Mail to ') : [];
  const latestMail = mails.filter((mail) => mail.startsWith(`${email}:`)).at(-1);
  return latestMail?.slice(email.length).match(/\b\d{8}\b/)?.[0] ?? '';
}

export async function waitForResetCode(email: string): Promise<string> {
  await expect.poll(() => findResetCode(email)).not.toBe('');
  return findResetCode(email);
}
