import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useEffect } from 'react';

const STATUS_INTERVAL_MS = 200;

// Mono AAC in an MP4 container on both platforms; the low-quality preset is AMR on Android.
const VOICE_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

let activePlayer = null;
let isRecordingMode = false;

async function activateSession({ allowsRecording }) {
  isRecordingMode = allowsRecording;
  // iOS resets each field that a call leaves out, and records only with `playsInSilentMode`.
  await setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  await setIsAudioActiveAsync(true);
}

// Lets other apps resume their audio. iOS refuses while sound is still running, which harms nothing.
function deactivateSession() {
  isRecordingMode = false;
  setIsAudioActiveAsync(false).catch(() => {});
}

/** A recorder that is released, which also stops it, when the component unmounts. */
function useRecorder() {
  const recorder = useAudioRecorder(VOICE_OPTIONS);
  const { durationMillis } = useAudioRecorderState(recorder, STATUS_INTERVAL_MS);
  useEffect(() => deactivateSession, []);

  return {
    durationMs: durationMillis,
    async startRecording() {
      activePlayer?.pause();
      activePlayer = null;
      await activateSession({ allowsRecording: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    /** @returns {Promise<import('./filePickers').LocalFile>} */
    async stopRecording() {
      await recorder.stop();
      return { uri: recorder.uri, name: 'voice.m4a', mime: 'audio/mp4' };
    },
  };
}

/**
 * A player of `url` that pauses any other when it starts. It reports expo-audio's AudioStatus to
 * `onStatus`. The caller must release it.
 */
function createPlayer(url, onStatus) {
  // By default iOS deactivates the session shortly after a pause, which would end a new recording.
  const player = createAudioPlayer(
    { uri: url },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  const subscription = player.addListener('playbackStatusUpdate', onStatus);

  return {
    async play() {
      // On iOS, leaving the recording mode would end the recording.
      if (isRecordingMode) {
        return;
      }
      activePlayer?.pause();
      activePlayer = player;
      await activateSession({ allowsRecording: false });
      if (activePlayer === player) {
        player.play();
      }
    },
    pause: () => player.pause(),
    seekTo: (seconds) => player.seekTo(seconds),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    release() {
      if (activePlayer === player) {
        activePlayer = null;
        deactivateSession();
      }
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const audio = {
  createPlayer,
  requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).granted,
  useRecorder,
};
