import { Platform } from 'react-native';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

const DRIVE_EXAMPLE = Platform.OS === 'ios' ? 'iCloud Drive or another drive in Files' : 'your cloud drive';

const STATEMENTS = [
  {
    icon: 'folder-plus-outline',
    title: 'Pick a folder',
    detail: `Make one called Nibfolio in ${DRIVE_EXAMPLE}.`,
  },
  {
    icon: 'tablet-cellphone',
    title: 'Pick the same one on each device',
    detail: 'Notebooks already there join the ones here. Nothing is replaced.',
  },
  {
    icon: 'shield-lock-outline',
    title: 'No account needed',
    detail: 'Your notebooks go straight to your drive, never through our server.',
  },
];

/** Explains sync before the system's directory picker opens. Closes with true to go on. */
export function SyncSetupSheet({ onClose }) {
  return (
    <Sheet
      title="Set up sync"
      subtitle="Keep the same notebooks on all your devices, and carry on working offline."
      action={<Button icon="folder-outline" label="Choose folder" onPress={() => onClose(true)} />}
    >
      <ListGroup>
        {STATEMENTS.map(({ icon, title, detail }) => (
          <ListRow
            key={title}
            leading={<Icon name={icon} size={24} color="accentText" />}
            title={title}
            detail={detail}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
