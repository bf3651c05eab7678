export const panelContainerId = 'device-panel';

export function Workbench() {
  return (
    <div className="workbench">
      <iframe className="workbench-phone" title="Phone" src="/" />
      <div id={panelContainerId} className="workbench-panel" />
    </div>
  );
}
