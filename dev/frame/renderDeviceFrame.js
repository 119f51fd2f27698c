import {createRoot} from 'react-dom/client';
import {QueryClientProvider} from '@tanstack/react-query';
import {createQueryClient} from '../../js/state/createQueryClient';
import {DeviceControls} from './DeviceControls';
import {ServerPanel} from './ServerPanel';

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
        <QueryClientProvider client={createQueryClient()}>
          <ServerPanel />
        </QueryClientProvider>
        <DeviceControls />
      </aside>
    </div>,
  );
}
