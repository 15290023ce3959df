import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  useAudioRecorderState,
} from 'expo-audio';
import { useEffect } from 'react';

const STATUS_INTERVAL_MS = 200;

// Mono AAC in an MP4 container on both platforms; the low-quality preset is AMR on Android.
const VOICE_OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };

let activePlayer = null;
let isRecordingMode = false;

// iOS resets each field that a call leaves out, and records only with `playsInSilentMode`.
function setAudioMode({ allowsRecording }) {
  isRecordingMode = allowsRecording;
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** A recorder that is released, which also stops it, when the component unmounts. */
function useRecorder() {
  const recorder = useAudioRecorder(VOICE_OPTIONS);
  const { durationMillis } = useAudioRecorderState(recorder, STATUS_INTERVAL_MS);
  useEffect(() => () => void setAudioMode({ allowsRecording: false }), []);

  return {
    durationMs: durationMillis,
    async startRecording() {
      activePlayer?.pause();
      await setAudioMode({ allowsRecording: true });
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
  const player = createAudioPlayer({ uri: url }, { updateInterval: STATUS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', onStatus);

  return {
    async play() {
      // On iOS, leaving the recording mode would end the recording.
      if (isRecordingMode) {
        return;
      }
      activePlayer?.pause();
      activePlayer = player;
      await setAudioMode({ allowsRecording: false });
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
