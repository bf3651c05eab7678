import type { Device } from '../device/createDevice';
import { AccountSection } from './AccountSection';
import { CallSection } from './CallSection';
import { ClockSection } from './ClockSection';
import { NotificationSection } from './NotificationSection';
import { PermissionSection } from './PermissionSection';
import { PhoneSection } from './PhoneSection';
import { StubServerSection } from './StubServerSection';
import { useStackStatus } from './useStackStatus';

export interface SectionProps {
  device: Device;
  /** Called after an action whose result appears on the phone's display. */
  onShowPhone?(): void;
}

export function DevicePanel(props: SectionProps) {
  const status = useStackStatus();
  const hasTelephony = props.device.phone.platform.telephony !== null;

  return (
    <aside aria-label="Device panel" className="simulator panel">
      <div>
        <AccountSection {...props} messages={status?.messages ?? []} />
        {hasTelephony && <CallSection {...props} />}
        <NotificationSection {...props} />
      </div>
      <div>
        <PhoneSection {...props} />
        <PermissionSection {...props} />
        <ClockSection {...props} />
        {status?.stubMode && <StubServerSection initialMode={status.stubMode} />}
      </div>
    </aside>
  );
}
