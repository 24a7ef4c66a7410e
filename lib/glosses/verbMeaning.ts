import type { Features, Tense } from '@/lib/grammar/features';

import type { OtherSenseKey, VerbInflections, VerbSense } from './glossInflections';

/** What a Greek verb form means, in the categories of English. */
export interface VerbMeaning {
  sense: VerbSense;
  tense: Tense;
  /** `benefactive` is the plain Ancient middle: "loosen for oneself". */
  diathesis: 'active' | 'passive' | 'benefactive';
}

type VoiceMeaning = Omit<VerbMeaning, 'tense'>;

/** The tenses of a perfect with present meaning: οἶδα "I know", ᾔδη "I knew". */
const PRESENT_MEANING_TENSES: Partial<Record<Tense, Tense>> = {
  perfect: 'present',
  pluperfect: 'imperfect',
  futurePerfect: 'future',
};

const IMPERFECTIVE_TENSES: Tense[] = ['present', 'imperfect', 'futureContinuous'];

/** The keys of a middle that has its own meaning in one tense: τιμήσομαι "I will be honored". */
const MIDDLE_SENSE_KEYS: Partial<Record<Tense, OtherSenseKey>> = {
  future: 'futureMiddle',
  aorist: 'aoristMiddle',
  perfect: 'perfectMiddle',
  pluperfect: 'perfectMiddle',
  futurePerfect: 'perfectMiddle',
};

function createActiveMeaning(sense: VerbSense): VoiceMeaning {
  return { sense, diathesis: 'active' };
}

function lacksActive(verb: VerbInflections, tense: Tense): boolean {
  return verb.deponent !== undefined || verb.tensesWithoutActive?.includes(tense) === true;
}

function isPerfective({ tense = 'present' }: Features): boolean {
  return !IMPERFECTIVE_TENSES.includes(tense);
}

function resolveActive(verb: VerbInflections, features: Features): VoiceMeaning {
  const { main, perfective, imperative } = verb.senses;
  if (imperative && features.mood === 'imperative') return createActiveMeaning(imperative);
  if (perfective && isPerfective(features)) return createActiveMeaning(perfective);
  return createActiveMeaning(main);
}

function resolveMiddle(verb: VerbInflections, tense: Tense): VoiceMeaning {
  const { main, middle } = verb.senses;
  // Such a middle only supplies the missing tense: ἀκούω "I hear", ἀκούσομαι "I will hear".
  if (lacksActive(verb, tense)) return createActiveMeaning(main);
  if (middle) return createActiveMeaning(middle);
  if (main.isIntransitive || main.isStative) return createActiveMeaning(main);
  return { sense: main, diathesis: 'benefactive' };
}

function resolvePassive(verb: VerbInflections, features: Features): VoiceMeaning {
  const { main, middle, passive, passivePerfective } = verb.senses;
  if (passivePerfective && isPerfective(features)) return createActiveMeaning(passivePerfective);
  if (passive) return createActiveMeaning(passive);
  if (verb.deponent === 'passive') {
    return middle ? createActiveMeaning(middle) : resolveActive(verb, features);
  }
  if (main.isIntransitive) return createActiveMeaning(middle ?? main);
  return { sense: main, diathesis: 'passive' };
}

function resolveMediopassive(verb: VerbInflections, features: Features): VoiceMeaning {
  const { main, middle } = verb.senses;
  return middle || verb.deponent
    ? createActiveMeaning(middle ?? main)
    : resolvePassive(verb, features);
}

function findPresentMeaningSense(verb: VerbInflections, features: Features): VerbSense | undefined {
  const { perfect, secondPerfect } = verb.senses;
  if (features.variant === 'secondPerfect' && secondPerfect) {
    return secondPerfect.isStative ? secondPerfect : undefined;
  }
  // A future perfect has this meaning in either voice: ἑστήξω and ἑστήξομαι are "I will stand".
  if (features.tense === 'futurePerfect') return perfect;
  return features.voice === 'active' || lacksActive(verb, 'perfect') ? perfect : undefined;
}

export function resolveVerbMeaning(verb: VerbInflections, features: Features): VerbMeaning {
  const { tense = 'present', voice = 'active', variant } = features;

  const { main } = verb.senses;
  if (main.isFuturate && tense === 'present' && features.mood === 'indicative') {
    return { ...createActiveMeaning(main), tense: 'future' };
  }

  const presentMeaningTense = PRESENT_MEANING_TENSES[tense];
  const presentMeaningSense = findPresentMeaningSense(verb, features);
  if (presentMeaningTense && presentMeaningSense) {
    return { ...createActiveMeaning(presentMeaningSense), tense: presentMeaningTense };
  }

  const variantSense = variant && variant !== 'weak' && verb.senses[variant];
  if (variantSense) return { ...createActiveMeaning(variantSense), tense };

  const middleKey = (voice === 'middle' || voice === 'mediopassive') && MIDDLE_SENSE_KEYS[tense];
  const middleSense = middleKey && verb.senses[middleKey];
  if (middleSense) return { ...createActiveMeaning(middleSense), tense };

  switch (voice) {
    case 'active':
      return { ...resolveActive(verb, features), tense };
    case 'middle':
      return { ...resolveMiddle(verb, tense), tense };
    case 'passive':
      return { ...resolvePassive(verb, features), tense };
    case 'mediopassive':
      return { ...resolveMediopassive(verb, features), tense };
  }
}
