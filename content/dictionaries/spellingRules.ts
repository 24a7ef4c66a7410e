export type SpellingRule = [pattern: RegExp, replacement: string];

/** Returns the result of each rule that applies to one of `spellings`. */
export function applySpellingRules(spellings: string[], rules: SpellingRule[]): string[] {
  return spellings.flatMap((spelling) =>
    rules
      .map(([pattern, replacement]) => spelling.replace(pattern, replacement))
      .filter((result) => result !== spelling),
  );
}
