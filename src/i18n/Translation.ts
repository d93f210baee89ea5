/** The keys of the English `Text` with any strings, so that a missing or extra key fails the type check. */
export type Translation<Text> = {
  [Key in keyof Text]: Text[Key] extends string ? string : Translation<Text[Key]>;
};
