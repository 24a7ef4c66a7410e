import { act, fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/lib/settings/settingsTable';
import {
  adjustSlider,
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  returnToForeground,
  setSwitch,
} from '@/test/screens';
import { createTestDevice } from '@/test/testDevice';

async function openSettings(settings = {}) {
  const device = await createTestDevice(settings);
  await launchApp(device, { initialUrl: '/settings' });
  return device;
}

it('saves the mode', async () => {
  const { database } = await openSettings();

  await pressControl('radio', 'Typing');

  expect((await readSettings(database)).mode).toBe('type');
});

it('saves the strictness', async () => {
  const { database } = await openSettings();
  await pressButton(/^Diacritics/);

  await pressControl('radio', /^Ignore accents/);

  expect((await readSettings(database)).strictness).toBe('ignoreAccents');
});

it('saves accept monotonic', async () => {
  const { database } = await openSettings();

  await setSwitch('Accept monotonic spelling', true);

  expect((await readSettings(database)).acceptMonotonicAncient).toBe(true);
});

it.each([
  [0.9, 'increment', 0.91],
  [0.97, 'increment', 0.97],
  [0.7, 'decrement', 0.7],
])('moves a retention of %d by one %s to %d', async (retention, actionName, expected) => {
  const { database } = await openSettings({ retention });

  await adjustSlider('Desired retention', actionName);

  expect((await readSettings(database)).retention).toBe(expected);
});

it('applies a new daily limit to Study at once', async () => {
  await openSettings();

  await adjustSlider('New cards per day', 'decrement');
  await pressButton(/^Study/);

  expect(screen.getByLabelText('New today: 19')).toBeOnTheScreen();
});

describe('the daily reminder', () => {
  async function turnReminderOn(promptAnswer) {
    const { reminders } = (await openSettings()).services;
    reminders.promptAnswer = promptAnswer;
    await setSwitch('Daily reminder', true);
    return reminders;
  }

  it('asks for no permission while it is off', async () => {
    const { services } = await openSettings();

    expect(services.reminders.permission).toBe('undetermined');
  });

  it('is scheduled for 19:00 when turned on', async () => {
    const reminders = await turnReminderOn('granted');

    expect(reminders.scheduledTime).toEqual(new Date('2027-01-11T19:00'));
  });

  it('moves to the picked time', async () => {
    const reminders = await turnReminderOn('granted');

    fireEvent(screen.getByLabelText('Reminder time'), 'change', new Date('2027-01-11T08:15'));
    await advanceTime();

    expect(reminders.scheduledTime).toEqual(new Date('2027-01-12T08:15'));
  });

  it('is canceled when turned off', async () => {
    const reminders = await turnReminderOn('granted');

    await setSwitch('Daily reminder', false);

    expect(reminders.scheduledTime).toBeNull();
  });

  it('says that notifications are off when the permission is denied', async () => {
    await turnReminderOn('denied');

    expect(screen.getByText('Notifications off in system settings')).toBeOnTheScreen();
  });

  it('is scheduled on return from allowing notifications in system settings', async () => {
    const reminders = await turnReminderOn('denied');

    await pressControl('link', /^Notifications off/);
    await returnToForeground();

    expect(reminders.scheduledTime).toEqual(new Date('2027-01-11T19:00'));
  });

  it('can be allowed on a device that received it through sync', async () => {
    const { services } = await openSettings({ reminderTime: '20:30' });

    await pressButton('Allow notifications on this device');

    expect(services.reminders.scheduledTime).toEqual(new Date('2027-01-11T20:30'));
  });

  it('opens Study when tapped', async () => {
    const reminders = await turnReminderOn('granted');
    await pressButton('About and sources');

    act(() => reminders.tapNotification());
    await advanceTime();

    expect(screen).toHavePathname('/');
  });
});
