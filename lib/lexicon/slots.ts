import {
  FEATURE_NAMES,
  type FeatureName,
  type Features,
  type FeatureValue,
} from '@/lib/grammar/features';

/** Selects the feature columns of a row of `slots` as a `FeatureColumns`. */
export const FEATURE_COLUMNS = FEATURE_NAMES.map((name) => `slots."${name}"`).join(', ');

export type FeatureColumns = { [Name in FeatureName]: FeatureValue<Name> | null };

export function extractFeatures(row: FeatureColumns): Features {
  const presentNames = FEATURE_NAMES.filter((name) => row[name] !== null);
  return Object.fromEntries(presentNames.map((name) => [name, row[name]]));
}
