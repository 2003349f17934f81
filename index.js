// Installs crypto.getRandomValues, so it must precede every other import.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { nativePlatformServices } from './src/platform/native/nativePlatformServices';
import { registerNotificationHandlers } from './src/platform/native/notificationPresses';

function NativeApp() {
  return <App platform={nativePlatformServices} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => NativeApp);
