import AsyncStorage from '@react-native-async-storage/async-storage';

import { clipboard } from '../../platform/clipboard';
import { network } from '../../platform/network';
import { addFakes } from '../addFakes';
import { assets } from './assets';
import { audioPlayer } from './audioPlayer';
import { createAudioRecorder } from './createAudioRecorder';
import { createIndexedDbFileStore } from './createIndexedDbFileStore';
import { createMemorySystemSearch } from './createMemorySystemSearch';
import { documentPicker } from './documentPicker';
import { imageManipulator } from './imageManipulator';
import { incomingFiles } from './incomingFiles';
import { linking } from './linking';
import { onDeviceAssistant } from './onDeviceAssistant';
import { printer } from './printer';
import { sharing } from './sharing';
import { textRecognizer } from './textRecognizer';
import { transcriber } from './transcriber';
import { WebView } from './WebView';
import { camera } from '../../platform/camera';
import { imagePicker } from '../../platform/imagePicker';

/** Stand-ins for what a browser lacks. The interfaces are described in `platform/`. */
export function createPreviewAdapters() {
  return addFakes({
    assets,
    audioPlayer,
    audioRecorder: createAudioRecorder(),
    cacheStore: createIndexedDbFileStore('nibfolio-cache'),
    camera,
    clipboard,
    clock: { now: () => Date.now() },
    documentPicker,
    fileStore: createIndexedDbFileStore('nibfolio-documents'),
    haptics: { playImpact() {}, playSelection() {} },
    imageManipulator,
    imagePicker,
    incomingFiles,
    keyValueStore: AsyncStorage,
    linking,
    network,
    onDeviceAssistant,
    printer,
    secureStore: AsyncStorage,
    sharing,
    systemSearch: createMemorySystemSearch(),
    textRecognizer,
    transcriber,
    WebView,
  });
}
