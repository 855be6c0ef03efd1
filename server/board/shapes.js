import { z } from 'zod';
import { ageBand, personShape, photoShape, regionCode } from '../members/shapes.js';
import { id, named, time } from '../platform/shapes.js';

export const postShape = named('Post', {
  id,
  author: named('Author', { ...personShape.shape, ageBand, regionCode }),
  text: z.string(),
  photos: z.array(photoShape),
  hidden: z.boolean().describe('True only for its author: it, or all that it holds, is hidden'),
  writtenAsTeen: z.boolean().describe('True only for its author, who has come of age since'),
  createdAt: time,
});
