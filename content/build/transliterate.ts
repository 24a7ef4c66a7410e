import { ROUGH_BREATHING } from '@/lib/greek/diacritics';
import { createSearchKey } from '@/lib/greek/searchKey';

/** The ways in which learners type Greek in Latin letters: psyche, psukhe, psychi and psihi. */
type Spellings = [classical: string, literal: string, modern: string, phonetic: string];
const SCHEME_INDEXES = [0, 1, 2, 3] as const;

const ROUGH_BREATHING_SPELLINGS: Spellings = ['h', 'h', '', ''];

/** Digraphs come first, so that they match before their letters. */
const LATIN_SPELLINGS: Record<string, Spellings> = {
  αι: ['ai', 'ai', 'ai', 'e'],
  ει: ['ei', 'ei', 'ei', 'i'],
  οι: ['oi', 'oi', 'oi', 'i'],
  υι: ['ui', 'ui', 'yi', 'i'],
  αυ: ['au', 'au', 'av', 'af'],
  ευ: ['eu', 'eu', 'ev', 'ef'],
  ου: ['ou', 'ou', 'ou', 'ou'],
  γγ: ['ng', 'gg', 'ng', 'ng'],
  γκ: ['nk', 'gk', 'gk', 'g'],
  γχ: ['nch', 'gkh', 'nch', 'nh'],
  μπ: ['mp', 'mp', 'mp', 'b'],
  ντ: ['nt', 'nt', 'nt', 'd'],
  α: ['a', 'a', 'a', 'a'],
  β: ['b', 'b', 'v', 'v'],
  γ: ['g', 'g', 'g', 'g'],
  δ: ['d', 'd', 'd', 'd'],
  ε: ['e', 'e', 'e', 'e'],
  ζ: ['z', 'z', 'z', 'z'],
  η: ['e', 'e', 'i', 'i'],
  θ: ['th', 'th', 'th', 'th'],
  ι: ['i', 'i', 'i', 'i'],
  κ: ['k', 'k', 'k', 'k'],
  λ: ['l', 'l', 'l', 'l'],
  μ: ['m', 'm', 'm', 'm'],
  ν: ['n', 'n', 'n', 'n'],
  ξ: ['x', 'x', 'x', 'ks'],
  ο: ['o', 'o', 'o', 'o'],
  π: ['p', 'p', 'p', 'p'],
  ρ: ['r', 'r', 'r', 'r'],
  σ: ['s', 's', 's', 's'],
  τ: ['t', 't', 't', 't'],
  υ: ['y', 'u', 'y', 'i'],
  φ: ['ph', 'ph', 'f', 'f'],
  χ: ['ch', 'kh', 'ch', 'h'],
  ψ: ['ps', 'ps', 'ps', 'ps'],
  ω: ['o', 'o', 'o', 'o'],
};

const GRAPHEME_PATTERN = new RegExp(Object.keys(LATIN_SPELLINGS).join('|'), 'g');

/** Returns the distinct Latin spellings by which a headword is searched. */
export function listTransliterations(headword: string): string[] {
  const key = createSearchKey(headword);
  const hasRoughBreathing = headword.normalize('NFD').includes(ROUGH_BREATHING);
  const transliterations = SCHEME_INDEXES.map((schemeIndex) => {
    const letters = key.replace(
      GRAPHEME_PATTERN,
      (grapheme) => LATIN_SPELLINGS[grapheme]?.[schemeIndex] ?? grapheme,
    );
    // The h precedes a vowel and follows an r: hodos, rhetor.
    return hasRoughBreathing
      ? letters.replace(/^r?/, `$&${ROUGH_BREATHING_SPELLINGS[schemeIndex]}`)
      : letters;
  });
  return [...new Set(transliterations)];
}
