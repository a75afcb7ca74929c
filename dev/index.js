import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createKeyValueStorage } from '../src/services/keyValueStorage.service';
import { applyLaunchParameters } from './launchParameters';
import { Preview } from './preview/Preview';
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker';
import { browserFiles } from './standIns/browserFiles';
import { createBrowserNotifications } from './standIns/browserNotifications';
import { addFaultInjection } from './standIns/faultInjection';
import { indexedDbBackend } from './standIns/indexedDbBackend';

async function startPreview() {
    const backend = addFaultInjection(indexedDbBackend);
    const notifications = createBrowserNotifications();
    const services = {
        storage: createKeyValueStorage(backend),
        notificationScheduler: notifications.scheduler,
        files: browserFiles,
        clipboard: { setString: text => navigator.clipboard.writeText(text) },
        DateTimePicker: BrowserDateTimePicker,
    };
    // Browser tests and the benchmark prepare and inspect stored data through this.
    window.preview = { backend, storage: services.storage, system: notifications.system };

    await applyLaunchParameters(window.preview);
    // A phone has its fonts from the first frame.
    await Promise.all([...document.fonts].map(font => font.load()));

    performance.mark('app-start');
    createRoot(document.getElementById('root')).render(
        <Preview backend={backend} notifications={notifications}>
            <App services={services} />
        </Preview>,
    );
}

startPreview();
