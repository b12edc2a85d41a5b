import { KindButtons } from './KindButtons';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';

/** Closes with a notebook kind, 'folder' or 'tag'. */
export function CreateSheet({ onClose }) {
  return (
    <Sheet title="Create">
      <KindButtons onChoose={onClose} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="folder-plus-outline"
          label="New folder"
          onPress={() => onClose('folder')}
        />
        <Button variant="secondary" icon="pound" label="New tag" onPress={() => onClose('tag')} />
      </ButtonRow>
    </Sheet>
  );
}
