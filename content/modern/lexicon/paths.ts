import { resolve } from 'node:path';

export function getLexiconPath(fileName: string): string {
  return resolve(__dirname, '../../lexicon/modern', fileName);
}
