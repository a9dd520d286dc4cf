/** A string that one language has and the other lacks is a type error. */
export function bilingual<T>(strings: { en: T; ko: NoInfer<T> }): { en: T; ko: T } {
  return strings;
}
