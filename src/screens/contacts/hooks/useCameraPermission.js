import { useEffect, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';

/** Asks for the camera once, and checks again on return from the system settings. Null until known. */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [isGranted, setIsGranted] = useState(null);
  useEffect(() => {
    camera.requestPermission().then(setIsGranted);
    return appState.subscribe((isForeground) => {
      if (isForeground) {
        camera.hasPermission().then(setIsGranted);
      }
    });
  }, [appState, camera]);
  return isGranted;
}
