import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';

import { assets } from './assets';
import { audioPlayer } from './audio/audioPlayer';
import { createAudioRecorder } from './audio/createAudioRecorder';
import { createTranscriber } from './audio/createTranscriber';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { createCloudAdapters } from './cloud/createCloudAdapters';
import { createFileStore } from './createFileStore';
import { documentPicker } from './documentPicker';
import { drive } from './drive';
import { haptics } from './haptics';
import { imageManipulator } from './imageManipulator';
import { imagePicker } from './imagePicker';
import { incomingFiles } from './incomingFiles';
import { linking } from './linking';
import { network } from './network';
import { onDeviceAssistant } from './onDeviceAssistant';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { createSystemSearch } from './systemSearch';
import { textRecognizer } from './textRecognizer';
import { WebView } from './WebView';

/**
 * Returns everything the app needs from the device. Each adapter's file describes its interface.
 * `fileStore` holds the user's data; `cacheStore` holds files that the system may delete at any time.
 */
export function createPlatformAdapters() {
  const cacheStore = createFileStore(new Directory(Paths.cache, 'nibfolio'));
  return {
    ...createCloudAdapters(),
    assets,
    audioPlayer,
    audioRecorder: createAudioRecorder(),
    cacheStore,
    camera,
    clipboard,
    clock: { now: Date.now },
    documentPicker,
    drive,
    fileStore: createFileStore(
      new Directory(Paths.document, 'nibfolio'),
      requireOptionalNativeModule('ContentUri'),
    ),
    haptics,
    imageManipulator,
    imagePicker,
    incomingFiles,
    keyValueStore: AsyncStorage,
    linking,
    network,
    onDeviceAssistant,
    printer,
    secureStore,
    sharing,
    systemSearch: createSystemSearch(),
    textRecognizer,
    transcriber: createTranscriber(cacheStore),
    WebView,
  };
}
