import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

import { parse } from 'csv-parse/sync';
import { isNode, LineCounter, parseDocument } from 'yaml';
import { z } from 'zod';

/** Precomposed Greek letters only, which excludes Latin look-alikes and stray combining marks. */
export const GREEK_TEXT_PATTERN = /^\p{Script=Greek}[\p{Script=Greek} ,’]*$/u;

/** The columns that every lexicon table has. Verb tables add `otherGlosses: z.string()`. */
export const COMMON_COLUMNS = {
  id: z.string().regex(/^(grc|el)(-[a-z0-9]+)+$/, 'expected an id such as "grc-luo" or "el-na-2"'),
  headword: z
    .string()
    .regex(GREEK_TEXT_PATTERN, 'expected Greek letters')
    .refine((headword) => headword === headword.normalize('NFC'), 'expected Unicode NFC'),
  frequency: z
    .string()
    .regex(/^\d+(\.\d+)?$/, 'expected a non-negative number')
    .transform(Number),
  gloss: z.string().min(1, 'expected an English gloss'),
  usage: z.string(),
  etymology: z.string(),
};

/** A validated row with its `filePath:lineNumber`. */
export type LocatedRow<Row> = Row & { location: string };

/** Without quoting, each record is one line. */
const TSV_OPTIONS = { delimiter: '\t', quote: false, bom: true, relaxColumnCount: true };

function getDisplayPath(filePath: string): string {
  return relative(process.cwd(), filePath);
}

/** Reads a TSV file with a header row. Throws an error with the file, line and value of a bad cell. */
export function readTable<Row extends object>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
): LocatedRow<Row>[] {
  const [header, ...lines] = parse(readFileSync(filePath), TSV_OPTIONS)
    .map((cellTexts, index) => ({ cellTexts, lineNumber: index + 1 }))
    .filter(({ cellTexts }) => cellTexts.some((cell) => cell !== ''));
  const columnNames = header?.cellTexts ?? [];
  const displayPath = getDisplayPath(filePath);

  return lines.map(({ cellTexts, lineNumber }) => {
    const location = `${displayPath}:${lineNumber}`;
    if (cellTexts.length > columnNames.length) {
      throw new Error(
        `${location}: expected ${columnNames.length} cells, found ${cellTexts.length}`,
      );
    }
    // Editors strip trailing tabs, so missing final cells are read as empty.
    const cells = Object.fromEntries(
      columnNames.map((name, index) => [name, cellTexts[index] ?? '']),
    );
    const result = rowSchema.safeParse(cells);
    if (!result.success) {
      const problems = result.error.issues.map(({ path: [columnName], message }) =>
        typeof columnName === 'string'
          ? `invalid ${columnName} "${cells[columnName] ?? ''}": ${message}`
          : message,
      );
      throw new Error(`${location}: ${problems.join('; ')}`);
    }
    // With the spread first, V8 would give every row a hidden class of its own.
    return { location, ...result.data };
  });
}

/** Reads a YAML file. Throws an error with the file, line and value of each bad node. */
export function readYaml<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const lineCounter = new LineCounter();
  const document = parseDocument(readFileSync(filePath, 'utf8'), { lineCounter });
  const locateOffset = (offset: number): string =>
    `${getDisplayPath(filePath)}:${lineCounter.linePos(offset).line}`;

  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new Error(`${locateOffset(syntaxError.pos[0])}: ${syntaxError.message}`);
  }

  const result = schema.safeParse(document.toJS(), { reportInput: true });
  if (!result.success) {
    const problems = result.error.issues.map(({ path, input, message }) => {
      const node = [path, path.slice(0, -1)].map((keys) => document.getIn(keys, true)).find(isNode);
      const location = locateOffset(node?.range?.[0] ?? 0);
      return `${location}: invalid ${path.join('.')} ${JSON.stringify(input)}: ${message}`;
    });
    throw new Error(problems.join('\n'));
  }
  return result.data;
}
