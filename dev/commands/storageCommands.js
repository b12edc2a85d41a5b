import { faults } from '../fakes/faults';

export const title = 'Storage';
export const commands = [
  { label: 'Fill the disk', run: () => faults.setState({ isDiskFull: true }) },
  { label: 'Free the disk', run: () => faults.setState({ isDiskFull: false }) },
];
