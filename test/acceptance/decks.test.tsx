import { screen } from '@testing-library/react-native';

import { answerCards, launchApp, pressButton, pressControl } from '../screens';
import { createTestDevice, enableOnlyDeck } from '../testDevice';

/** Grades `cardCount` cards, and returns the first line of each one's grammatical label. */
async function collectLabels(cardCount) {
  const labels = [];
  for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) {
    labels.push(screen.getByText(/(active|middle|passive)$/).props.children);
    await answerCards('Easy');
  }
  return labels;
}

describe('acceptance check 6: a Verbs filter limited to the aorist indicative', () => {
  it.each(['modern', 'ancient'])(
    'gives a %s session of aorist indicative forms',
    async (activeLang) => {
      const device = await createTestDevice({ activeLang, newPerDay: 12 });
      await enableOnlyDeck(device, activeLang, 'verb');
      await launchApp(device, { initialUrl: '/deck/verb' });
      await pressControl('checkbox', 'Aorist');
      await pressControl('checkbox', 'Indicative');
      await pressButton('Save');

      await pressButton('Start');

      expect(await collectLabels(12)).toEqual(
        Array(12).fill(expect.stringMatching(/aorist indicative/i)),
      );
    },
  );
});
