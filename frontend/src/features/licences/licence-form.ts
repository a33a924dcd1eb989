import { z } from 'zod';

import type { Licence } from '@/services/api-schema.gen';
import { deferText } from '@/services/deferred-text';
import { createTextSchema } from '@/services/text-schema';

import { LICENCE_TYPES } from './licence-types';

export const licenceFormSchema = z
  .object({
    type: z.enum(LICENCE_TYPES),
    authority: createTextSchema({ min: 1, max: 80 }),
    number: createTextSchema({ min: 1, max: 60 }),
    issuedOn: z
      .string()
      .nullable()
      .pipe(z.iso.date({ error: deferText('licences.form.issuedOnRequired') })),
    expiresOn: z.iso.date().nullable(),
  })
  .refine(({ issuedOn, expiresOn }) => expiresOn === null || issuedOn <= expiresOn, {
    path: ['expiresOn'],
    error: deferText('licences.form.expiresBeforeIssue'),
  });

export type LicenceFormValues = z.input<typeof licenceFormSchema>;
export type LicenceFormOutput = z.output<typeof licenceFormSchema>;

export function buildLicenceFormValues(licence?: Licence): LicenceFormValues {
  return {
    type: licence?.type ?? 'registration',
    authority: licence?.authority ?? '',
    number: licence?.number ?? '',
    issuedOn: licence?.issuedOn ?? null,
    expiresOn: licence?.expiresOn ?? null,
  };
}
