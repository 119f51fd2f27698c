import {createRoot} from 'react-dom/client';
import {DeviceControls} from './DeviceControls';

/** Shows the app in a phone-sized frame, with the development controls beside it. */
export function renderDeviceFrame(rootElement) {
  createRoot(rootElement).render(
    <div className="workbench">
      <iframe
        className="phone"
        title="Canthus"
        src={window.location.pathname}
        allow="clipboard-read; clipboard-write; camera"
      />
      <aside>
        <DeviceControls />
      </aside>
    </div>,
  );
}
