import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PALETTES } from '@/constants/colors';
import { Grade } from '@/lib/scheduling/card';
import { advanceTime, answerCards, launchApp, pressButton } from '@/test/screens';
import { createTestDevice, gradeForms } from '@/test/testDevice';

const VERB_FORM_ID = 'el-grafo:aor.ind.act.3.pl';
const NOUN_FORM_ID = 'el-thalassa:gen.pl';

/** Starts a session whose only cards are `formIds`, all overdue. */
async function startSession(...formIds) {
  const device = await createTestDevice({ newPerDay: 0 });
  await gradeForms(device, formIds, Grade.Easy, new Date('2026-12-01T12:00'));
  await launchApp(device);
  await pressButton('Start');
  return device;
}

function readSessionLogs({ database }) {
  return database.queryRows("SELECT grade FROM review_logs WHERE previous_state != 'new'");
}

describe('the front', () => {
  it('shows the lemma, the label and the gloss of the form', async () => {
    await startSession(VERB_FORM_ID);

    expect(screen.getByText('γράφω')).toBeOnTheScreen();
    expect(screen.getByText('Aorist indicative active')).toBeOnTheScreen();
    expect(screen.getByText('3rd person plural')).toBeOnTheScreen();
    expect(screen.getByText('“they wrote”')).toBeOnTheScreen();
  });

  it('says when a card is new', async () => {
    await launchApp(await createTestDevice());

    await pressButton('Start');

    expect(screen.getByText('New · Articles')).toBeOnTheScreen();
  });

  it('does not contain the answer, even for VoiceOver', async () => {
    await startSession(VERB_FORM_ID);

    expect(screen.queryByText('έγραψαν', { includeHiddenElements: true })).toBeNull();
  });

  it('hides the meaning of an uninflected word', async () => {
    await startSession('el-kai:base');

    expect(screen.getByText('What does it mean?')).toBeOnTheScreen();
    expect(screen.queryByText(/^“?and/)).toBeNull();
  });
});

describe('the answer', () => {
  it('is revealed by a tap on the card', async () => {
    await startSession(VERB_FORM_ID);

    act(() => fireGestureHandler(getByGestureTestId('cardTap')));
    await advanceTime();

    expect(screen.getByText('έγραψαν')).toBeOnTheScreen();
  });

  it('has its ending in the accent color', async () => {
    await startSession(VERB_FORM_ID);

    await pressButton('Show answer');

    expect(screen.getByText('αν')).toHaveStyle({ color: PALETTES.light.modern.accent });
  });

  it('lists the alternatives', async () => {
    await startSession(VERB_FORM_ID);

    await pressButton('Show answer');

    expect(screen.getByText(/γράψανε/)).toBeOnTheScreen();
  });

  it('is the meaning for an uninflected word', async () => {
    await startSession('el-kai:base');

    await pressButton('Show answer');

    expect(screen.getByText(/^and/)).toBeOnTheScreen();
  });
});

describe('grading', () => {
  it('plays a haptic', async () => {
    const { services } = await startSession(VERB_FORM_ID);

    await answerCards('Good');

    expect(services.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('moves a failed card to the learning count', async () => {
    await startSession(VERB_FORM_ID, NOUN_FORM_ID);

    await answerCards('Again');

    expect(screen.getByLabelText('0 new, 1 learning, 1 due')).toBeOnTheScreen();
  });

  it('writes one log for two taps on Good', async () => {
    const device = await startSession(VERB_FORM_ID, NOUN_FORM_ID);
    await pressButton('Show answer');

    fireEvent.press(screen.getByRole('button', { name: /^Good/ }));
    await pressButton(/^Good/);

    expect(await readSessionLogs(device)).toHaveLength(1);
  });

  it('ignores the second tap of a double tap on Show answer', async () => {
    const device = await startSession(VERB_FORM_ID);

    fireEvent.press(screen.getByRole('button', { name: 'Show answer' }));
    await advanceTime(160);
    await pressButton(/^Good/);

    expect(await readSessionLogs(device)).toEqual([]);
  });
});

describe('a grade that cannot be written', () => {
  async function failGrade() {
    const device = await startSession(VERB_FORM_ID);
    await pressButton('Show answer');
    jest
      .spyOn(device.services.connection, 'runStatement')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton(/^Hard/);
    return device;
  }

  it('keeps the card and says so', async () => {
    await failGrade();

    expect(screen.getByText('έγραψαν')).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn't save your answer/)).toBeOnTheScreen();
  });

  it('is saved by Retry', async () => {
    const device = await failGrade();

    await pressButton('Retry');

    expect(await readSessionLogs(device)).toEqual([{ grade: Grade.Hard }]);
  });
});

describe('undo', () => {
  it('is disabled before the first grade', async () => {
    await startSession(VERB_FORM_ID);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('returns from the end screen to the last card', async () => {
    await startSession(VERB_FORM_ID);
    await answerCards('Good');

    await pressButton('Undo');

    expect(screen.getByText('“they wrote”')).toBeOnTheScreen();
    expect(screen.getByLabelText('0 new, 0 learning, 1 due')).toBeOnTheScreen();
  });

  it('returns the allowance of a new card', async () => {
    await launchApp(await createTestDevice());
    await pressButton('Start');
    await answerCards('Good', 2);

    await pressButton('Undo');
    await pressButton('End session');

    expect(screen.getByLabelText('New today: 19')).toBeOnTheScreen();
  });
});

describe('the end screen', () => {
  async function finishWithOneMiss() {
    await startSession(VERB_FORM_ID);
    await answerCards('Again');
    await answerCards('Good');
  }

  it('shows the cards reviewed and the accuracy', async () => {
    await finishWithOneMiss();

    expect(screen.getByLabelText('Cards reviewed: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy: 50%')).toBeOnTheScreen();
  });

  it('opens the grid cell of a missed form', async () => {
    await finishWithOneMiss();

    await pressButton(/^έγραψαν/);

    expect(screen).toHavePathnameWithParams('/grid/el-grafo?marked=aor.ind.act.3.pl');
  });
});

describe('after a visit to the entry of the displayed word', () => {
  it('keeps the revealed card', async () => {
    await startSession(VERB_FORM_ID);
    await pressButton('Show answer');
    await pressButton('Entry');

    await pressButton('Back');

    expect(screen.getByText('έγραψαν')).toBeOnTheScreen();
  });

  it('skips the card if the word was suspended there', async () => {
    await startSession(VERB_FORM_ID);
    await pressButton('Entry');
    await pressButton('Suspend cards');

    await pressButton('Back');

    expect(screen.getByText('Nothing to study')).toBeOnTheScreen();
  });
});
