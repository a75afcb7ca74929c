import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { AppRegistry } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { DateTimePicker } from './src/services/dateTimePicker.service';
import { createFileService } from './src/services/file.service';
import { createKeyValueStorage } from './src/services/keyValueStorage.service';
import { createNotificationScheduler } from './src/services/notificationScheduler.service';

const services = {
    storage: createKeyValueStorage(createAsyncStorage('offerbound')),
    // Created as this module loads, because a background tap arrives before any component mounts.
    notificationScheduler: createNotificationScheduler(),
    files: createFileService(),
    clipboard: Clipboard,
    DateTimePicker,
};

function Root() {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <App services={services} />
        </SafeAreaProvider>
    );
}

AppRegistry.registerComponent(appName, () => Root);
