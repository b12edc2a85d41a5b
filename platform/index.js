import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';

import { assets } from './assets';
import { clipboard } from './clipboard';
import { createFileStore } from './createFileStore';
import { documentPicker } from './documentPicker';
import { drive } from './drive';
import { haptics } from './haptics';
import { linking } from './linking';
import { network } from './network';
import { sharing } from './sharing';
import { textRecognizer } from './textRecognizer';

/**
 * Returns everything the app needs from the device. Each adapter's file describes its interface.
 * `fileStore` holds the user's data; `cacheStore` holds files that the system may delete at any time.
 */
export function createPlatformAdapters() {
  return {
    assets,
    cacheStore: createFileStore(new Directory(Paths.cache, 'nibfolio')),
    clipboard,
    clock: { now: Date.now },
    documentPicker,
    drive,
    fileStore: createFileStore(new Directory(Paths.document, 'nibfolio')),
    haptics,
    keyValueStore: AsyncStorage,
    linking,
    network,
    sharing,
    textRecognizer,
  };
}
