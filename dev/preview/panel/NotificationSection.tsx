import { format } from 'date-fns';
import { useStore } from 'zustand';
import type { LocalNotification, ScheduledNotification } from '../../../mobile/src/platform';
import { ActionButton, Section } from './controls';
import type { SectionProps } from './DevicePanel';

export function NotificationSection({ device, onShowPhone }: SectionProps) {
  const { phone } = device;
  const { shownNotifications, scheduledNotifications, pushToken } = useStore(phone.store);

  function openNotification({ id, link }: LocalNotification) {
    phone.dismissNotification(id);
    device.openApp(link);
    onShowPhone?.();
  }

  async function advanceToNotification({ fireAtMs }: ScheduledNotification) {
    await phone.advanceClock(fireAtMs - phone.platform.clock.now().getTime());
    phone.bringToForeground();
  }

  return (
    <Section title="Notifications" icon="bell-outline">
      {shownNotifications.length === 0 && <p className="panel-hint">None shown.</p>}
      <ul aria-label="Shown" className="panel-list panel-notifications">
        {shownNotifications.toReversed().map((notification) => (
          <li key={notification.id}>
            <button onClick={() => openNotification(notification)}>
              <b>{notification.title}</b> <span>{notification.body}</span>
            </button>
          </li>
        ))}
      </ul>
      <details>
        <summary>{scheduledNotifications.length} scheduled</summary>
        <ul aria-label="Scheduled" className="panel-list">
          {scheduledNotifications.map((notification) => (
            <li key={notification.id}>
              <button
                title="Move the clock to this reminder"
                onClick={() => advanceToNotification(notification)}
              >
                <b>{notification.title}</b>{' '}
                <span>{format(notification.fireAtMs, 'EEE d MMM, p')}</span>
              </button>
            </li>
          ))}
        </ul>
      </details>
      <div className="panel-row">
        <ActionButton
          label="Send a push message"
          icon="cloud-download-outline"
          disabled={pushToken === null}
          onClick={phone.sendPushMessage}
        />
      </div>
    </Section>
  );
}
