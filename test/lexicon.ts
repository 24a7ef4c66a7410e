import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from './screens';
import { createTestDevice } from './testDevice';
import { listSpokenElements } from './voiceOver';

const CELL_DESCRIPTION_PATTERN = /, (new|learning|learned)(, marked)?$/;

/** Opens the Lexicon tab in `activeLang` and enters `query`. */
export async function launchSearch(activeLang, query) {
  await launchApp(await createTestDevice({ activeLang }), { initialUrl: '/lexicon' });
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
}

/** Returns "form, parse, stage" for each rendered cell of the grid, if it matches `pattern`. */
export function listCellLabels(pattern) {
  const labels = listSpokenElements().map((element) => element.label);
  return labels
    .flatMap((label, index) =>
      CELL_DESCRIPTION_PATTERN.test(label) ? `${labels[index + 1]}, ${label}` : [],
    )
    .filter((label) => pattern.test(label));
}
