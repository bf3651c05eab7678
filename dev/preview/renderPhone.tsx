import { createPortal } from 'react-dom';
import type { Root } from 'react-dom/client';
import { useStore } from 'zustand';
import { App } from '../../mobile/src/App';
import { createDevice, type Device } from './device/createDevice';
import { DevicePanel } from './panel/DevicePanel';
import { PanelDrawer } from './panel/PanelDrawer';
import { SystemScreens } from './system/SystemScreens';
import { panelContainerId } from './Workbench';

function Phone({ device }: { device: Device }) {
  const isAppOpen = useStore(device.screens, (screens) => screens.isAppOpen);
  const panelContainer = window.parent.document.getElementById(panelContainerId);

  return (
    <>
      {isAppOpen && <App platform={device.phone.platform} loadServices={device.loadServices} />}
      <SystemScreens device={device} />
      {panelContainer ? (
        createPortal(<DevicePanel device={device} />, panelContainer)
      ) : (
        <PanelDrawer device={device} />
      )}
    </>
  );
}

export async function renderPhone(root: Root) {
  window.parent.document.getElementById(panelContainerId)?.replaceChildren();
  window.device = await createDevice(window.initialPhoneState);
  root.render(<Phone device={window.device} />);
}
