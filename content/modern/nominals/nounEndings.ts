import { markMobile, stressPenult, type Declension } from './declension';

// The mark under ι̯ and υ̯ is GLIDE_MARK: the letter forms no syllable, so σπίτια has two.

const MASCULINE_DECLENSIONS = {
  // δρόμος; άνθρωπος, ανθρώπου
  'ος-οι': {
    singular: {
      nominative: ['ος'],
      genitive: [markMobile('ου')],
      accusative: ['ο'],
      vocative: ['ε'],
    },
    plural: {
      nominative: ['οι'],
      genitive: [markMobile('ων')],
      accusative: [markMobile('ους')],
      vocative: ['οι'],
    },
  },
  // αγώνας; φύλακας, φυλάκων; άντρας, αντρών
  'ας-ες': {
    singular: { nominative: ['ας'], genitive: ['α'], accusative: ['α'], vocative: ['α'] },
    plural: {
      nominative: ['ες'],
      genitive: [markMobile('ων')],
      accusative: ['ες'],
      vocative: ['ες'],
    },
  },
  // μαθητής; πολίτης, πολιτών
  'ης-ες': {
    singular: { nominative: ['ης'], genitive: ['η'], accusative: ['η'], vocative: ['η'] },
    plural: { nominative: ['ες'], genitive: ['ών'], accusative: ['ες'], vocative: ['ες'] },
  },
  // γονέας
  'έας-είς': {
    singular: { nominative: ['έας'], genitive: ['έα'], accusative: ['έα'], vocative: ['έα'] },
    plural: { nominative: ['είς'], genitive: ['έων'], accusative: ['είς'], vocative: ['είς'] },
  },
  // πρέσβης; πρύτανης, πρυτάνεις
  'ης-εις': {
    singular: { nominative: ['ης'], genitive: ['η', 'εως'], accusative: ['η'], vocative: ['η'] },
    plural: {
      nominative: [stressPenult('εις')],
      genitive: ['εων'],
      accusative: [stressPenult('εις')],
      vocative: [stressPenult('εις')],
    },
  },
  // συγγενής
  'ής-είς': {
    singular: { nominative: ['ής'], genitive: ['ή', 'ούς'], accusative: ['ή'], vocative: ['ή'] },
    plural: { nominative: ['είς'], genitive: ['ών'], accusative: ['είς'], vocative: ['είς'] },
  },
  // μπαμπάς; μπάρμπας, μπαρμπάδες
  'ας-άδες': {
    singular: { nominative: ['ας'], genitive: ['α'], accusative: ['α'], vocative: ['α'] },
    plural: { nominative: ['άδες'], genitive: ['άδων'], accusative: ['άδες'], vocative: ['άδες'] },
  },
  // ταξιτζής; φούρναρης, φουρνάρηδες
  'ης-ηδες': {
    singular: { nominative: ['ης'], genitive: ['η'], accusative: ['η'], vocative: ['η'] },
    plural: { nominative: ['ηδες'], genitive: ['ηδων'], accusative: ['ηδες'], vocative: ['ηδες'] },
  },
  // γυαλάκιας
  'ιας-ηδες': {
    singular: { nominative: ['ι̯ας'], genitive: ['ι̯α'], accusative: ['ι̯α'], vocative: ['ι̯α'] },
    plural: { nominative: ['ηδες'], genitive: ['ηδων'], accusative: ['ηδες'], vocative: ['ηδες'] },
  },
  // καφές
  'ές-έδες': {
    singular: { nominative: ['ές'], genitive: ['έ'], accusative: ['έ'], vocative: ['έ'] },
    plural: { nominative: ['έδες'], genitive: ['έδων'], accusative: ['έδες'], vocative: ['έδες'] },
  },
  // παππούς
  'ούς-ούδες': {
    singular: { nominative: ['ούς'], genitive: ['ού'], accusative: ['ού'], vocative: ['ού'] },
    plural: {
      nominative: ['ούδες'],
      genitive: ['ούδων'],
      accusative: ['ούδες'],
      vocative: ['ούδες'],
    },
  },
} satisfies Record<string, Declension>;

const FEMININE_DECLENSIONS = {
  // ελπίδα; ταυτότητα, ταυτοτήτων; θάλασσα, θαλασσών
  'α-ες': {
    singular: { nominative: ['α'], genitive: ['ας'], accusative: ['α'], vocative: ['α'] },
    plural: {
      nominative: ['ες'],
      genitive: [markMobile('ων')],
      accusative: ['ες'],
      vocative: ['ες'],
    },
  },
  // ψυχή; νίκη, νικών
  'η-ες': {
    singular: { nominative: ['η'], genitive: ['ης'], accusative: ['η'], vocative: ['η'] },
    plural: {
      nominative: ['ες'],
      genitive: [markMobile('ων')],
      accusative: ['ες'],
      vocative: ['ες'],
    },
  },
  // πόλη; δύναμη, δυνάμεις
  'η-εις': {
    singular: { nominative: ['η'], genitive: ['ης', 'εως'], accusative: ['η'], vocative: ['η'] },
    plural: {
      nominative: [stressPenult('εις')],
      genitive: ['εων'],
      accusative: [stressPenult('εις')],
      vocative: [stressPenult('εις')],
    },
  },
  // οδός; είσοδος, εισόδου. Unlike the masculine, it also has a vocative in -ο.
  'ος(ο)-οι': {
    singular: {
      nominative: ['ος'],
      genitive: [markMobile('ου')],
      accusative: ['ο'],
      vocative: ['ε', 'ο'],
    },
    plural: {
      nominative: ['οι'],
      genitive: [markMobile('ων')],
      accusative: [markMobile('ους')],
      vocative: ['οι'],
    },
  },
  // μαμά
  'ά-άδες': {
    singular: { nominative: ['ά'], genitive: ['άς'], accusative: ['ά'], vocative: ['ά'] },
    plural: { nominative: ['άδες'], genitive: ['άδων'], accusative: ['άδες'], vocative: ['άδες'] },
  },
  // αλεπού
  'ού-ούδες': {
    singular: { nominative: ['ού'], genitive: ['ούς'], accusative: ['ού'], vocative: ['ού'] },
    plural: {
      nominative: ['ούδες'],
      genitive: ['ούδων'],
      accusative: ['ούδες'],
      vocative: ['ούδες'],
    },
  },
  // ηχώ, which has no plural
  'ώ-ούς': {
    singular: { nominative: ['ώ'], genitive: ['ούς', 'ώς'], accusative: ['ώ'], vocative: ['ώ'] },
    plural: { nominative: [], genitive: [], accusative: [], vocative: [] },
  },
} satisfies Record<string, Declension>;

const NEUTER_DECLENSIONS = {
  // βιβλίο; πρόσωπο, προσώπου
  'ο-α': {
    singular: {
      nominative: ['ο'],
      genitive: [markMobile('ου')],
      accusative: ['ο'],
      vocative: ['ο'],
    },
    plural: { nominative: ['α'], genitive: [markMobile('ων')], accusative: ['α'], vocative: ['α'] },
  },
  // παιδί; σπίτι, σπιτιού
  'ι-ια': {
    singular: { nominative: ['ι'], genitive: ['ι̯ού'], accusative: ['ι'], vocative: ['ι'] },
    plural: { nominative: ['ι̯α'], genitive: ['ι̯ών'], accusative: ['ι̯α'], vocative: ['ι̯α'] },
  },
  // ρολόι, ρολογιού
  'ι-για': {
    singular: { nominative: ['ι'], genitive: ['γι̯ού'], accusative: ['ι'], vocative: ['ι'] },
    plural: { nominative: ['γι̯α'], genitive: ['γι̯ών'], accusative: ['γι̯α'], vocative: ['γι̯α'] },
  },
  // μίλι, μιλίου
  'ι-ίου': {
    singular: { nominative: ['ι'], genitive: ['ίου'], accusative: ['ι'], vocative: ['ι'] },
    plural: { nominative: ['ι̯α'], genitive: ['ίων'], accusative: ['ι̯α'], vocative: ['ι̯α'] },
  },
  // βράδυ, βραδιού
  'υ-ια': {
    singular: { nominative: ['υ'], genitive: ['ι̯ού'], accusative: ['υ'], vocative: ['υ'] },
    plural: { nominative: ['ι̯α'], genitive: ['ι̯ών'], accusative: ['ι̯α'], vocative: ['ι̯α'] },
  },
  // δίχτυ, διχτυού
  'υ-υα': {
    singular: { nominative: ['υ'], genitive: ['υ̯ού'], accusative: ['υ'], vocative: ['υ'] },
    plural: { nominative: ['υ̯α'], genitive: ['υ̯ών'], accusative: ['υ̯α'], vocative: ['υ̯α'] },
  },
  // οξύ
  'ύ-έα': {
    singular: { nominative: ['ύ'], genitive: ['έος'], accusative: ['ύ'], vocative: ['ύ'] },
    plural: { nominative: ['έα'], genitive: ['έων'], accusative: ['έα'], vocative: ['έα'] },
  },
  // λάθος, λαθών; έδαφος, εδάφους
  'ος-η': {
    singular: {
      nominative: ['ος'],
      genitive: [stressPenult('ους')],
      accusative: ['ος'],
      vocative: ['ος'],
    },
    plural: {
      nominative: [stressPenult('η')],
      genitive: ['ών'],
      accusative: [stressPenult('η')],
      vocative: [stressPenult('η')],
    },
  },
  // εκκρεμές
  'ές-ή': {
    singular: { nominative: ['ές'], genitive: ['ούς'], accusative: ['ές'], vocative: ['ές'] },
    plural: { nominative: ['ή'], genitive: ['ών'], accusative: ['ή'], vocative: ['ή'] },
  },
  // κύμα; όνομα, ονόματος
  'α-ατα': {
    singular: { nominative: ['α'], genitive: ['ατος'], accusative: ['α'], vocative: ['α'] },
    plural: { nominative: ['ατα'], genitive: ['άτων'], accusative: ['ατα'], vocative: ['ατα'] },
  },
  // γράψιμο, γραψίματος
  'ο-ατα': {
    singular: { nominative: ['ο'], genitive: ['ατος'], accusative: ['ο'], vocative: ['ο'] },
    plural: { nominative: ['ατα'], genitive: ['άτων'], accusative: ['ατα'], vocative: ['ατα'] },
  },
  // κρέας, κρεάτων; γεγονός; καθεστώς
  'ς-τα': {
    singular: { nominative: ['ς'], genitive: ['τος'], accusative: ['ς'], vocative: ['ς'] },
    plural: {
      nominative: ['τα'],
      genitive: [stressPenult('των')],
      accusative: ['τα'],
      vocative: ['τα'],
    },
  },
  // προϊόν; καθήκον, καθηκόντων; σύμπαν
  'ν-ντα': {
    singular: { nominative: ['ν'], genitive: ['ντος'], accusative: ['ν'], vocative: ['ν'] },
    plural: {
      nominative: ['ντα'],
      genitive: [stressPenult('ντων')],
      accusative: ['ντα'],
      vocative: ['ντα'],
    },
  },
} satisfies Record<string, Declension>;

/** A class is named after its nominative ending and the ending that distinguishes it, usually the plural. */
export const NOUN_DECLENSIONS = {
  ...MASCULINE_DECLENSIONS,
  ...FEMININE_DECLENSIONS,
  ...NEUTER_DECLENSIONS,
};

export type NounClass = keyof typeof NOUN_DECLENSIONS;
