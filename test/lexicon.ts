import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { advanceTime, launchApp } from './screens';
import { createTestDevice } from './testDevice';

/** Opens the Lexicon tab in `activeLang` and enters `query`. */
export async function launchSearch(activeLang, query) {
  // Views have no size under Jest, and FlashList would render every row to fill its viewport.
  View.prototype.measureLayout.mockImplementation((_, onMeasure) => onMeasure(0, 0, 390, 100));
  await launchApp(await createTestDevice({ activeLang }), { initialUrl: '/lexicon' });
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
}

/** Returns the VoiceOver labels of the grid's rendered cells that match `pattern`. */
export function listCellLabels(pattern) {
  return screen.getAllByLabelText(pattern).map((cell) => cell.props.accessibilityLabel);
}
