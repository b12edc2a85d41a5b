import { createFakeCloudAdapters } from './fakes/createFakeCloudAdapters';
import { createFakeDrive } from './fakes/createFakeDrive';
import { withAssistantFault } from './fakes/withAssistantFault';
import { withFullDiskFault } from './fakes/withFullDiskFault';
import { withRecognitionFault } from './fakes/withRecognitionFault';

/** Returns `adapters` with the fakes that both the phone and the browser use in development. */
export function addFakes(adapters) {
  return {
    ...adapters,
    ...createFakeCloudAdapters(adapters),
    drive: createFakeDrive(),
    fileStore: withFullDiskFault(adapters.fileStore),
    onDeviceAssistant: withAssistantFault(adapters.onDeviceAssistant),
    textRecognizer: withRecognitionFault(adapters.textRecognizer),
  };
}
