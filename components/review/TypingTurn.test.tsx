import { screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressButton } from '@/test/screens';
import {
  enterText,
  getAnswerField,
  pressKeys,
  startTypingSession,
  submitAnswer,
} from '@/test/typingScreens';

/** τῷ */
const ANCIENT_FORM_ID = 'grc-ho:dat.sg.m';
/** έγραψαν */
const MODERN_FORM_ID = 'el-grafo:aor.ind.act.3.pl';

function readSessionLogs({ database }) {
  return database.queryRows(
    "SELECT grade, mode, typed FROM review_logs WHERE previous_state != 'new'",
  );
}

describe('the answer field', () => {
  it('turns off every feature that could reveal the answer', async () => {
    await startTypingSession([MODERN_FORM_ID]);

    expect(getAnswerField().props).toMatchObject({
      autoCapitalize: 'none',
      autoCorrect: false,
      spellCheck: false,
      autoComplete: 'off',
    });
  });

  it('shows θα as a fixed prefix', async () => {
    await startTypingSession(['el-grafo:fut.ind.act.1.sg']);

    expect(screen.getByText('θα')).toBeOnTheScreen();
    expect(getAnswerField()).toHaveDisplayValue('');
  });

  it('asks for Greek letters and does not grade Latin ones', async () => {
    await startTypingSession(['grc-logos:nom.sg']);

    await submitAnswer('logos');

    expect(screen.getByRole('alert')).toHaveTextContent('Type your answer in Greek letters.');
    expect(getAnswerField()).toHaveDisplayValue('logos');
  });

  it('removes its message once the text is Greek', async () => {
    await startTypingSession(['grc-logos:nom.sg']);
    await submitAnswer('logos');

    enterText('λ');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps its text during a visit to the grid', async () => {
    await startTypingSession([ANCIENT_FORM_ID]);
    enterText('τω');

    await pressButton('Grid');
    await pressButton('Back');

    expect(getAnswerField()).toHaveDisplayValue('τω');
  });

  it('is absent for an uninflected word, which is self-graded', async () => {
    await startTypingSession(['el-kai:base']);

    expect(screen.queryByLabelText('Your answer')).toBeNull();
    expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  });
});

describe('the in-app keyboard', () => {
  it('types ᾖ', async () => {
    await startTypingSession([ANCIENT_FORM_ID]);

    pressKeys('η', 'Iota subscript', 'Circumflex', 'Smooth breathing');

    expect(getAnswerField()).toHaveDisplayValue('ᾖ');
  });

  it('deletes a letter with its marks', async () => {
    await startTypingSession([ANCIENT_FORM_ID]);

    pressKeys('τ', 'ω', 'Circumflex', 'Delete');

    expect(getAnswerField()).toHaveDisplayValue('τ');
  });

  it('shows which marks the last letter has and which it cannot have', async () => {
    await startTypingSession([ANCIENT_FORM_ID]);

    pressKeys('ε', 'Acute accent');

    expect(screen.getByRole('button', { name: 'Acute accent' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Circumflex' })).toBeDisabled();
  });

  it('has no polytonic keys for Modern', async () => {
    await startTypingSession([MODERN_FORM_ID]);

    expect(screen.getAllByRole('button', { name: /^(Accent|Diaeresis)$/ })).toHaveLength(2);
    expect(
      screen.queryByRole('button', { name: /breathing|circumflex|grave|subscript/i }),
    ).toBeNull();
  });
});

describe('the switch to the system keyboard', () => {
  it('keeps the typed text', async () => {
    await startTypingSession([ANCIENT_FORM_ID]);
    pressKeys('τ', 'ω');

    await pressButton('Use the system keyboard');

    expect(getAnswerField()).toHaveProp('showSoftInputOnFocus', true);
    expect(getAnswerField()).toHaveDisplayValue('τω');
  });

  it('is remembered after a relaunch', async () => {
    const device = await startTypingSession([ANCIENT_FORM_ID]);
    await pressButton('Use the system keyboard');

    screen.unmount();
    await launchApp(device);
    await pressButton('Start');

    expect(getAnswerField()).toHaveProp('showSoftInputOnFocus', true);
  });

  it('leaves the diacritic keys available', async () => {
    await startTypingSession([ANCIENT_FORM_ID], { keyboard: 'system' });
    enterText('τω');

    pressKeys('Circumflex', 'Iota subscript');

    expect(getAnswerField()).toHaveDisplayValue('τῷ');
  });

  it('can be reversed', async () => {
    await startTypingSession([ANCIENT_FORM_ID], { keyboard: 'system' });

    await pressButton('Use the Greek keys');

    expect(getAnswerField()).toHaveProp('showSoftInputOnFocus', false);
    expect(screen.getByRole('button', { name: 'ψ' })).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('shows the full spelling of an answer that was accepted without diacritics', async () => {
    await startTypingSession([ANCIENT_FORM_ID], { strictness: 'ignoreAll' });

    await submitAnswer('τω');

    expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
    expect(screen.getByText('τῷ')).toBeOnTheScreen();
  });

  it('names another form of the same word', async () => {
    await startTypingSession(['grc-luo:aor.ind.act.3.sg']);

    await submitAnswer('ἔλυε');

    expect(screen.getByText("That's the imperfect, 3rd singular.")).toBeOnTheScreen();
  });

  it('counts an empty answer as wrong and shows the form', async () => {
    await startTypingSession([ANCIENT_FORM_ID]);

    await pressButton('Check');

    expect(screen.getByRole('heading', { name: 'Incorrect' })).toBeOnTheScreen();
    expect(screen.getByText('τῷ')).toBeOnTheScreen();
  });

  it.each([
    ['έγραψαν', /^Good/],
    ['έγραψε', /^Again/],
  ])('of %s proposes %s', async (typed, expectedName) => {
    await startTypingSession([MODERN_FORM_ID]);

    await submitAnswer(typed);

    expect(screen.getByRole('button', { name: /suggested$/ })).toHaveAccessibleName(expectedName);
  });

  it('logs an overriding grade with the mode and the typed text', async () => {
    const device = await startTypingSession([MODERN_FORM_ID]);
    await submitAnswer('εγραψαν');

    await pressButton(/^Hard/);

    expect(await readSessionLogs(device)).toEqual([{ grade: 2, mode: 'type', typed: 'εγραψαν' }]);
  });

  it('is not graded by the second tap of a double tap on Check', async () => {
    const device = await startTypingSession([MODERN_FORM_ID]);

    pressKeys('Check', /^Easy/);
    await advanceTime();

    expect(await readSessionLogs(device)).toEqual([]);
  });

  it('is followed by an empty field on the next card', async () => {
    await startTypingSession([MODERN_FORM_ID, 'el-thalassa:gen.pl']);
    await submitAnswer('έγραψαν');

    await pressButton(/^Good/);

    expect(getAnswerField()).toHaveDisplayValue('');
  });
});
