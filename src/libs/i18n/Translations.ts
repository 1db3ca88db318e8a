import type { en } from './en';

type WithAnyText<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends string ? string : WithAnyText<Tree[Key]>;
};

/** Exactly the keys of the English text, so that a missing or extra key fails the type check. */
export type Translations = WithAnyText<typeof en>;
