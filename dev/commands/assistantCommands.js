import { faults } from '../fakes/faults';

export const title = 'On-device assistant';
export const commands = ['normal', 'unavailable', 'failure'].map((assistantFault) => ({
  label: `On-device assistant: ${assistantFault}`,
  run: () => faults.setState({ assistantFault }),
}));
