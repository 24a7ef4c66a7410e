/** Every grammatical feature with its values, in the order in which a grammar lists them. */
export const FEATURE_VALUES = {
  tense: [
    'present',
    'imperfect',
    'future',
    'futureContinuous',
    'aorist',
    'perfect',
    'pluperfect',
    'futurePerfect',
  ],
  mood: [
    'indicative',
    'subjunctive',
    'optative',
    'conditional',
    'imperative',
    'infinitive',
    'participle',
  ],
  voice: ['active', 'middle', 'passive', 'mediopassive'],
  person: ['first', 'second', 'third'],
  case: ['nominative', 'genitive', 'dative', 'accusative', 'vocative'],
  number: ['singular', 'plural'],
  gender: ['m', 'f', 'n'],
  degree: ['comparative', 'superlative'],
  variant: ['secondAorist', 'secondPerfect', 'weak'],
} as const;

export type FeatureName = keyof typeof FEATURE_VALUES;
export type FeatureValue<Name extends FeatureName> = (typeof FEATURE_VALUES)[Name][number];

export const FEATURE_NAMES = Object.keys(FEATURE_VALUES) as FeatureName[];

export type Tense = FeatureValue<'tense'>;
export type Mood = FeatureValue<'mood'>;
export type Voice = FeatureValue<'voice'>;
export type Person = FeatureValue<'person'>;
export type Case = FeatureValue<'case'>;
export type GrammaticalNumber = FeatureValue<'number'>;
export type Gender = FeatureValue<'gender'>;
export type Degree = FeatureValue<'degree'>;
export type Variant = FeatureValue<'variant'>;

/** The features of one paradigm cell. A feature that does not apply is absent. */
export type Features = { [Name in FeatureName]?: FeatureValue<Name> };

/** A string for each value of each feature. */
export type FeatureTable = { [Name in FeatureName]: Record<FeatureValue<Name>, string> };

/** Returns the entry of `table` for the value that `features` has for `name`, if it has one. */
export function lookUpFeature<Name extends FeatureName>(
  table: FeatureTable,
  features: Features,
  name: Name,
): string | undefined {
  const value: FeatureValue<Name> | undefined = features[name];
  return value === undefined ? undefined : table[name][value];
}
