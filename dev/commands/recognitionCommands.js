import { faults } from '../fakes/faults';

export const title = 'Text recognition';
export const commands = [
  { label: 'Fail text recognition', run: () => faults.setState({ recognitionFault: 'failure' }) },
  { label: 'Stall text recognition', run: () => faults.setState({ recognitionFault: 'stall' }) },
  { label: 'Restore text recognition', run: () => faults.setState({ recognitionFault: null }) },
];
