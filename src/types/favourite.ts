import * as v from 'valibot';

import { eggSpecSchema } from './egg';
import { timestampSchema } from './timestamp';

export const MAX_FAVOURITE_COUNT = 100;
export const MAX_FAVOURITE_NAME_LENGTH = 30;

export const favouriteSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  spec: eggSpecSchema,
  createdAt: timestampSchema,
});

export type Favourite = v.InferOutput<typeof favouriteSchema>;
