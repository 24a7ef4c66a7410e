import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { AppProviders } from '@/components/app/AppProviders';

import { NOON } from './testDevice';

/** Longer than the double-tap interval. */
const SETTLE_DURATION_MS = 400;
const SETTLE_STEP_COUNT = 8;

/** Starts the whole app on fake timers. Call `screen.unmount()` and then this again to relaunch. */
export async function launchApp({ services }, { initialUrl = '/', now = NOON } = {}) {
  jest.useFakeTimers({ now });
  const app = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return app;
}

/** Runs timers and promises in several steps, since each render can start further queries. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / SETTLE_STEP_COUNT));
  }
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function setSwitch(name, isOn) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime();
}

/** Reveals and grades `cardCount` flashcards. */
export async function answerCards(gradeLabel, cardCount = 1) {
  for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) {
    await pressButton('Show answer');
    await pressButton(new RegExp(`^${gradeLabel}`));
  }
}

export async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime();
}

/** Moves a slider by one step, as a VoiceOver swipe does. */
export async function adjustSlider(name, actionName) {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}
