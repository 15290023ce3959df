import { View } from 'react-native';

import { createEmitter } from '../dev/services/emitter';
import { createFakePush } from '../dev/services/fakePush';
import { createId } from './factories';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory. Like Android's, it cannot read back a value over 2 MB. */
export function createFakeStorage() {
  const values = new Map();
  return {
    values,
    async getItem(key) {
      if (Buffer.byteLength(values.get(key) ?? '') > ANDROID_READ_LIMIT_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeTokenStorage(initialTokens = null) {
  let tokens = initialTokens;
  return {
    load: async () => tokens,
    save: async (nextTokens) => void (tokens = nextTokens),
    clear: async () => void (tokens = null),
  };
}

function createFakeNetwork(server) {
  const emitter = createEmitter();
  return {
    subscribe(listener) {
      listener(server.isReachable);
      return emitter.subscribe(listener);
    },
    emit: emitter.emit,
  };
}

function createFakeFiles() {
  return {
    pickMedia: jest.fn(async () => []),
    pickDocument: jest.fn(async () => null),
    compressImage: jest.fn(async (file) => file),
    persistFile: jest.fn(async (file) => file),
    removeFile: jest.fn(async () => {}),
    appendToFormData: jest.fn(async (formData, fieldName, file) =>
      formData.append(fieldName, file.uri),
    ),
    shareUrl: jest.fn(async () => {}),
  };
}

/** Every service as a fake. Those that the app subscribes to have an `emit` function. */
export function createFakeServices({ server, socket, direction = 'ltr' }) {
  return {
    apiUrl: 'https://karwan.test',
    appState: createEmitter(),
    backButton: createEmitter(),
    clipboard: { copyText: jest.fn(async () => true) },
    createSocket: socket.createSocket,
    createUuid: createId,
    dateTimePicker: {
      isInline: true,
      Picker: (props) => <View testID="date-time-input" {...props} />,
    },
    files: createFakeFiles(),
    getDeviceLanguageTags: () => ['en-US'],
    haptics: {
      playSelection: jest.fn(),
      playImpact: jest.fn(),
      playSuccess: jest.fn(),
      playError: jest.fn(),
    },
    httpAdapter: server.adapter,
    layoutDirection: {
      getDirection: () => direction,
      isSliderInverted: () => false,
      applyDirection: jest.fn(async () => {}),
    },
    linking: {
      ...createEmitter(),
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    network: createFakeNetwork(server),
    push: createFakePush(),
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
  };
}
