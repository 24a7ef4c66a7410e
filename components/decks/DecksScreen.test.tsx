import { screen } from '@testing-library/react-native';

import { Grade } from '@/lib/scheduling/card';
import { adjustSlider, launchApp, pressButton, pressControl, setSwitch } from '@/test/screens';
import { createTestDevice, gradeForm } from '@/test/testDevice';

async function openFilter(deckName) {
  const device = await createTestDevice({ activeLang: 'ancient' });
  await launchApp(device, { initialUrl: '/decks' });
  await pressButton(new RegExp(`^${deckName}`));
  return device;
}

it('shows the new, learning and due cards of each deck', async () => {
  const device = await createTestDevice({ newPerDay: 4 });
  await gradeForm(device, 'el-grafo:aor.ind.act.3.pl', Grade.Easy, new Date('2026-12-01T12:00'));
  await gradeForm(device, 'el-thalassa:gen.pl', Grade.Again);

  await launchApp(device, { initialUrl: '/decks' });

  expect(screen.getByLabelText('Verbs, Top 10,000, 0 new, 0 learning, 1 due')).toBeOnTheScreen();
  expect(screen.getByLabelText('Nouns, Top 10,000, 0 new, 1 learning, 0 due')).toBeOnTheScreen();
  expect(screen.getByLabelText('Articles, Top 10,000, 3 new, 0 learning, 0 due')).toBeOnTheScreen();
});

describe('the deck filter', () => {
  it('updates the card count as chips change', async () => {
    await openFilter('Articles');

    await pressControl('checkbox', 'Dative');

    expect(screen.getByText('6 cards from 1 word')).toBeOnTheScreen();
  });

  it('saves the chips and the frequency range', async () => {
    await openFilter('Verbs');
    await pressControl('checkbox', 'Aorist');
    await adjustSlider('Most common words', 'decrement');

    await pressButton('Save');

    expect(screen.getByText('Aorist · top 7,500')).toBeOnTheScreen();
  });

  it('turns the deck off', async () => {
    await openFilter('Articles');
    await setSwitch('Study this deck', false);

    await pressButton('Save');

    expect(screen.getByLabelText('Articles, Off, 0 new, 0 learning, 0 due')).toBeOnTheScreen();
  });

  it('returns to the defaults on Reset', async () => {
    await openFilter('Verbs');
    await pressControl('checkbox', 'Aorist');

    await pressButton('Reset');

    expect(screen.getByRole('checkbox', { name: 'Aorist' })).not.toBeChecked();
  });

  it('offers all forms when only uncommon ones match', async () => {
    await openFilter('Articles');
    await pressControl('checkbox', 'Nominative');
    await pressControl('checkbox', 'Singular');
    await pressControl('checkbox', 'Masculine');

    await pressButton('Use all forms (1 card)');

    expect(screen.getByText('1 card from 1 word')).toBeOnTheScreen();
  });

  it('does not offer all forms when none would match', async () => {
    await openFilter('Verbs');

    await pressControl('checkbox', 'Imperfect');
    await pressControl('checkbox', 'Optative');

    expect(screen.getByText('No cards match this filter')).toBeOnTheScreen();
    expect(screen.queryByText(/^Use all forms/)).toBeNull();
  });

  it('keeps the edits when the save fails', async () => {
    const { services } = await openFilter('Verbs');
    await pressControl('checkbox', 'Aorist');
    jest.spyOn(services.connection, 'runStatement').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Save');

    expect(screen.getByText(/^Couldn't save this deck/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Aorist' })).toBeChecked();
  });
});

describe('leaving the deck filter', () => {
  it.each([
    [true, '/decks'],
    [false, '/deck/verb'],
  ])('with unsaved changes and discard = %s ends at %s', async (isDiscarded, expectedPathname) => {
    const { services } = await openFilter('Verbs');
    services.confirmDestructiveAction.mockResolvedValue(isDiscarded);
    await pressControl('checkbox', 'Aorist');

    await pressButton('Back');

    expect(screen).toHavePathname(expectedPathname);
  });

  it('does not ask after Save', async () => {
    const { services } = await openFilter('Verbs');
    await pressControl('checkbox', 'Aorist');

    await pressButton('Save');

    expect(services.confirmDestructiveAction).not.toHaveBeenCalled();
  });
});
