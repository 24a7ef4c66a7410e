import { fireEvent, screen } from '@testing-library/react-native';

import { parseFormId } from '@/lib/grammar/slotCodes';
import { Grade } from '@/lib/scheduling/card';

import { advanceTime, launchApp, pressButton } from './screens';
import { createTestDevice, gradeForms } from './testDevice';

/** Starts a session whose only cards are `formIds`, in typing mode unless `settings` has a mode. */
export async function startTypingSession(formIds, settings = {}) {
  const activeLang = parseFormId(formIds[0]).language;
  const device = await createTestDevice({ activeLang, mode: 'type', newPerDay: 0, ...settings });
  await gradeForms(device, formIds, Grade.Easy, new Date('2026-12-01T12:00'));
  await launchApp(device);
  await pressButton('Start');
  return device;
}

export function getAnswerField() {
  return screen.getByLabelText('Your answer');
}

/** Replaces the field's text, with the events of the system keyboard or a hardware keyboard. */
export function enterText(text) {
  const selection = { start: text.length, end: text.length };
  fireEvent.changeText(getAnswerField(), text);
  fireEvent(getAnswerField(), 'selectionChange', { nativeEvent: { selection } });
}

/** Enters `text` and presses Return. */
export async function submitAnswer(text) {
  enterText(text);
  fireEvent(getAnswerField(), 'submitEditing');
  await advanceTime();
}

/** Presses buttons or in-app keys with no time between them. */
export function pressKeys(...names) {
  names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
}
