import { useState } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/createDevice';
import { Icon } from '../shared/Icon';
import { ModalDialog } from '../shared/ModalDialog';
import { ActionButton } from './controls';
import { DevicePanel } from './DevicePanel';

/** Opens the device panel from the status bar, where the app fills the window. */
export function PanelDrawer({ device }: { device: Device }) {
  const [isOpen, setIsOpen] = useState(false);
  const notificationCount = useStore(
    device.phone.store,
    (state) => state.shownNotifications.length,
  );
  const closeDrawer = () => setIsOpen(false);

  return (
    <div className="simulator">
      <button aria-label="Device panel" className="panel-handle" onClick={() => setIsOpen(true)}>
        <Icon name={notificationCount > 0 ? 'bell-badge-outline' : 'cellphone-cog'} size={15} />
        Device
      </button>
      {isOpen && (
        <ModalDialog label="Device" className="panel-drawer" onClose={closeDrawer}>
          <header>
            <h1>Simulated phone</h1>
            <ActionButton label="Close" onClick={closeDrawer} />
          </header>
          <DevicePanel device={device} onShowPhone={closeDrawer} />
        </ModalDialog>
      )}
    </div>
  );
}
