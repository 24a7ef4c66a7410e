import type { Gender } from '@/lib/grammar/features';

import { markMobile, type Declension } from './declension';
import { NOUN_DECLENSIONS } from './nounEndings';

const MASCULINE_WITH_FINAL_NU: Declension = {
  singular: { nominative: ['ος'], genitive: ['ου'], accusative: ['ον', 'ο'], vocative: ['ε'] },
  plural: { nominative: ['οι'], genitive: ['ων'], accusative: ['ους'], vocative: ['οι'] },
};

const FEMININE_IN_IA: Declension = {
  singular: { nominative: ['ι̯ά'], genitive: ['ι̯άς'], accusative: ['ι̯ά'], vocative: ['ι̯ά'] },
  plural: { nominative: ['ι̯ές'], genitive: ['ι̯ών'], accusative: ['ι̯ές'], vocative: ['ι̯ές'] },
};

const FEMININE_IN_OUSA: Declension = {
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
    f: FEMININE_IN_IA,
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
  // σταχτής
  'ής-ιά-ί': {
    m: {
      singular: { nominative: ['ής'], genitive: ['ι̯ού', 'ή'], accusative: ['ή'], vocative: ['ή'] },
      plural: { nominative: ['ι̯οί'], genitive: ['ι̯ών'], accusative: ['ι̯ούς'], vocative: ['ι̯οί'] },
    },
    f: FEMININE_IN_IA,
    n: NOUN_DECLENSIONS['ι-ια'],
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
    m: NOUN_DECLENSIONS['ων-οντες'],
    f: FEMININE_IN_OUSA,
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
  // επικρατών
  'ών-ούσα-ούν': {
    m: {
      singular: {
        nominative: ['ών'],
        genitive: ['ούντος'],
        accusative: ['ούντα'],
        vocative: ['ών'],
      },
      plural: {
        nominative: ['ούντες'],
        genitive: ['ούντων'],
        accusative: ['ούντες'],
        vocative: ['ούντες'],
      },
    },
    f: FEMININE_IN_OUSA,
    n: {
      singular: {
        nominative: ['ούν'],
        genitive: ['ούντος'],
        accusative: ['ούν'],
        vocative: ['ούν'],
      },
      plural: {
        nominative: ['ούντα'],
        genitive: ['ούντων'],
        accusative: ['ούντα'],
        vocative: ['ούντα'],
      },
    },
  },
  // ευγνώμων
  'ων-ων-ον': {
    m: NOUN_DECLENSIONS['ων-ονες'],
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
  // προαναφερθείς
  'είς-είσα-έν': {
    m: {
      singular: {
        nominative: ['είς'],
        genitive: ['έντος'],
        accusative: ['έντα'],
        vocative: ['είς'],
      },
      plural: {
        nominative: ['έντες'],
        genitive: ['έντων'],
        accusative: ['έντες'],
        vocative: ['έντες'],
      },
    },
    f: {
      singular: {
        nominative: ['είσα'],
        genitive: ['είσας', 'είσης'],
        accusative: ['είσα'],
        vocative: ['είσα'],
      },
      plural: {
        nominative: ['είσες'],
        genitive: ['εισών'],
        accusative: ['είσες'],
        vocative: ['είσες'],
      },
    },
    n: {
      singular: { nominative: ['έν'], genitive: ['έντος'], accusative: ['έν'], vocative: ['έν'] },
      plural: {
        nominative: ['έντα'],
        genitive: ['έντων'],
        accusative: ['έντα'],
        vocative: ['έντα'],
      },
    },
  },
} satisfies Record<string, Record<Gender, Declension>>;

export type AdjectiveClass = keyof typeof ADJECTIVE_DECLENSIONS;
