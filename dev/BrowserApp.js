import { StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { NotificationTray } from './NotificationTray';
import { createBrowserServices } from './services/browserServices';
import { STORAGE_KEYS } from './services/storageKeys';
import './browser.css';

const services = createBrowserServices();
const showsBanners = localStorage.getItem(STORAGE_KEYS.showsBanners) !== 'false';

export function BrowserApp() {
  return (
    <View dir={services.layoutDirection.getDirection()} style={styles.phone}>
      <App services={services} />
      {showsBanners && <NotificationTray push={services.push} />}
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, maxWidth: 480, marginHorizontal: 'auto', overflow: 'hidden' },
});
