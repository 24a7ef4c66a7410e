import { createSearchKey } from '@/lib/greek/searchKey';

import type { Letter } from './letters';
import type { Mark } from './marks';

export type Orthography = 'monotonic' | 'polytonic';

const LETTER_NAMES: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  ε: 'epsilon',
  ζ: 'zeta',
  η: 'eta',
  θ: 'theta',
  ι: 'iota',
  κ: 'kappa',
  λ: 'lambda',
  μ: 'mu',
  ν: 'nu',
  ξ: 'xi',
  ο: 'omicron',
  π: 'pi',
  ρ: 'rho',
  σ: 'sigma',
  τ: 'tau',
  υ: 'upsilon',
  φ: 'phi',
  χ: 'chi',
  ψ: 'psi',
  ω: 'omega',
  ' ': 'space',
};

const MARK_NAMES: Record<Mark, string> = {
  diaeresis: 'diaeresis',
  smoothBreathing: 'smooth breathing',
  roughBreathing: 'rough breathing',
  acute: 'acute accent',
  grave: 'grave accent',
  circumflex: 'circumflex',
  iotaSubscript: 'iota subscript',
};

export function getLetterName({ base }: Letter): string {
  return LETTER_NAMES[createSearchKey(base)] ?? base;
}

/** Monotonic spelling has one accent, so its name needs no qualifier. */
export function getMarkName(mark: Mark, orthography: Orthography): string {
  return mark === 'acute' && orthography === 'monotonic' ? 'accent' : MARK_NAMES[mark];
}
