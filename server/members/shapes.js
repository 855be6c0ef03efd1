import { z } from 'zod';
import { GENDERS, REGION_CODES, REPORT_REASONS } from '../../contract/choices.js';
import { count, id, named, time } from '../platform/shapes.js';

export const gender = z.enum(GENDERS);
export const regionCode = z.enum(REGION_CODES);
export const ageBand = z.string().regex(/^\d\d(-\d\d|\+)$/);

export const photoShape = named('Photo', {
  id,
  url: z.string().describe("A signed link, relative to the server's address"),
  thumbUrl: z.string(),
  width: count,
  height: count,
  expiresAt: time,
  hidden: z.boolean().describe('True only for its owner'),
});

export const personShape = named('Person', {
  id,
  nickname: z.string().nullable(),
  photo: photoShape.nullable(),
  deleted: z.boolean(),
});

export const meShape = named('Me', {
  id,
  email: z.string(),
  emailConfirmed: z.boolean(),
  stage: z.enum(['age_gate', 'profile_setup', 'ready']),
  role: z.enum(['member', 'moderator']),
  state: z.enum(['active', 'suspended']),
  suspendedUntil: time.nullable(),
  suspensionReason: z.enum(REPORT_REASONS).nullable(),
  birthDate: z.iso.date().nullable(),
  ageGroup: z.enum(['teen', 'adult']).nullable(),
  nickname: z.string().nullable(),
  gender: gender.nullable(),
  regionCode: regionCode.nullable(),
  statusMessage: z.string().nullable(),
  photos: z.array(photoShape),
  readReceiptsOn: z.boolean(),
  pushOn: z.boolean(),
  paused: z.boolean(),
  pointBalance: count,
  purchaseAccountId: z.uuid(),
  hidden: z.boolean(),
});

export const sessionShape = z.object({ token: z.string(), me: meShape });
export const signInShape = sessionShape.extend({ deviceKey: z.string().nullable() });
