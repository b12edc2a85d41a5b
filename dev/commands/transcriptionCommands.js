import { faults } from '../fakes/faults';

export const title = 'Transcription in the browser';
export const commands = [
  { label: 'Fail on-device transcription', run: () => faults.setState({ isTranscriberFailing: true }) },
  { label: 'Restore on-device transcription', run: () => faults.setState({ isTranscriberFailing: false }) },
];
