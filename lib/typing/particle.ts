import { createSearchKey } from '@/lib/greek/searchKey';

const PARTICLES = ['θα', 'να'];

/** Returns the θα or να that precedes the verb in `text`, or null if there is none. */
export function getParticle(text: string): string | null {
  return PARTICLES.find((particle) => createSearchKey(text).startsWith(`${particle} `)) ?? null;
}

/** Prepends the field's fixed `particle` to `normalizedText`, unless the learner typed a particle. */
export function prependParticle(normalizedText: string, particle: string | null): string {
  if (particle === null) return normalizedText;
  const typedParticle = getParticle(normalizedText);
  if (typedParticle === null) return `${particle} ${normalizedText}`;
  // The particle is given, so its diacritics and letter case are not graded.
  return normalizedText.replace(/^\S+/, typedParticle);
}
