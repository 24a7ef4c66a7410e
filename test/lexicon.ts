import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp } from './screens';
import { createTestDevice } from './testDevice';

/** Opens the Lexicon tab in `activeLang` and enters `query`. */
export async function launchSearch(activeLang, query) {
  await launchApp(await createTestDevice({ activeLang }), { initialUrl: '/lexicon' });
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
}

/** Returns the VoiceOver labels of the grid's rendered cells that match `pattern`. */
export function listCellLabels(pattern) {
  return screen.getAllByLabelText(pattern).map((cell) => cell.props.accessibilityLabel);
}
