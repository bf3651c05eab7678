import { useStore } from 'zustand';
import type { PermissionName } from '../../../mobile/src/platform';
import { Section, Switch } from './controls';
import type { SectionProps } from './DevicePanel';

const labels: Record<PermissionName, string> = {
  phone: 'Phone and call log',
  recordings: 'Recordings',
  overlay: 'Display over other apps',
  notifications: 'Notifications',
};

export function PermissionSection({ device: { phone } }: SectionProps) {
  const permissions = useStore(phone.store, (state) => state.permissions);

  function changePermission(name: PermissionName, isGranted: boolean) {
    phone.setPermission(name, isGranted);
    phone.bringToForeground();
  }

  return (
    <Section title="Permissions" icon="shield-check-outline">
      <div>
        {(Object.keys(labels) as PermissionName[]).map((name) => (
          <Switch
            key={name}
            label={labels[name]}
            checked={permissions[name]}
            onChange={(isGranted) => changePermission(name, isGranted)}
          />
        ))}
      </div>
    </Section>
  );
}
