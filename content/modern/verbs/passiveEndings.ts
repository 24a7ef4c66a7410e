import type { Conjugation, PersonalEndings } from './conjugation';

const FIRST_CONJUGATION_PRESENT: PersonalEndings = {
  singular: { first: ['ομαι'], second: ['εσαι'], third: ['εται'] },
  plural: { first: ['όμαστε'], second: ['εστε', 'όσαστε'], third: ['ονται'] },
};

const LEARNED_FIRST_CLASS_PRESENT: PersonalEndings = {
  singular: { first: ['ώμαι'], second: ['άσαι'], third: ['άται'] },
  plural: { first: ['όμαστε', 'ώμεθα'], second: ['άστε', 'άσθε'], third: ['ώνται'] },
};

/** The singular of the present imperative (γράφου) is obsolete in every passive conjugation. */
export const PASSIVE_CONJUGATIONS = {
  // First conjugation: γράφομαι
  ομαι: {
    present: FIRST_CONJUGATION_PRESENT,
    imperfect: {
      singular: {
        first: ['όμουν', 'όμουνα'],
        second: ['όσουν', 'όσουνα'],
        third: ['όταν', 'ότανε'],
      },
      plural: {
        first: ['όμασταν', 'όμαστε'],
        second: ['όσασταν', 'όσαστε'],
        third: ['ονταν', 'όντουσαν', 'όντανε'],
      },
    },
    imperative: { singular: [], plural: ['εστε'] },
  },
  // Loanwords in -άρω and -ίρω: σερβίρομαι, σερβιριζόμουν
  'ομαι(ιζόμουν)': {
    present: FIRST_CONJUGATION_PRESENT,
    imperfect: {
      singular: {
        first: ['ιζόμουν', 'όμουν'],
        second: ['ιζόσουν', 'όσουν'],
        third: ['ιζόταν', 'όταν'],
      },
      plural: {
        first: ['ιζόμασταν', 'όμασταν'],
        second: ['ιζόσασταν', 'όσασταν'],
        third: ['ονταν', 'ίζονταν'],
      },
    },
    imperative: { singular: [], plural: ['εστε'] },
  },
  // Second conjugation, first class: αγαπιέμαι
  ιέμαι: {
    present: {
      singular: { first: ['ι̯έμαι'], second: ['ι̯έσαι'], third: ['ι̯έται'] },
      plural: { first: ['ι̯όμαστε'], second: ['ι̯έστε', 'ι̯όσαστε'], third: ['ι̯ούνται', 'ι̯όνται'] },
    },
    imperfect: {
      singular: {
        first: ['ι̯όμουν', 'ι̯όμουνα'],
        second: ['ι̯όσουν', 'ι̯όσουνα'],
        third: ['ι̯όταν', 'ι̯ότανε'],
      },
      plural: {
        first: ['ι̯όμασταν', 'ι̯όμαστε'],
        second: ['ι̯όσασταν', 'ι̯όσαστε'],
        third: ['ι̯όνταν', 'ι̯ούνταν', 'ι̯όντουσαν', 'ι̯όντανε'],
      },
    },
    imperative: { singular: [], plural: ['ι̯έστε'] },
  },
  // Second conjugation, second class: θεωρούμαι
  ούμαι: {
    present: {
      singular: { first: ['ούμαι'], second: ['είσαι'], third: ['είται'] },
      plural: { first: ['ούμαστε'], second: ['είστε'], third: ['ούνται'] },
    },
    imperfect: {
      singular: { first: ['ούμουν'], second: ['ούσουν'], third: ['ούνταν', 'είτο'] },
      plural: {
        first: ['ούμασταν', 'ούμαστε'],
        second: ['ούσασταν', 'ούσαστε'],
        third: ['ούνταν', 'ούντο'],
      },
    },
    imperative: { singular: [], plural: ['είστε'] },
  },
  // θυμάμαι, κοιμάμαι, λυπάμαι, φοβάμαι
  άμαι: {
    present: {
      singular: { first: ['άμαι', 'ούμαι'], second: ['άσαι'], third: ['άται'] },
      plural: { first: ['όμαστε', 'ούμαστε'], second: ['άστε', 'όσαστε'], third: ['ούνται'] },
    },
    imperfect: {
      singular: {
        first: ['όμουν', 'όμουνα'],
        second: ['όσουν', 'όσουνα'],
        third: ['όταν', 'ότανε'],
      },
      plural: {
        first: ['όμασταν', 'όμαστε'],
        second: ['όσασταν', 'όσαστε'],
        third: ['όνταν', 'ούνταν', 'όντουσαν', 'όντανε'],
      },
    },
    imperative: { singular: [], plural: ['άστε'] },
  },
  // Learned verbs of the first class: εγγυώμαι
  ώμαι: {
    present: LEARNED_FIRST_CLASS_PRESENT,
    imperfect: {
      singular: { first: ['όμουν'], second: ['όσουν'], third: ['όταν', 'άτο'] },
      plural: {
        first: ['όμασταν', 'όμαστε'],
        second: ['όσασταν', 'όσαστε'],
        third: ['ώνταν', 'όνταν', 'ώντο'],
      },
    },
    imperative: { singular: [], plural: ['άστε'] },
  },
  // Those whose imperfect survives only in the third person: εκτιμώμαι, εκτιμάτο
  'ώμαι(άτο)': {
    present: LEARNED_FIRST_CLASS_PRESENT,
    imperfect: {
      singular: { first: [], second: [], third: ['άτο'] },
      plural: { first: [], second: [], third: ['ώνταν', 'ώντο'] },
    },
    imperative: { singular: [], plural: ['άστε'] },
  },
  // Ancient verbs in -όομαι: δικαιούμαι, δικαιούσαι
  'ούμαι(ούσαι)': {
    present: {
      singular: { first: ['ούμαι'], second: ['ούσαι'], third: ['ούται'] },
      plural: { first: ['ούμαστε', 'ούμεθα'], second: ['ούστε', 'ούσθε'], third: ['ούνται'] },
    },
    imperfect: {
      singular: { first: ['ούμουν'], second: ['ούσουν'], third: ['ούνταν', 'ούτο'] },
      plural: {
        first: ['ούμασταν', 'ούμαστε'],
        second: ['ούσασταν', 'ούσαστε'],
        third: ['ούνταν', 'ούντο'],
      },
    },
    imperative: { singular: [], plural: [] },
  },
  // Athematic verbs, whose imperfect survives in the third person: επιτίθεμαι
  εμαι: {
    present: {
      singular: { first: ['εμαι'], second: ['εσαι'], third: ['εται'] },
      plural: { first: ['έμεθα'], second: ['εστε', 'εσθε'], third: ['ενται'] },
    },
    imperfect: {
      singular: { first: [], second: [], third: ['ετο'] },
      plural: { first: [], second: [], third: ['εντο'] },
    },
    imperative: { singular: [], plural: ['εστε', 'εσθε'] },
  },
  // υφίσταμαι
  αμαι: {
    present: {
      singular: { first: ['αμαι'], second: ['ασαι'], third: ['αται'] },
      plural: { first: ['άμεθα'], second: ['ασθε', 'αστε'], third: ['ανται'] },
    },
    imperfect: {
      singular: { first: [], second: [], third: ['ατο'] },
      plural: { first: [], second: [], third: ['αντο'] },
    },
    imperative: { singular: [], plural: ['ασθε', 'αστε'] },
  },
  // εκρήγνυμαι
  υμαι: {
    present: {
      singular: { first: ['υμαι'], second: ['υσαι'], third: ['υται'] },
      plural: { first: ['ύμεθα'], second: ['υσθε', 'υστε'], third: ['υνται'] },
    },
    imperfect: {
      singular: { first: [], second: [], third: ['υτο'] },
      plural: { first: [], second: [], third: ['υντο'] },
    },
    imperative: { singular: [], plural: [] },
  },
  // υπόκειμαι
  ειμαι: {
    present: {
      singular: { first: ['ειμαι'], second: ['εισαι'], third: ['ειται'] },
      plural: { first: ['είμεθα'], second: ['εισθε', 'ειστε'], third: ['εινται'] },
    },
    imperfect: {
      singular: { first: [], second: [], third: ['ειτο'] },
      plural: { first: [], second: [], third: ['ειντο'] },
    },
    imperative: { singular: [], plural: [] },
  },
} satisfies Record<string, Conjugation>;
