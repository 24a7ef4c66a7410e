import type { NotificationPermission, ReminderScheduler } from '@/services/reminders';

/** Records the schedule, and shows no notification. */
export class FakeReminderScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'undetermined';
  /** The learner's answer to the system prompt. */
  promptAnswer: NotificationPermission = 'granted';
  scheduledTime: Date | null = null;
  private readonly tapListeners = new Set<() => void>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async scheduleDailyReminder(firstTime: Date): Promise<void> {
    this.scheduledTime = firstTime;
  }

  async cancelReminder(): Promise<void> {
    this.scheduledTime = null;
  }

  /** Acts as a learner who allows notifications there. The app notices on its next foreground. */
  async openSystemSettings(): Promise<void> {
    this.permission = 'granted';
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tapNotification(): void {
    this.tapListeners.forEach((listener) => listener());
  }
}
