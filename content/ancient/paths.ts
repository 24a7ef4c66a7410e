import { join } from 'node:path';

export function getLexiconPath(fileName: string): string {
  return join('content/lexicon/ancient', fileName);
}
