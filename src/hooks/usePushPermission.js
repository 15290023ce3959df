import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { registerForPush } from '../redux/notifications';
import { useServices } from '../services/ServicesContext';

/**
 * `permission` is null until read, then `granted`, `denied` or `undetermined`. It is read again on
 * return from the system settings. `requestPermission` prompts if the system still allows that.
 */
export function usePushPermission() {
  const dispatch = useDispatch();
  const { appState, linking, push } = useServices();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => push.getPermission().then(setPermission);
    readPermission();
    return appState.subscribe(readPermission);
  }, [appState, push]);

  async function requestPermission() {
    await dispatch(registerForPush());
    setPermission(await push.getPermission());
  }

  return { permission, requestPermission, openSettings: () => linking.openSettings() };
}
