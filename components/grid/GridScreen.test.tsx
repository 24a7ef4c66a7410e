import { fireEvent, screen } from '@testing-library/react-native';

import { Grade } from '@/lib/scheduling/card';
import { listCellLabels } from '@/test/lexicon';
import { advanceTime, launchApp, pressButton, pressControl } from '@/test/screens';
import { createTestDevice, gradeForm } from '@/test/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function openGrid(path) {
  return launchApp(device, { initialUrl: `/grid/${path}` });
}

describe('a cell', () => {
  it('shows the stage of its card', async () => {
    await gradeForm(device, 'grc-logos:gen.sg', Grade.Easy);
    await gradeForm(device, 'grc-logos:gen.pl', Grade.Good);

    await openGrid('grc-logos');

    expect(listCellLabels(/genitive/)).toEqual([
      'λόγου, genitive singular masculine, learned',
      'λόγων, genitive plural masculine, learning',
    ]);
  });

  it('shows its gloss, alternatives and card state when tapped', async () => {
    await gradeForm(device, 'el-grafo:pres.ind.act.3.pl', Grade.Good);
    await openGrid('el-grafo');

    await pressButton('γράφουν');

    expect(screen.getByText('“they write”')).toBeOnTheScreen();
    expect(screen.getByText('Also γράφουνε')).toBeOnTheScreen();
    expect(screen.getByText('Learning · due in 10 minutes')).toBeOnTheScreen();
  });
});

describe('a long grid', () => {
  it('does not render distant tables', async () => {
    await openGrid('grc-luo');

    expect(screen.getByLabelText('λύομεν')).toBeOnTheScreen();
    expect(screen.queryByLabelText('λελύκαμεν')).toBeNull();
  });

  it('jumps to the tense of a chip', async () => {
    await openGrid('grc-luo');

    await pressControl('radio', 'Perfect');

    expect(screen.getByLabelText('λελύκαμεν')).toBeOnTheScreen();
  });

  it('follows the scroll position with its chips', async () => {
    await openGrid('grc-luo');

    fireEvent.scroll(screen.getByLabelText('Inflection grid'), {
      nativeEvent: { contentOffset: { y: 100_000 } },
    });
    await advanceTime();

    expect(screen.getByRole('radio', { name: 'Future perfect' })).toBeChecked();
  });

  it('opens at the marked cell, and selects it', async () => {
    await openGrid('grc-luo?marked=perf.ind.act.1.pl');

    expect(screen.getByLabelText('λελύκαμεν')).toBeSelected();
  });

  it('steps to the next marked cell', async () => {
    await openGrid('el-grafo?marked=aor.subj.act.1.sg,fut.ind.act.1.sg');

    fireEvent.press(screen.getByLabelText('Show match 2 of 2'));

    expect(screen.getByText('“I will write”')).toBeOnTheScreen();
  });
});

describe('the grid screen', () => {
  it('explains that an uninflected word has one form', async () => {
    await openGrid('el-kai');

    expect(screen.getByText('One form only')).toBeOnTheScreen();
  });

  it('ignores a marked slot that the word lacks', async () => {
    await openGrid('grc-logos?marked=aor.inf.act');

    expect(screen.getByText('Tap a form for its meaning and card.')).toBeOnTheScreen();
  });

  it('reports an unknown lemma id', async () => {
    await openGrid('el-unknown');

    expect(screen.getByText('Word not found')).toBeOnTheScreen();
  });

  it('marks the form of the review card that opened it', async () => {
    await launchApp(device);
    await pressButton('Start');

    await pressButton('Grid');

    expect(listCellLabels(/marked$/)).toHaveLength(1);
  });

  it('returns to the same revealed review card', async () => {
    await launchApp(device);
    await pressButton('Start');
    await pressButton('Show answer');
    await pressButton(/grid/i);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Good/ })).toBeOnTheScreen();
  });
});
