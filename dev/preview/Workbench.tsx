export const panelContainerId = 'device-panel';

export function Workbench() {
  return (
    <div className="workbench">
      <div className="workbench-phone">
        <iframe title="Phone" src="/" />
      </div>
      <div id={panelContainerId} className="workbench-panel" />
    </div>
  );
}
