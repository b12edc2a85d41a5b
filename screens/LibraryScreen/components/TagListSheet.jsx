import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { SheetListGroup } from '../../../components/SheetListGroup';

const EMPTY_MESSAGE = 'No tags yet. A tag such as “exam” gathers notebooks from any folder.';

/** A sheet with `renderTag(tag)` for each of `tags`, and a button that adds one. */
export function TagListSheet({ title, tags, renderTag, onCreate }) {
  return (
    <Sheet
      title={title}
      subtitle={tags.length === 0 && EMPTY_MESSAGE}
      isContentDraggable={false}
      action={<Button variant="secondary" icon="plus" label="New tag" onPress={onCreate} />}
    >
      {tags.length > 0 && <SheetListGroup records={tags} renderRow={renderTag} />}
    </Sheet>
  );
}
