import type { VoicePair } from './conjugation';
import { deriveConsonantPerfect } from './consonants';
import { deriveContractEndings, DIGAMMA_PRESENT } from './contraction';
import { FIRST_AORIST, FIRST_AORIST_PASSIVE, SECOND_AORIST_PASSIVE } from './endings/aorist';
import * as athematic from './endings/athematicPresent';
import { PERFECT_ACTIVE, PERFECT_MIDDLE } from './endings/perfect';
import * as root from './endings/rootAorist';
import { deriveFutureEndings, THEMATIC_AORIST, THEMATIC_PRESENT } from './endings/thematic';

/** A way to form a tense, and how to recognize it in a principal part. */
export interface Formation {
  /** How an active principal part ends. */
  active?: string;
  /** How a middle principal part ends. */
  middle?: string;
  /** If present, the part must name a stem that ends with this text, as ἵστημι[ἱστα-] does. */
  stemEnd?: string;
  endings: VoicePair;
}

// In each list, the first formation that matches a principal part applies.

// prettier-ignore
export const PRESENT_FORMATIONS: Formation[] = [
  { active: 'άω',  middle: 'άομαι', stemEnd: 'η',  endings: deriveContractEndings('η') },
  { active: 'άω',  middle: 'άομαι',                endings: deriveContractEndings('α') },
  { active: 'έω',  middle: 'έομαι', stemEnd: 'εϝ', endings: DIGAMMA_PRESENT },
  { active: 'έω',  middle: 'έομαι',                endings: deriveContractEndings('ε') },
  { active: 'όω',  middle: 'όομαι', stemEnd: 'ω',  endings: deriveContractEndings('ω') },
  { active: 'όω',  middle: 'όομαι',                endings: deriveContractEndings('ο') },
  { active: 'ω',   middle: 'ομαι',                 endings: THEMATIC_PRESENT },
  { active: 'ημι',                  stemEnd: 'α',  endings: { active: athematic.ALPHA_PRESENT_ACTIVE, middle: athematic.ALPHA_PRESENT_MIDDLE } },
  { active: 'ημι',                  stemEnd: 'ε',  endings: { active: athematic.EPSILON_PRESENT_ACTIVE, middle: athematic.EPSILON_PRESENT_MIDDLE } },
  { active: 'ωμι',                                 endings: { active: athematic.OMICRON_PRESENT_ACTIVE, middle: athematic.OMICRON_PRESENT_MIDDLE } },
  { active: 'ῡμι', middle: 'υμαι',                 endings: { active: athematic.UPSILON_PRESENT_ACTIVE, middle: athematic.UPSILON_PRESENT_MIDDLE } },
  {                middle: 'αμαι',                 endings: { middle: athematic.ALPHA_PRESENT_DEPONENT } },
];

// prettier-ignore
export const FUTURE_FORMATIONS: Formation[] = [
  { active: 'ῶ', middle: 'ῶμαι', stemEnd: 'α', endings: deriveFutureEndings(deriveContractEndings('α')) },
  { active: 'ῶ', middle: 'οῦμαι',              endings: deriveFutureEndings(deriveContractEndings('ε')) },
  { active: 'ω', middle: 'ομαι',               endings: deriveFutureEndings(THEMATIC_PRESENT) },
];

// prettier-ignore
export const AORIST_FORMATIONS: Formation[] = [
  { active: 'ηκα', middle: 'εμην', stemEnd: 'ε', endings: { active: root.EPSILON_ROOT_ACTIVE, middle: root.EPSILON_ROOT_MIDDLE } },
  { active: 'ωκα', middle: 'ομην', stemEnd: 'ο', endings: { active: root.OMICRON_ROOT_ACTIVE, middle: root.OMICRON_ROOT_MIDDLE } },
  {                middle: 'αμην', stemEnd: 'α', endings: { middle: root.ALPHA_ROOT_MIDDLE } },
  { active: 'ην',                  stemEnd: 'α', endings: { active: root.ETA_ROOT_ACTIVE } },
  { active: 'ην',                  stemEnd: 'ε', endings: { active: SECOND_AORIST_PASSIVE } },
  { active: 'ᾱν',                  stemEnd: 'α', endings: { active: root.ALPHA_ROOT_ACTIVE } },
  { active: 'ων',                  stemEnd: 'ο', endings: { active: root.OMEGA_ROOT_ACTIVE } },
  { active: 'ῡν',                  stemEnd: 'υ', endings: { active: root.UPSILON_ROOT_ACTIVE } },
  { active: 'ον',  middle: 'ομην',               endings: THEMATIC_AORIST },
  { active: 'α',   middle: 'αμην',               endings: FIRST_AORIST },
];

export const AORIST_PASSIVE_FORMATIONS: Formation[] = [
  { active: 'θην', endings: { active: FIRST_AORIST_PASSIVE } },
  { active: 'ην', endings: { active: SECOND_AORIST_PASSIVE } },
];

// prettier-ignore
export const PERFECT_FORMATIONS: Formation[] = [
  { active: 'α',                   endings: { active: PERFECT_ACTIVE } },
  { middle: 'μμαι', stemEnd: 'μπ', endings: { middle: deriveConsonantPerfect('nasalLabial') } },
  { middle: 'μμαι', stemEnd: 'ν',  endings: { middle: deriveConsonantPerfect('assimilatedNu') } },
  { middle: 'μμαι',                endings: { middle: deriveConsonantPerfect('labial') } },
  { middle: 'γμαι', stemEnd: 'γχ', endings: { middle: deriveConsonantPerfect('nasalVelar') } },
  { middle: 'γμαι', stemEnd: 'γγ', endings: { middle: deriveConsonantPerfect('nasalVelar') } },
  { middle: 'γμαι',                endings: { middle: deriveConsonantPerfect('velar') } },
  { middle: 'σμαι', stemEnd: 'ν',  endings: { middle: deriveConsonantPerfect('nu') } },
  { middle: 'σμαι',                endings: { middle: deriveConsonantPerfect('dental') } },
  { middle: 'λμαι',                endings: { middle: deriveConsonantPerfect('lambda') } },
  { middle: 'ρμαι',                endings: { middle: deriveConsonantPerfect('rho') } },
  { middle: 'μαι',                 endings: { middle: PERFECT_MIDDLE } },
];
