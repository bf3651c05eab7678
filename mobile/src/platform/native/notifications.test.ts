import notifee, { AlarmType, AndroidNotificationSetting, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createLinks } from './links';
import { notifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const reminder = {
  id: 'event-1',
  title: 'Q&A <draft>',
  body: 'Today, 2:00 PM',
  link: 'ringnote://events/1',
  fireAtMs: 2_000_000_000_000,
};

/** Schedules `reminder`, and returns what notifee received. */
async function scheduleReminder(alarm = AndroidNotificationSetting.ENABLED) {
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm } });
  await notifications.schedule(reminder);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function pressInBackground(notification) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type: EventType.PRESS, detail: { notification } });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

test("the user's text is not read as HTML on Android", async () => {
  const { notification } = await scheduleReminder();

  expect(notification.title).toBe('Q&amp;A &lt;draft>');
});

test('a scheduled reminder is listed as it was given', async () => {
  notifee.getTriggerNotifications.mockResolvedValue([await scheduleReminder()]);

  expect(await notifications.listScheduled()).toEqual([reminder]);
});

test('a reminder uses an inexact alarm when exact ones are not allowed', async () => {
  const { trigger } = await scheduleReminder(AndroidNotificationSetting.DISABLED);

  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('the notification that launched the app gives the initial link', async () => {
  notifee.getInitialNotification.mockResolvedValue(await scheduleReminder());

  expect(await createLinks().getInitialLink()).toBe(reminder.link);
});

test('a press before the navigator is mounted gives the initial link once', async () => {
  const links = createLinks();

  await pressInBackground((await scheduleReminder()).notification);

  expect(await links.getInitialLink()).toBe(reminder.link);
  expect(await links.getInitialLink()).toBeNull();
});

test('a press reaches the mounted navigator', async () => {
  const listener = jest.fn();
  createLinks().onLink(listener);

  await pressInBackground((await scheduleReminder()).notification);

  expect(listener).toHaveBeenCalledWith(reminder.link);
});
