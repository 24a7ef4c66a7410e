import type { Cell } from '../cells';
import { attachEnding, type Spelling } from '../phonology/attachEnding';
import { countSyllables } from '../phonology/syllables';
import { PERFECTIVE_ENDINGS } from './activeEndings';
import type { Conjugation, PrincipalPart } from './conjugation';

const SIGMATIC_STEM = /[σξψ]$/;
const LIQUID_STEM = /[λρ]$/;

/** How the end of a passive perfective stem corresponds to that of a sigmatic stem. */
const SIGMATIC_COUNTERPARTS = [
  { passiveSuffix: /σ[τθ]$/, sigmaticSuffix: 'σ' }, // φανταστώ, φαντάσου
  { passiveSuffix: /χ[τθ]$/, sigmaticSuffix: 'ξ' }, // δεχτώ, δέξου
  { passiveSuffix: /φ[τθ]$/, sigmaticSuffix: 'ψ' }, // σκεφτώ, σκέψου
  { passiveSuffix: /ευτ$/, sigmaticSuffix: 'εψ' }, // ονειρευτώ, ονειρέψου
  { passiveSuffix: /θ$/, sigmaticSuffix: 'σ' }, // θυμηθώ, θυμήσου
];

function createImperativeCells(singular: Spelling[], plural: Spelling[]): Cell[] {
  return [
    { features: { mood: 'imperative', person: 'second', number: 'singular' }, spellings: singular },
    { features: { mood: 'imperative', person: 'second', number: 'plural' }, spellings: plural },
  ];
}

export function buildPresentImperative(parts: PrincipalPart<Conjugation>[]): Cell[] {
  return createImperativeCells(
    parts.flatMap(({ stem, endings }) =>
      endings.imperative.singular.map(({ text, stress }) => attachEnding(stem, text, stress)),
    ),
    parts.flatMap(({ stem, endings }) =>
      endings.imperative.plural.map((ending) => attachEnding(stem, ending)),
    ),
  );
}

/** γράψε, διάβασε; a perfective with stressed endings has δες. */
function buildActiveSingular({ stem, endings }: PrincipalPart): Spelling {
  return attachEnding(stem, endings === PERFECTIVE_ENDINGS.ώ ? 'ές' : 'ε', 'antepenult');
}

function selectActivePluralEndings({ stem, endings }: PrincipalPart): string[] {
  if (endings === PERFECTIVE_ENDINGS.ώ) return ['είτε']; // δείτε
  if (endings === PERFECTIVE_ENDINGS['ω(ς)']) return ['τε']; // φάτε
  if (SIGMATIC_STEM.test(stem)) return ['τε']; // γράψτε
  if (LIQUID_STEM.test(stem) && countSyllables(stem) === 1) return ['τε']; // φέρτε, βάλτε
  if (stem.endsWith('ρ')) return ['ετε', 'τε']; // αναφέρετε, αναφέρτε
  return ['ετε']; // μάθετε, επιβάλετε
}

function buildActivePlural(part: PrincipalPart): Spelling[] {
  return selectActivePluralEndings(part).map((ending) => attachEnding(part.stem, ending));
}

export function buildActiveAoristImperative(perfective: PrincipalPart[]): Cell[] {
  return createImperativeCells(
    perfective.map(buildActiveSingular),
    perfective.flatMap(buildActivePlural),
  );
}

function deriveSigmaticStems({ stem }: PrincipalPart): string[] {
  const counterpart = SIGMATIC_COUNTERPARTS.find(({ passiveSuffix }) => passiveSuffix.test(stem));
  return counterpart ? [stem.replace(counterpart.passiveSuffix, counterpart.sigmaticSuffix)] : [];
}

/** The singular is built on the sigmatic active stem (γράψου), the plural on the passive stem. */
export function buildPassiveAoristImperative(
  perfective: PrincipalPart[],
  passivePerfective: PrincipalPart[],
): Cell[] {
  if (passivePerfective.length === 0) return createImperativeCells([], []);
  const activeStems = perfective.map(({ stem }) => stem).filter((stem) => SIGMATIC_STEM.test(stem));
  const sigmaticStems =
    activeStems.length > 0 ? activeStems : passivePerfective.flatMap(deriveSigmaticStems);
  return createImperativeCells(
    sigmaticStems.map((stem) => attachEnding(stem, 'ου', 'penult')),
    passivePerfective.map(({ stem }) => attachEnding(stem, 'είτε')),
  );
}
