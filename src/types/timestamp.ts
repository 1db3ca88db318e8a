import * as v from 'valibot';

/** An instant as written by `Date.prototype.toISOString`. */
export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
