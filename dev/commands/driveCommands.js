import { faults } from '../fakes/faults';
import { simulateConflicts } from '../fakes/simulateConflicts';

const FAULTS_BY_LABEL = {
  'Repair the drive': null,
  'Make the drive unreachable': 'unreachable',
  'Deny access to the drive': 'denied',
  'Fill the drive': 'full',
  'List new drive files late': 'late',
  'Truncate drive files': 'truncated',
};

export const title = 'Cloud drive';
export const commands = [
  ...Object.entries(FAULTS_BY_LABEL).map(([label, driveFault]) => ({
    label,
    run: () => faults.setState({ driveFault }),
  })),
  { label: 'Simulate conflicts', run: simulateConflicts },
  {
    label: 'Pick a second folder next',
    run: ({ adapters }) => adapters.drive.setPickedLocation({ id: 'second', name: 'Second folder' }),
  },
];
