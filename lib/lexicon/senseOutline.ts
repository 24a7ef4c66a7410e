import type { Sense } from './definitions';

interface NumberedSense extends Sense {
  /** "1", "2" for main senses; "a", "b" for the subsenses of each. */
  marker: string;
}

const SUBSENSE_MARKERS = 'abcdefghijklmnopqrstuvwxyz';
const PREVIEW_SENSE_COUNT = 4;
/** Hiding one sense would save no more room than the button that shows it takes. */
const MAX_UNABRIDGED_SENSE_COUNT = PREVIEW_SENSE_COUNT + 1;

export function numberSenses(senses: Sense[]): NumberedSense[] {
  let mainCount = 0;
  let subsenseCount = 0;
  return senses.map(({ level, text }) => {
    if (level === 1) {
      mainCount += 1;
      subsenseCount = 0;
      return { level, text, marker: String(mainCount) };
    }
    const marker = SUBSENSE_MARKERS.charAt(subsenseCount % SUBSENSE_MARKERS.length);
    subsenseCount += 1;
    return { level, text, marker };
  });
}

/** Returns the senses of a collapsed entry: the first main senses, and subsenses if room remains. */
export function selectPreviewSenses(senses: NumberedSense[]): NumberedSense[] {
  if (senses.length <= MAX_UNABRIDGED_SENSE_COUNT) return senses;
  const previewSenses = [
    ...senses.filter((sense) => sense.level === 1),
    ...senses.filter((sense) => sense.level === 2),
  ].slice(0, PREVIEW_SENSE_COUNT);
  return senses.filter((sense) => previewSenses.includes(sense));
}
