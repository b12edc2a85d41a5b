import { faults } from './faults';

/** Returns `textRecognizer` with jobs that fail, or stay pending until a restart, as `recognitionFault` says. */
export function withRecognitionFault(textRecognizer) {
  return {
    async recognizeText(imageUri) {
      const { recognitionFault } = faults.getState();
      if (recognitionFault === 'failure')
        throw new Error('RECOGNITION_FAILED: recognitionFault is "failure"');
      return recognitionFault === 'stall' ? new Promise(() => {}) : textRecognizer.recognizeText(imageUri);
    },
  };
}
