import { z } from 'zod';
import { ACTIVITIES } from '../members/activity.js';
import { ageBand, gender, photoShape, regionCode } from '../members/shapes.js';
import { id, named } from '../platform/shapes.js';

export const cardShape = named('Card', {
  id,
  nickname: z.string(),
  gender,
  ageBand,
  regionCode,
  photo: photoShape.nullable(),
  activity: z.enum(ACTIVITIES),
  roomId: id.nullable(),
});

export const profileShape = named('Profile', {
  ...cardShape.shape,
  statusMessage: z.string(),
  photos: z.array(photoShape),
});
