import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, Notifications, ScheduledNotification } from '..';

const REMINDER_CHANNEL = { id: 'reminders', name: 'Reminders', importance: AndroidImportance.HIGH };
const RESULT_CHANNEL = {
  id: 'results',
  name: 'Call results',
  importance: AndroidImportance.DEFAULT,
};

/** On Android, notifee reads the title and body as HTML. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function toNotifeeNotification(source: LocalNotification, channelId: string): Notification {
  return {
    id: source.id,
    title: escapeMarkup(source.title),
    body: escapeMarkup(source.body),
    data: { source: JSON.stringify(source) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function readSource<Source extends LocalNotification>(notification: Notification): Source {
  return JSON.parse(String(notification.data?.source)) as Source;
}

/** Without the permission for exact alarms, notifee would silently schedule nothing. */
async function getAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export const notifications: Notifications = {
  async show(notification) {
    await notifee.createChannel(RESULT_CHANNEL);
    await notifee.displayNotification(toNotifeeNotification(notification, RESULT_CHANNEL.id));
  },

  async schedule(notification) {
    await notifee.createChannel({ ...REMINDER_CHANNEL, sound: 'default' });
    await notifee.createTriggerNotification(
      toNotifeeNotification(notification, REMINDER_CHANNEL.id),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.fireAtMs,
        alarmManager: { type: await getAlarmType() },
      },
    );
  },

  async listScheduled() {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.map(({ notification }) => readSource<ScheduledNotification>(notification));
  },

  cancel: (ids) => notifee.cancelTriggerNotifications(ids),
  cancelAll: () => notifee.cancelAllNotifications(),
};

/** Resolves, once, to the link of the notification whose press launched the app. */
export async function takeLaunchLink(): Promise<string | null> {
  const initial = await notifee.getInitialNotification();
  return initial ? readSource(initial.notification).link : null;
}

/** Must be called while the bundle loads, since a press can start the process. */
export function registerPressHandler(onPress: (link: string) => void): void {
  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      onPress(readSource(detail.notification).link);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}
