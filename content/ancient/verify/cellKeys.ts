import type { Features } from '@/lib/grammar/features';

/** For each feature, the value that each code of a reference stands for. */
export type CodeTables = { [Name in keyof Features]: Record<string, Features[Name]> };

/**
 * Returns the features that `key` names, or null if it matches none of `keyPatterns`. Each pattern
 * captures the code of a feature in a group with the name of that feature.
 */
export function parseCellKey(
  key: string,
  keyPatterns: RegExp[],
  codeTables: CodeTables,
): Features | null {
  const codes = keyPatterns.find((pattern) => pattern.test(key))?.exec(key)?.groups;
  if (codes === undefined) return null;
  const entries = Object.entries(codeTables).map(([name, table]) => [
    name,
    table[codes[name] ?? ''],
  ]);
  return Object.fromEntries(entries) as Features;
}
