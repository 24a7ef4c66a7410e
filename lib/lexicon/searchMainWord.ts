import type { Language } from '@/lib/grammar/categories';

/**
 * Returns the word by which a periphrastic form is searched. Modern particles and auxiliaries
 * precede it (θα έχω γράψει), and the Ancient auxiliary follows it (λελυμένος ὦ).
 */
export function getMainWord(text: string, language: Language): string {
  if (!text.includes(' ')) return text;
  return text.split(' ').at(language === 'modern' ? -1 : 0) ?? text;
}
