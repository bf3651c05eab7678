import type { Clock, LocalNotification, Notifications } from '../../mobile/src/platform';
import type { PhoneStore } from './phoneState';

const maxAlarmCounts = { android: 500, ios: 64 };

function omitIds<Item extends { id: string }>(items: Item[], ids: string[]) {
  return items.filter((item) => !ids.includes(item.id));
}

export function createNotificationCenter(store: PhoneStore, clock: Clock) {
  function showNotification({ id, title, body, link }: LocalNotification) {
    const { permissions, shownNotifications } = store.getState();
    if (!permissions.notifications) return;
    store.setState({
      shownNotifications: [...omitIds(shownNotifications, [id]), { id, title, body, link }],
    });
  }

  function cancelScheduled(ids: string[]) {
    store.setState((state) => ({
      scheduledNotifications: omitIds(state.scheduledNotifications, ids),
    }));
  }

  const notifications: Notifications = {
    show: async (notification) => showNotification(notification),
    async schedule(notification) {
      if (notification.fireAtMs <= clock.now().getTime()) {
        throw new Error(`fireAtMs ${notification.fireAtMs} is not in the future`);
      }
      const { os, scheduledNotifications } = store.getState();
      const others = omitIds(scheduledNotifications, [notification.id]);
      if (others.length >= maxAlarmCounts[os]) {
        throw new Error(`${os} allows at most ${maxAlarmCounts[os]} scheduled notifications`);
      }
      store.setState({
        scheduledNotifications: [...others, notification].sort((a, b) => a.fireAtMs - b.fireAtMs),
      });
    },
    listScheduled: async () => store.getState().scheduledNotifications,
    cancel: async (ids) => cancelScheduled(ids),
    cancelAll: async () => store.setState({ scheduledNotifications: [], shownNotifications: [] }),
  };

  function fireDueNotifications() {
    for (const notification of store.getState().scheduledNotifications) {
      if (notification.fireAtMs > clock.now().getTime()) return;
      cancelScheduled([notification.id]);
      showNotification(notification);
    }
  }

  function dismissNotification(id: string) {
    store.setState((state) => ({ shownNotifications: omitIds(state.shownNotifications, [id]) }));
  }

  return { notifications, fireDueNotifications, dismissNotification };
}
