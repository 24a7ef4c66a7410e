import { join } from 'node:path';

export function getLexiconPath(fileName: string): string {
  return join(__dirname, '../lexicon/ancient', fileName);
}
