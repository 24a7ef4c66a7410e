import { removeDiacritics } from '@/lib/greek/diacritics';

/** The advance widths of Noto Serif SemiBold in em, rounded up. The regular weight is narrower. */
// prettier-ignore
const CHARACTER_WIDTHS: Record<string, number> = {
  α: 0.66, β: 0.6, γ: 0.54, δ: 0.59, ε: 0.52, ζ: 0.44, η: 0.65, θ: 0.63, ι: 0.33,
  κ: 0.58, λ: 0.6, μ: 0.63, ν: 0.54, ξ: 0.47, ο: 0.6, π: 0.66, ρ: 0.6, σ: 0.62,
  ς: 0.51, τ: 0.53, υ: 0.58, φ: 0.76, χ: 0.61, ψ: 0.76, ω: 0.82,
  ' ': 0.26, '\u00A0': 0.26, ',': 0.3,
};
const OTHER_CHARACTER_WIDTH = 1;

/** Returns an upper bound of the width of `text` on one line, in the unit of `fontSize`. */
export function estimateGreekWidth(text: string, fontSize: number): number {
  let emWidth = 0;
  for (const character of removeDiacritics(text)) {
    emWidth += CHARACTER_WIDTHS[character] ?? OTHER_CHARACTER_WIDTH;
  }
  return Math.ceil(emWidth * fontSize);
}
