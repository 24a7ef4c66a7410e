import * as fc from 'fast-check';

import { readLexicon } from '@/content/lexicon/readLexicon';
import { LANGUAGES } from '@/lib/grammar/categories';
import { STRICTNESS_LEVELS } from '@/lib/settings/settings';

import { checkAnswer } from './checkAnswer';
import { findInputError } from './inputError';
import { applyKeystroke, EMPTY_FIELD, LETTER_ROWS, MARK_KEYS } from './keyboard';
import { MARK_DEFINITIONS } from './marks';
import { getParticle } from './particle';

const CHARACTER_KEYS = [...Object.values(LETTER_ROWS).flat(), ' '];

/** Returns the field's text after pressing the keys for `spelling`. A character without a key is lost. */
function enterWithKeys(spelling, particle, markKeys) {
  const letters = spelling
    .slice(particle?.length)
    .normalize('NFD')
    .toLowerCase()
    .match(/\P{M}\p{M}*/gu);
  const keystrokes = letters.flatMap((letter) => [
    ...CHARACTER_KEYS.filter((character) => letter.startsWith(character)).map((character) => ({
      kind: 'character',
      character,
    })),
    ...markKeys
      .filter((mark) => letter.includes(MARK_DEFINITIONS[mark].combiningCharacter))
      .map((mark) => ({ kind: 'mark', mark })),
  ]);
  return keystrokes.reduce(applyKeystroke, EMPTY_FIELD).text;
}

function createElementArbitrary(elements) {
  return fc.noBias(fc.nat(elements.length - 1)).map((index) => elements[index]);
}

function createSpellingArbitrary(language) {
  return createElementArbitrary(readLexicon(language))
    .chain((entry) => createElementArbitrary(entry.generateParadigm().forms))
    .chain((form) =>
      createElementArbitrary([form.text, ...form.alternatives]).map((spelling) => ({
        form,
        spelling,
      })),
    );
}

it.each(LANGUAGES)(
  'any %s form can be entered with the in-app keys and is correct at every strictness',
  (language) => {
    const markKeyOrders = fc.shuffledSubarray(MARK_KEYS[language], {
      minLength: MARK_KEYS[language].length,
    });

    fc.assert(
      fc.property(
        createSpellingArbitrary(language),
        markKeyOrders,
        fc.boolean(),
        ({ form, spelling }, markKeys, acceptMonotonicAncient) => {
          const typed = enterWithKeys(spelling, getParticle(form.text), markKeys);

          const outcomes = STRICTNESS_LEVELS.map(
            (strictness) =>
              checkAnswer(typed, form, [], { language, strictness, acceptMonotonicAncient })
                .outcome,
          );

          expect(findInputError(typed)).toBeNull();
          expect(outcomes).toEqual(['correct', 'correct', 'correct']);
        },
      ),
      { seed: 5, numRuns: 200 },
    );
  },
);
