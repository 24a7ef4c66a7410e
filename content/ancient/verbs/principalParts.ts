import type { Conjugation } from './conjugation';
import type { SystemCode } from './systems';
import { parsePrincipalPart, type EndingVoice, type PartKind, type TenseStem } from './tenseStems';

export const PART_NAMES = [
  'present',
  'future',
  'aorist',
  'perfect',
  'perfectMiddle',
  'aoristPassive',
  'futurePassive',
  'futurePerfect',
  'secondAorist',
  'secondAoristPassive',
  'secondPerfect',
] as const;
export type PartName = (typeof PART_NAMES)[number];

/** The principal parts of an uncompounded verb. Parts of the same name and voice are variants. */
export type PrincipalParts = Partial<Record<PartName, string[]>>;

/** A stem with the endings of one voice. */
interface SystemStem extends Pick<TenseStem, 'stem' | 'augmentedStems'> {
  conjugation: Conjugation;
}

// prettier-ignore
const SYSTEM_SOURCES: Record<SystemCode, { partName: PartName; kind: PartKind; voice: EndingVoice }> = {
  'pres.act':    { partName: 'present',             kind: 'present',       voice: 'active' },
  'pres.mp':     { partName: 'present',             kind: 'present',       voice: 'middle' },
  'fut.act':     { partName: 'future',              kind: 'future',        voice: 'active' },
  'fut.mid':     { partName: 'future',              kind: 'future',        voice: 'middle' },
  'fut.pass':    { partName: 'futurePassive',       kind: 'future',        voice: 'middle' },
  'aor.act':     { partName: 'aorist',              kind: 'aorist',        voice: 'active' },
  'aor.mid':     { partName: 'aorist',              kind: 'aorist',        voice: 'middle' },
  'aor.pass':    { partName: 'aoristPassive',       kind: 'aoristPassive', voice: 'active' },
  'aor2.act':    { partName: 'secondAorist',        kind: 'aorist',        voice: 'active' },
  'aor2.mid':    { partName: 'secondAorist',        kind: 'aorist',        voice: 'middle' },
  'aor2.pass':   { partName: 'secondAoristPassive', kind: 'aoristPassive', voice: 'active' },
  'perf.act':    { partName: 'perfect',             kind: 'perfect',       voice: 'active' },
  'perf2.act':   { partName: 'secondPerfect',       kind: 'perfect',       voice: 'active' },
  'perf.mp':     { partName: 'perfectMiddle',       kind: 'perfect',       voice: 'middle' },
  'futperf.act': { partName: 'futurePerfect',       kind: 'future',        voice: 'active' },
  'futperf.mp':  { partName: 'futurePerfect',       kind: 'future',        voice: 'middle' },
};

/**
 * Returns the stems from which `parts` form a system, the primary one first. The middle uses the
 * active stems unless a middle part is listed.
 */
export function listSystemStems(parts: PrincipalParts, systemCode: SystemCode): SystemStem[] {
  const { partName, kind, voice } = SYSTEM_SOURCES[systemCode];
  const [present = ''] = parts.present ?? [];
  const stems = (parts[partName] ?? []).map((part) => parsePrincipalPart(kind, part, present));
  const sourceVoice = stems.some(({ partVoice }) => partVoice === voice) ? voice : 'active';
  return stems.flatMap(({ stem, augmentedStems, endings, partVoice }) => {
    const conjugation = endings[voice];
    return conjugation && partVoice === sourceVoice ? [{ stem, augmentedStems, conjugation }] : [];
  });
}
