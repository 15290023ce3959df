export function createFakeAudio() {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setRate: jest.fn(),
    release: jest.fn(),
  };
  const recorder = {
    durationMs: 3000,
    startRecording: jest.fn(async () => {}),
    stopRecording: async () => ({ uri: 'file:///voice.m4a', name: 'voice.m4a', mime: 'audio/mp4' }),
  };
  return {
    player,
    createPlayer: jest.fn(() => player),
    requestMicrophonePermission: jest.fn(async () => true),
    useRecorder: () => recorder,
  };
}
