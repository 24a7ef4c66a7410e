import { screen } from '@testing-library/react-native';

import { launchSearch, listCellLabels } from '../lexicon';
import { pressButton } from '../screens';

describe('acceptance check 8: searching a form without accents', () => {
  it('shows its lemma, with the form and its parse', async () => {
    await launchSearch('ancient', 'λογοις');

    expect(screen.getByRole('button', { name: 'λόγος' })).toBeOnTheScreen();
    expect(screen.getByText('λόγοις · dative plural')).toBeOnTheScreen();
  });

  it('leads to a grid of all forms with the searched cell marked', async () => {
    await launchSearch('ancient', 'λογοις');

    await pressButton('λόγος');
    await pressButton('Grid');

    expect(listCellLabels(/^λόγ/)).toEqual([
      'λόγος, nominative singular masculine, new',
      'λόγοι, nominative plural masculine, new',
      'λόγου, genitive singular masculine, new',
      'λόγων, genitive plural masculine, new',
      'λόγῳ, dative singular masculine, new',
      'λόγοις, dative plural masculine, new, marked',
      'λόγον, accusative singular masculine, new',
      'λόγους, accusative plural masculine, new',
      'λόγε, vocative singular masculine, new',
      'λόγοι, vocative plural masculine, new',
    ]);
  });

  it('marks every cell that has the form', async () => {
    await launchSearch('ancient', 'ελυον');

    await pressButton('λύω');
    await pressButton('Grid');

    expect(listCellLabels(/marked$/)).toEqual([
      'ἔλυον, imperfect indicative active, 1st singular, new, marked',
      'ἔλυον, imperfect indicative active, 3rd plural, new, marked',
    ]);
  });
});
