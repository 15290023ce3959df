import { audio } from './audio';
import { backButton } from './backButton';
import { camera } from './camera';
import { dateTimePicker } from './dateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { createLinking } from './linking';
import { network } from './network';
import { createPortableServices } from './portableServices';
import { createPush } from './push';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices() {
  return {
    ...createPortableServices(),
    audio,
    backButton,
    camera,
    dateTimePicker,
    files,
    haptics,
    layoutDirection,
    linking: createLinking(),
    network,
    push: createPush(),
    tokenStorage,
  };
}
