import { fireEvent, screen } from '@testing-library/react-native';

import { readCard } from '@/lib/cards/cardTable';
import { repeatForm, studyAt } from '@/test/reviewHistory';
import { answerCards, launchApp, pressButton, pressControl } from '@/test/screens';
import { createTestDevice } from '@/test/testDevice';

const WEAK_FORM_ID = 'el-thalassa:gen.pl';

/** One review on December 20, one yesterday, and 21 today of which 12 are correct. */
async function launchWithHistory(initialUrl) {
  const device = await createTestDevice({ newPerDay: 1 });
  await studyAt(device, ['2026-12-20T12:00', '2027-01-10T12:00']);
  await repeatForm(device, WEAK_FORM_ID, { wrongCount: 8, correctCount: 12 });
  await launchApp(device, { initialUrl });
  return device;
}

describe('Study', () => {
  it('shows the week and the streak', async () => {
    await launchWithHistory('/');

    expect(screen.getByLabelText('Days studied: Monday')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  });

  it("shows today's figures when caught up", async () => {
    await launchWithHistory('/');

    expect(screen.getByLabelText('Reviews today: 21')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy: 57%')).toBeOnTheScreen();
  });

  it('opens Progress', async () => {
    await launchWithHistory('/');

    await pressButton(/^Progress/);

    expect(screen.getByLabelText('Forms learned: 2')).toBeOnTheScreen();
  });

  it('starts practice of the weakest spot with one tap', async () => {
    await launchWithHistory('/');

    await pressButton(/^Practice the genitive plural/);

    expect(screen.getByText('θάλασσα')).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  it('invites a learner with no history to start', async () => {
    await launchApp(await createTestDevice(), { initialUrl: '/progress' });

    expect(screen.getByRole('button', { name: 'Start studying' })).toBeOnTheScreen();
  });

  it('summarizes the chart of the chosen period for VoiceOver', async () => {
    await launchWithHistory('/progress');

    await pressControl('radio', 'Week');

    expect(
      screen.getByLabelText(
        'Reviews chart. 22 in all · 3 a day. Highest: Jan 11: 21 reviews, 1 new.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the value of a tapped bar', async () => {
    await launchWithHistory('/progress');

    fireEvent.press(screen.getByLabelText(/^Jan 10:/));

    expect(screen.getByText('Jan 10: 1 review, 0 new')).toBeOnTheScreen();
  });

  it('records a practice grade as an ordinary review', async () => {
    const { database } = await launchWithHistory('/progress');
    await pressButton('Practice the genitive plural');

    await answerCards('Good');

    expect((await readCard(database, WEAK_FORM_ID)).reps).toBe(22);
  });

  it('leaves the saved filters unchanged by practice', async () => {
    const { database } = await launchWithHistory('/progress');

    await pressButton('Practice the genitive plural');

    expect(await database.queryRows('SELECT * FROM deck_filters')).toEqual([]);
  });
});
