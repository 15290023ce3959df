import { useEffect, useEffectEvent } from 'react';

import { audio as deviceAudio } from '../../src/services/audio';

const { useRecorder: useDeviceRecorder } = deviceAudio;

/** In a browser expo-audio records WebM, and keeps the microphone open after an unmount. */
function useRecorder() {
  const recorder = useDeviceRecorder();
  // Stopping a recorder that has already stopped rejects.
  const closeMicrophone = useEffectEvent(() => recorder.stopRecording().catch(() => {}));
  useEffect(() => () => void closeMicrophone(), []);

  async function stopRecording() {
    return { ...(await recorder.stopRecording()), name: 'voice.webm', mime: 'audio/webm' };
  }
  return { ...recorder, stopRecording };
}

export const audio = { ...deviceAudio, useRecorder };
