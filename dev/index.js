import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';

// Each branch requires its own modules, because some native modules throw on import in a browser.
if (Platform.OS === 'web') {
  registerRootComponent(require('./BrowserApp').BrowserApp);
} else {
  const services = require('../src/services/deviceServices').createDeviceServices();
  registerRootComponent(() => <App services={services} />);
}
