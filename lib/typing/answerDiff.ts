import type { Alignment, LetterPair } from './alignment';
import { formatLetter, parseLetters } from './letters';
import { normalizeAnswer } from './normalizeAnswer';

/**
 * The typed line has `wrong` letters, and a `gap` without text where letters are missing. The
 * answer line has a `correction` for each of them.
 */
type SegmentKind = 'match' | 'wrong' | 'gap' | 'correction';

/** Adjacent letters of one kind. */
export interface DiffSegment {
  kind: SegmentKind;
  text: string;
}

export type DiffWord = DiffSegment[];

export interface AnswerDiff {
  typedWords: DiffWord[];
  expectedWords: DiffWord[];
}

/** Starts a word at each matching space, and merges adjacent segments of one kind. */
function groupIntoWords(segments: DiffSegment[]): DiffWord[] {
  let word: DiffWord = [];
  const words = [word];
  for (const { kind, text } of segments) {
    const previousSegment = word.at(-1);
    if (kind === 'match' && text === ' ') {
      word = [];
      words.push(word);
    } else if (previousSegment?.kind === kind) {
      previousSegment.text += text;
    } else {
      word.push({ kind, text });
    }
  }
  return words;
}

function createTypedSegments(pairs: LetterPair[]): DiffSegment[] {
  return pairs.flatMap(({ typed, isMatch }, index): DiffSegment[] => {
    if (typed !== null) return [{ kind: isMatch ? 'match' : 'wrong', text: formatLetter(typed) }];
    const followsMismatch = pairs[index - 1]?.isMatch === false;
    return followsMismatch ? [] : [{ kind: 'gap', text: '' }];
  });
}

/** The answer line has the lexicon's diacritics, also if `spelling` is a monotonic conversion. */
export function createAnswerDiff({ spelling, pairs }: Alignment): AnswerDiff {
  const expectedPairs = pairs.filter((pair) => pair.expected !== null);
  const expectedSegments = parseLetters(normalizeAnswer(spelling.text)).map(
    (letter, index): DiffSegment => ({
      kind: expectedPairs[index]?.isMatch ? 'match' : 'correction',
      text: formatLetter(letter),
    }),
  );
  return {
    typedWords: groupIntoWords(createTypedSegments(pairs)),
    expectedWords: groupIntoWords(expectedSegments),
  };
}
