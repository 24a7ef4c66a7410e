import type { Gender } from '@/lib/grammar/features';

import { markMobile, type Declension } from './declension';
import { NOUN_DECLENSIONS } from './nounEndings';

const MASCULINE_WITH_FINAL_NU: Declension = {
  singular: { nominative: ['ος'], genitive: ['ου'], accusative: ['ον', 'ο'], vocative: ['ε'] },
  plural: { nominative: ['οι'], genitive: ['ων'], accusative: ['ους'], vocative: ['οι'] },
};

/** A class is named after its nominative singular endings. Pronouns and numerals use them too. */
export const ADJECTIVE_DECLENSIONS = {
  // καλός; όμορφος, όμορφου
  'ος-η-ο': {
    m: NOUN_DECLENSIONS['ος-οι'],
    f: NOUN_DECLENSIONS['η-ες'],
    n: NOUN_DECLENSIONS['ο-α'],
  },
  // ωραίος; παλιός
  'ος-α-ο': {
    m: NOUN_DECLENSIONS['ος-οι'],
    f: NOUN_DECLENSIONS['α-ες'],
    n: NOUN_DECLENSIONS['ο-α'],
  },
  // γλυκός, γλυκιά, γλυκές; φρέσκος
  'ος-ια-ο': {
    m: NOUN_DECLENSIONS['ος-οι'],
    f: {
      singular: { nominative: ['ι̯α'], genitive: ['ι̯ας'], accusative: ['ι̯α'], vocative: ['ι̯α'] },
      plural: { nominative: ['ες'], genitive: ['ων'], accusative: ['ες'], vocative: ['ες'] },
    },
    n: NOUN_DECLENSIONS['ο-α'],
  },
  // έγκυος
  'ος-ος-ο': {
    m: NOUN_DECLENSIONS['ος-οι'],
    f: NOUN_DECLENSIONS['ος-οι'],
    n: NOUN_DECLENSIONS['ο-α'],
  },
  // εκείνος, εκείνον
  'ος(ον)-η-ο': {
    m: MASCULINE_WITH_FINAL_NU,
    f: NOUN_DECLENSIONS['η-ες'],
    n: NOUN_DECLENSIONS['ο-α'],
  },
  // κάποιος, κάποιον
  'ος(ον)-α-ο': {
    m: MASCULINE_WITH_FINAL_NU,
    f: NOUN_DECLENSIONS['α-ες'],
    n: NOUN_DECLENSIONS['ο-α'],
  },
  // βαθύς
  'ύς-ιά-ύ': {
    m: {
      singular: { nominative: ['ύς'], genitive: ['ι̯ού', 'ύ'], accusative: ['ύ'], vocative: ['ύ'] },
      plural: { nominative: ['ι̯οί'], genitive: ['ι̯ών'], accusative: ['ι̯ούς'], vocative: ['ι̯οί'] },
    },
    f: {
      singular: { nominative: ['ι̯ά'], genitive: ['ι̯άς'], accusative: ['ι̯ά'], vocative: ['ι̯ά'] },
      plural: { nominative: ['ι̯ές'], genitive: ['ι̯ών'], accusative: ['ι̯ές'], vocative: ['ι̯ές'] },
    },
    n: {
      singular: { nominative: ['ύ'], genitive: ['ι̯ού', 'ύ'], accusative: ['ύ'], vocative: ['ύ'] },
      plural: { nominative: ['ι̯ά'], genitive: ['ι̯ών'], accusative: ['ι̯ά'], vocative: ['ι̯ά'] },
    },
  },
  // ευρύς
  'ύς-εία-ύ': {
    m: {
      singular: { nominative: ['ύς'], genitive: ['έος', 'ύ'], accusative: ['ύ'], vocative: ['ύ'] },
      plural: { nominative: ['είς'], genitive: ['έων'], accusative: ['είς'], vocative: ['είς'] },
    },
    f: {
      singular: { nominative: ['εία'], genitive: ['είας'], accusative: ['εία'], vocative: ['εία'] },
      plural: {
        nominative: ['είες'],
        genitive: ['ειών'],
        accusative: ['είες'],
        vocative: ['είες'],
      },
    },
    n: NOUN_DECLENSIONS['ύ-έα'],
  },
  // διεθνής; πλήρης, πλήρων; θεμελιώδης, θεμελιωδών
  'ης-ης-ες': {
    m: {
      singular: {
        nominative: ['ης'],
        genitive: ['ους', 'η'],
        accusative: ['η'],
        vocative: ['η', 'ης'],
      },
      plural: {
        nominative: ['εις'],
        genitive: [markMobile('ων')],
        accusative: ['εις'],
        vocative: ['εις'],
      },
    },
    f: {
      singular: { nominative: ['ης'], genitive: ['ους'], accusative: ['η'], vocative: ['ης', 'η'] },
      plural: {
        nominative: ['εις'],
        genitive: [markMobile('ων')],
        accusative: ['εις'],
        vocative: ['εις'],
      },
    },
    n: {
      singular: { nominative: ['ες'], genitive: ['ους'], accusative: ['ες'], vocative: ['ες'] },
      plural: {
        nominative: ['η'],
        genitive: [markMobile('ων')],
        accusative: ['η'],
        vocative: ['η'],
      },
    },
  },
  // ζηλιάρης
  'ης-α-ικο': {
    m: NOUN_DECLENSIONS['ης-ηδες'],
    f: {
      singular: { nominative: ['α'], genitive: ['ας'], accusative: ['α'], vocative: ['α'] },
      plural: { nominative: ['ες'], genitive: [], accusative: ['ες'], vocative: ['ες'] },
    },
    n: {
      singular: { nominative: ['ικο'], genitive: ['ικου'], accusative: ['ικο'], vocative: ['ικο'] },
      plural: { nominative: ['ικα'], genitive: ['ικων'], accusative: ['ικα'], vocative: ['ικα'] },
    },
  },
  // ενδιαφέρων; παρών
  'ων-ουσα-ον': {
    m: {
      singular: {
        nominative: ['ων'],
        genitive: ['οντος', 'οντα'],
        accusative: ['οντα'],
        vocative: ['ων'],
      },
      plural: {
        nominative: ['οντες'],
        genitive: ['όντων'],
        accusative: ['οντες'],
        vocative: ['οντες'],
      },
    },
    f: {
      singular: {
        nominative: ['ουσα'],
        genitive: ['ουσας', 'ούσης'],
        accusative: ['ουσα'],
        vocative: ['ουσα'],
      },
      plural: {
        nominative: ['ουσες'],
        genitive: ['ουσών'],
        accusative: ['ουσες'],
        vocative: ['ουσες'],
      },
    },
    n: {
      singular: { nominative: ['ον'], genitive: ['οντος'], accusative: ['ον'], vocative: ['ον'] },
      plural: {
        nominative: ['οντα'],
        genitive: ['όντων'],
        accusative: ['οντα'],
        vocative: ['οντα'],
      },
    },
  },
  // ευγνώμων
  'ων-ων-ον': {
    m: {
      singular: {
        nominative: ['ων'],
        genitive: ['ονος', 'ονα'],
        accusative: ['ονα'],
        vocative: ['ων'],
      },
      plural: {
        nominative: ['ονες'],
        genitive: ['όνων'],
        accusative: ['ονες'],
        vocative: ['ονες'],
      },
    },
    f: {
      singular: { nominative: ['ων'], genitive: ['ονος'], accusative: ['ονα'], vocative: ['ων'] },
      plural: {
        nominative: ['ονες'],
        genitive: ['όνων'],
        accusative: ['ονες'],
        vocative: ['ονες'],
      },
    },
    n: {
      singular: { nominative: ['ον'], genitive: ['ονος'], accusative: ['ον'], vocative: ['ον'] },
      plural: { nominative: ['ονα'], genitive: ['όνων'], accusative: ['ονα'], vocative: ['ονα'] },
    },
  },
} satisfies Record<string, Record<Gender, Declension>>;

export type AdjectiveClass = keyof typeof ADJECTIVE_DECLENSIONS;
