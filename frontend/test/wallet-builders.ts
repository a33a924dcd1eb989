import { randomUUID } from 'node:crypto';

import type { DroneModel, Licence } from '@/services/api-schema.gen';

const CREATED_AT = '2025-01-01T00:00:00.000Z';

/** A registration without an expiry date. */
export function buildLicence(overrides: Partial<Licence> = {}): Licence {
  return {
    id: randomUUID(),
    type: 'registration',
    authority: 'CAA',
    number: 'GBR-OP-1234',
    issuedOn: '2025-01-01',
    expiresOn: null,
    fileId: null,
    fileUrl: null,
    fileContentType: null,
    version: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDroneModel(overrides: Partial<DroneModel> = {}): DroneModel {
  return {
    id: 'dji-mini-4-pro',
    maker: 'DJI',
    name: 'Mini 4 Pro',
    weightG: 249,
    class: 'C0',
    weightBasis: 'takeoff',
    hasCamera: true,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
