import { z } from 'zod';
import { personShape, photoShape } from '../members/shapes.js';
import { id, named, time } from '../platform/shapes.js';

export const postShape = named('Post', {
  id,
  author: personShape,
  text: z.string(),
  photos: z.array(photoShape),
  createdAt: time,
});
