type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${PluralForm}` : Key;

/** The keys of an English message file, with all six plural forms wherever English has plurals. */
export type Translation<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
