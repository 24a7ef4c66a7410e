import { placeRecessiveAccent } from '../phonology/accent';
import { contractVowels } from '../phonology/contraction';
import { mapEndings, type Conjugation, type VoicePair } from './conjugation';
import { PRESENT_ACTIVE, PRESENT_MIDDLE } from './endings/thematic';

/** η is the stem vowel of ζάω and χράομαι, and ω that of ῥιγόω (Smyth 394, 398). */
type StemVowel = 'α' | 'ε' | 'ο' | 'η' | 'ω';

/** Any stem gives the same contracted endings. This one receives the accents that recede. */
const MODEL_STEM = 'φιλ';

// prettier-ignore
const UNCONTRACTED_ACTIVE: Conjugation = {
  ...PRESENT_ACTIVE,
  optative: {
    singular: { first: 'οιην / οιμι',    second: 'οιης / οις',   third: 'οιη / οι' },
    plural:   { first: 'οιμεν / οιημεν', second: 'οιτε / οιητε', third: 'οιεν / οιησαν' },
  },
};

/** The result is accented if the uncontracted form has its accent on the vowel or the ending. */
function contractEnding(stemVowel: StemVowel, ending: string, isOptative: boolean): string {
  // A contracted ε takes no movable ν: ἐποίει.
  const plainEnding = ending === 'ε(ν)' ? 'ε' : ending;
  const word = placeRecessiveAccent(`${MODEL_STEM}${stemVowel}-${plainEnding}`, { isOptative });
  // The ει of the infinitive -ειν is ε + ε, so it leaves no ι: τιμᾶν, δηλοῦν.
  return contractVowels(word.replace(/-ειν$/, '-εν')).slice(`${MODEL_STEM}-`.length);
}

/** Returns the endings of τιμάω, ποιέω or δηλόω, which include the stem vowel (Smyth 385). */
export function deriveContractEndings(stemVowel: StemVowel): VoicePair {
  const contractWithStemVowel = (ending: string, isOptative: boolean): string =>
    contractEnding(stemVowel, ending, isOptative);
  const contractsToOu = stemVowel === 'ε' || stemVowel === 'ο';
  return {
    active: {
      ...mapEndings(UNCONTRACTED_ACTIVE, contractWithStemVowel),
      participles: [{ type: contractsToOu ? 'έων' : 'άων' }],
    },
    middle: {
      ...mapEndings(PRESENT_MIDDLE, contractWithStemVowel),
      participles: [{ prefix: contractsToOu ? 'ου' : 'ω', type: 'μενος' }],
    },
  };
}

function contractToEiOnly(ending: string): string {
  return ending.startsWith('ε') ? contractEnding('ε', ending, false) : `ε${ending}`;
}

/** A stem in -εϝ contracts only to ει: πλεῖτε, but πλέομεν (Smyth 397). */
export const DIGAMMA_PRESENT: VoicePair = {
  active: {
    ...mapEndings(PRESENT_ACTIVE, contractToEiOnly),
    participles: [{ prefix: 'ε', type: 'ων' }],
  },
  middle: {
    ...mapEndings(PRESENT_MIDDLE, contractToEiOnly),
    participles: [{ prefix: 'εο', type: 'μενος' }],
  },
};
