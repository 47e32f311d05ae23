import type { en } from './en';

interface EnglishPlural {
  one: string;
  other: string;
}

/** Chinese and Japanese have one plural form, so an English plural translates to one string. */
type TranslationOf<Node> = Node extends string | EnglishPlural
  ? string
  : { [Key in keyof Node]: TranslationOf<Node[Key]> };

type KeyPathOf<Node> = {
  [Key in keyof Node & (string | number)]: Node[Key] extends string
    ? `${Key}`
    : `${Key}.${KeyPathOf<Node[Key]>}`;
}[keyof Node & (string | number)];

/** The shape that every other language must have, derived from English. */
export type Translations = TranslationOf<typeof en>;

/** The dot-separated path of a string, such as `common.back`. */
export type TranslationKey = KeyPathOf<Translations>;
