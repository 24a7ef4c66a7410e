import { launchSearch } from '@/test/lexicon';
import { answerCards, launchApp, pressButton } from '@/test/screens';
import { createTestDevice } from '@/test/testDevice';
import { startTypingSession, submitAnswer } from '@/test/typingScreens';
import { listSpokenElements } from '@/test/voiceOver';

/** γράφουν, also γράφουνε */
const FORM_ID = 'el-grafo:pres.ind.act.3.pl';
const OTHER_SCRIPT_PATTERNS = { en: /\p{Script=Greek}/u, el: /\p{Script=Latin}/u };

/** The IPA of an entry is left out, because it shares letters with Greek. */
function listElementsInWrongLanguage() {
  return listSpokenElements().filter(
    ({ label, language }) =>
      OTHER_SCRIPT_PATTERNS[language].test(label) && !label.startsWith('Pronounced'),
  );
}

describe('VoiceOver speaks Greek in Greek and English in English', () => {
  it.each([
    '/',
    '/decks',
    '/lexicon',
    '/settings',
    '/diacritics',
    '/lemma/el-grafo?marked=aor.ind.act.3.pl',
    '/lemma/grc-logos',
    '/grid/el-grafo?marked=pres.ind.act.3.pl',
    '/grid/el-kai',
  ])('on %s', async (initialUrl) => {
    await launchApp(await createTestDevice(), { initialUrl });

    expect(listElementsInWrongLanguage()).toEqual([]);
  });

  it('on a revealed card', async () => {
    await startTypingSession([FORM_ID], { mode: 'flash' });

    await pressButton('Show answer');

    expect(listElementsInWrongLanguage()).toEqual([]);
  });

  it('on the Greek keyboard', async () => {
    await startTypingSession([FORM_ID]);

    expect(listElementsInWrongLanguage()).toEqual([]);
  });

  it.each(['Γράφουν', 'γράφον'])('after the answer %s', async (typed) => {
    await startTypingSession([FORM_ID]);

    await submitAnswer(typed);

    expect(listElementsInWrongLanguage()).toEqual([]);
  });

  it('at the end of a session with a missed form', async () => {
    await startTypingSession([FORM_ID], { mode: 'flash' });

    await answerCards('Again');
    await answerCards('Good');

    expect(listElementsInWrongLanguage()).toEqual([]);
  });
});

it('reads all of a search result to VoiceOver, with each part in its language', async () => {
  await launchSearch('ancient', 'λογοις');

  expect(listSpokenElements()).toEqual(
    expect.arrayContaining([
      { label: 'λόγος', language: 'el' },
      { label: expect.stringMatching(/^word.*, noun, masculine, rank \d+$/), language: 'en' },
      { label: 'λόγοις', language: 'el' },
      { label: 'dative plural', language: 'en' },
    ]),
  );
});
