import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, pressButton } from '@/test/screens';
import { createTestDevice } from '@/test/testDevice';
import { startTypingSession, submitAnswer } from '@/test/typingScreens';

/** έγραψαν */
const MODERN_FORM_ID = 'el-grafo:aor.ind.act.3.pl';

describe('the Listen button', () => {
  it.each([
    ['flash', 'Show answer'],
    ['type', 'Check'],
  ])('speaks a Modern form in %s mode', async (mode, revealLabel) => {
    const { services } = await startTypingSession([MODERN_FORM_ID], { mode });
    await pressButton(revealLabel);

    await pressButton('Listen');

    expect(services.speech.speakGreek).toHaveBeenCalledWith('έγραψαν');
  });

  it.each([
    ['flash', 'Show answer'],
    ['type', 'Check'],
  ])('is absent from an Ancient card in %s mode', async (mode, revealLabel) => {
    await startTypingSession(['grc-ho:dat.sg.m'], { mode });

    await pressButton(revealLabel);

    expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull();
  });

  it('is absent without a Greek voice', async () => {
    const device = await createTestDevice();
    device.services.speech.hasGreekVoice.mockResolvedValue(false);
    await launchApp(device);
    await pressButton('Start');

    await pressButton('Show answer');

    expect(screen.queryByRole('button', { name: 'Listen' })).toBeNull();
  });
});

describe('VoiceOver', () => {
  const getFocusedProps = (services) => services.moveScreenReaderFocus.mock.lastCall[0].props;

  it('starts a card at its word', async () => {
    const { services } = await startTypingSession([MODERN_FORM_ID]);

    expect(getFocusedProps(services)['aria-label']).toBe('γράφω');
  });

  it('moves to a revealed form, and speaks it in Greek', async () => {
    const { services } = await startTypingSession([MODERN_FORM_ID], { mode: 'flash' });

    await pressButton('Show answer');

    expect(getFocusedProps(services)).toMatchObject({
      'aria-label': 'έγραψαν',
      accessibilityLanguage: 'el',
    });
  });

  it.each([
    ['έγραψαν', 'Correct'],
    ['εγραψαν', 'Incorrect. The first letter takes an accent.'],
  ])('moves to the result of typing %s', async (typed, expected) => {
    const { services } = await startTypingSession([MODERN_FORM_ID]);

    await submitAnswer(typed);

    expect(getFocusedProps(services)['aria-label']).toBe(expected);
  });

  it('announces why an answer was not checked', async () => {
    await startTypingSession([MODERN_FORM_ID]);

    await submitAnswer('egrapsan');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Type your answer in Greek letters.',
    );
  });
});
