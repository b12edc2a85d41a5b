import { faults } from './faults';

/** Returns `onDeviceAssistant`, unavailable or failing as `assistantFault` says. */
export function withAssistantFault(onDeviceAssistant) {
  return {
    isAvailable: () => faults.getState().assistantFault !== 'unavailable' && onDeviceAssistant.isAvailable(),
    async generateAnswer(messages) {
      if (faults.getState().assistantFault === 'failure') throw new Error('assistantFault is "failure"');
      return onDeviceAssistant.generateAnswer(messages);
    },
  };
}
