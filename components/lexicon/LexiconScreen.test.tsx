import { screen } from '@testing-library/react-native';

import { launchSearch } from '@/test/lexicon';
import { pressButton, pressControl } from '@/test/screens';

function getFirstHeadword() {
  return screen.getAllByRole('button', { name: /^\p{Script=Greek}/u })[0];
}

describe('the ranked list', () => {
  it('starts with the most frequent word of the active language', async () => {
    await launchSearch('modern', '');

    await pressControl('radio', 'Ancient');

    expect(getFirstHeadword()).toHaveTextContent('ὁ');
  });

  it('returns when the search is cleared', async () => {
    await launchSearch('ancient', 'λογος');

    await pressButton('Clear search');

    expect(getFirstHeadword()).toHaveTextContent('ὁ');
  });

  it('starts at a typed rank', async () => {
    await launchSearch('ancient', '#12');

    expect(screen.getAllByText(/^#\d/)[0]).toHaveTextContent('#12');
  });
});

describe('search', () => {
  it.each([
    ['θεοσ', 'θεός'],
    ['ΘΕΟΣ', 'θεός'],
    ['θεὸς', 'θεός'],
    [' θεός, ', 'θεός'],
    ['ηνεγκον', 'φέρω'],
    ['logos', 'λόγος'],
    ['word', 'λόγος'],
  ])('shows for "%s" the lemma %s first', async (query, expectedText) => {
    await launchSearch('ancient', query);

    expect(getFirstHeadword()).toHaveTextContent(expectedText);
  });

  it('shows each form through which a lemma matched', async () => {
    await launchSearch('modern', 'γραψω');

    expect(screen.getByText('θα γράψω · future indicative active, 1st singular')).toBeOnTheScreen();
    expect(
      screen.getByText('να γράψω · aorist subjunctive active, 1st singular'),
    ).toBeOnTheScreen();
  });

  it.each(['%', '_', "'", '"'])('finds nothing for %s', async (query) => {
    await launchSearch('modern', query);

    expect(screen.getByText('No match in Modern Greek')).toBeOnTheScreen();
    expect(screen.queryByText('Switch to Ancient')).toBeNull();
  });

  it('limits the field to 100 characters', async () => {
    await launchSearch('modern', '');

    expect(screen.getByRole('searchbox')).toHaveProp('maxLength', 100);
  });

  it('offers the other language when only that has a match', async () => {
    await launchSearch('modern', 'ηνεγκον');

    await pressButton('Switch to Ancient');

    expect(getFirstHeadword()).toHaveTextContent('φέρω');
  });
});
